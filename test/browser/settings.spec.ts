import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { listPushTokens } from '../../backend/src/db/devices';
import { getUserRef } from '../../backend/src/db/users';
import { STARTER_WALLET } from '../../dev/chains';
import {
  completeOnboarding,
  db,
  expect,
  findSeriousViolations,
  openTab,
  startWithWallet,
  test,
} from './support';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

function pollUser(userId: string) {
  return expect.poll(async () => (await getUserRef(db, userId).get()).data());
}

test('the master switch and quiet hours are saved to the account', async ({
  page,
}) => {
  const userId = await completeOnboarding(page);
  await openTab(page, 'Settings');

  await page.getByRole('switch', { name: 'Range alerts' }).click();
  expect(await findSeriousViolations(page)).toEqual([]);
  await getButton(page, 'Quiet hours').click();
  await page.getByRole('switch', { name: 'Use quiet hours' }).click();
  await getButton(page, 'Until').click();
  await page.getByLabel('Time', { exact: true }).fill('06:30');
  await getButton(page, 'Confirm').click();

  await expect(page.getByText('22:00 to 06:30')).toBeVisible();
  await pollUser(userId).toMatchObject({
    alertsEnabled: false,
    quietStart: '22:00',
    quietEnd: '06:30',
  });
});

test('allowing notifications from the banner lets a test alert arrive', async ({
  page,
}) => {
  await page.addInitScript(() =>
    localStorage.setItem('dev.pushPermission', 'denied'),
  );
  const userId = await completeOnboarding(page);
  await openTab(page, 'Settings');
  const banner = getButton(
    page,
    'Alerts off — enable notifications in system settings',
  );

  await banner.click();
  await getButton(page, 'Allow').click();
  await expect(banner).toBeHidden();
  await expect.poll(() => listPushTokens(db, userId)).toHaveLength(1);
  await getButton(page, 'Send a test alert').click();

  await expect(page.getByRole('alert')).toContainText(
    'Rangebell can reach this phone',
  );
});

test('the export has one row per position and keeps a formula label as text', async ({
  page,
}) => {
  await startWithWallet(page, STARTER_WALLET.address, '=1+1');
  await openTab(page, 'Settings');

  const download = page.waitForEvent('download');
  await getButton(page, 'Export positions').click();

  const csv = await text(await (await download).createReadStream());
  const { data: rows } = Papa.parse(csv, { header: true });
  expect(rows).toHaveLength(3);
  expect(rows).toContainEqual(
    expect.objectContaining({
      'Wallet label': "'=1+1",
      Network: 'Base',
      Pair: 'WETH/USDC',
    }),
  );
});

test('Delete my data erases the account and returns to onboarding for good', async ({
  page,
}) => {
  const userId = await startWithWallet(page, STARTER_WALLET.address);
  await openTab(page, 'Settings');

  await getButton(page, 'Delete my data').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(getButton(page, 'Get started')).toBeVisible();

  expect((await getUserRef(db, userId).get()).exists).toBe(false);
  expect(await getUserRef(db, userId).listCollections()).toEqual([]);
  expect(await completeOnboarding(page)).not.toBe(userId);
  await expect(
    page.getByText('Add a wallet address to find positions.'),
  ).toBeVisible();
});
