import type { Page } from '@playwright/test';
import { PORTS } from '../../dev/stack/settings';
import {
  buildPositions,
  dragBy,
  expect,
  saveFolder,
  savePositions,
  setAirplaneMode,
  startWithPositions,
  test,
} from './support';

const LAST_UPDATED_PATTERN = /Last updated \d\d:\d\d/;

/** Returns every value that the app has saved in AsyncStorage. */
function readStorage(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const awaitResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve =>
        request.addEventListener('success', () => resolve(request.result)),
      );
    const database = await awaitResult(indexedDB.open('rangebell'));
    const [storeName = ''] = database.objectStoreNames;
    return (
      await awaitResult(
        database.transaction(storeName).objectStore(storeName).getAll(),
      )
    ).join();
  });
}

function isEmulatorUrl(url: URL): boolean {
  return [PORTS.auth, PORTS.firestore, PORTS.functions]
    .map(String)
    .includes(url.port);
}

/** Blocks only the emulators: the page's own files must load, as an installed app's bundle does. */
async function relaunchOffline(page: Page) {
  await page.route(isEmulatorUrl, route => route.abort('internetdisconnected'));
  await setAirplaneMode(page, true);
  await page.context().setOffline(false);
  await page.reload();
}

async function restoreConnection(page: Page) {
  await page.unroute(isEmulatorUrl);
  await setAirplaneMode(page, false);
}

test('acceptance 11: pulling to refresh offline keeps the cached rows', async ({
  page,
}) => {
  await startWithPositions(page, buildPositions([{}, {}]));
  const rows = page.getByTestId('position-row');
  await expect(rows).toHaveCount(2);

  await setAirplaneMode(page, true);
  await expect(
    page.getByRole('status').getByText(LAST_UPDATED_PATTERN),
  ).toBeVisible();
  await dragBy(rows.first(), { y: 160 });

  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
  await expect(rows).toHaveCount(2);
});

test('a cold start offline shows the cache and catches up on reconnecting', async ({
  page,
}) => {
  const userId = await startWithPositions(page, buildPositions([{}]));
  await saveFolder(userId);
  await expect.poll(() => readStorage(page)).toMatch(/^(?=.*Majors)(?=.*WETH)/);

  await relaunchOffline(page);
  await savePositions(userId, buildPositions([{}, {}]));

  await expect(page.getByText(LAST_UPDATED_PATTERN)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Majors' })).toBeVisible();
  await expect(page.getByTestId('position-row')).toHaveCount(1);

  await restoreConnection(page);

  await expect(page.getByTestId('position-row')).toHaveCount(2);
});

test('live updates continue after the connection drops repeatedly', async ({
  page,
}) => {
  const userId = await startWithPositions(page, buildPositions([{}]));
  await expect(page.getByTestId('position-row')).toHaveCount(1);

  for (const isEnabled of [true, false, true, false, true, false]) {
    await setAirplaneMode(page, isEnabled);
  }
  await savePositions(userId, buildPositions([{}, {}]));

  await expect(page.getByTestId('position-row')).toHaveCount(2);
});
