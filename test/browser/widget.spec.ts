import type { Page } from '@playwright/test';
import type { WidgetState } from '@rangebell/core';
import { WIDGET_STATE_KEY } from '../../dev/browser/widgets/browserWidgetBridge';
import { FUNCTIONS_URL } from '../../dev/stack/settings';
import {
  buildPositions,
  expect,
  openTab,
  saveFolder,
  startWithPositions,
  test,
} from './support';

const OUT_OF_RANGE = { status: 'out_of_range', currentTick: -196000 } as const;

/** The Majors folder has two positions out of range and three in range. */
async function startWithWidgetFolder(page: Page) {
  const userId = await startWithPositions(
    page,
    buildPositions([
      {},
      OUT_OF_RANGE,
      {},
      OUT_OF_RANGE,
      {},
      { ...OUT_OF_RANGE, dex: 'aerodrome' },
    ]),
  );
  await saveFolder(userId, {
    id: 'majors',
    kind: 'by_dex',
    ruleValue: 'uniswap_v3',
  });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Folder All' }).click();
  await page.getByRole('radio', { name: 'Majors' }).click();
  await expect
    .poll(() => readWidgetState(page))
    .toMatchObject({ defaultFolderId: 'majors', token: expect.any(String) });
}

function readWidgetState(page: Page): Promise<WidgetState | null> {
  return page.evaluate(
    key => JSON.parse(localStorage.getItem(key) ?? 'null'),
    WIDGET_STATE_KEY,
  );
}

function fetchSnapshot(state: WidgetState | null) {
  return fetch(
    `${FUNCTIONS_URL}/getWidgetSnapshot?folderId=${state?.defaultFolderId}`,
    {
      headers: { Authorization: `Bearer ${state?.token}` },
    },
  );
}

test.beforeEach(({ page }) => startWithWidgetFolder(page));

test('acceptance 12: the medium widget shows both out-of-range positions and opens its folder', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1400, height: 900 });
  await page.reload();
  const app = page.frameLocator('iframe');
  const widget = page.getByTestId('medium-widget');
  await expect(
    app.getByRole('tab', { name: /^All/, selected: true }),
  ).toBeVisible();

  await expect(widget.locator('.widget-badge')).toHaveText([
    'Out of range',
    'Out of range',
    'In range',
    'In range',
  ]);
  await expect(widget).toContainText('+1 more');
  await widget.click();

  await expect(
    app.getByRole('tab', { name: /^Majors/, selected: true }),
  ).toBeVisible();
});

test('the saved token fetches the snapshot that the app built', async ({
  page,
}) => {
  const state = await readWidgetState(page);

  const response = await fetchSnapshot(state);

  expect(await response.json()).toEqual({
    ...state?.snapshots[0],
    checkedAt: expect.any(Number),
    staleAt: expect.any(Number),
  });
});

test('deleting my data clears the widgets and revokes their token', async ({
  page,
}) => {
  const state = await readWidgetState(page);

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect.poll(() => readWidgetState(page)).toBeNull();
  expect((await fetchSnapshot(state)).status).toBe(401);
});
