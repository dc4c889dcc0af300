import type { Page } from '@playwright/test';
import {
  ALERT_HISTORY_LINK,
  getFolderLink,
  getPositionLink,
} from '@rangebell/core';
import { buildPosition } from '../fixtures';
import {
  completeOnboarding,
  expect,
  openTab,
  saveFolder,
  savePositions,
  test,
} from './support';

const position = buildPosition();

function openWarmLink(page: Page, link: string) {
  return page.evaluate(
    detail => dispatchEvent(new CustomEvent('rangebell:link', { detail })),
    link,
  );
}

function tapPush(page: Page, link: string) {
  return page.evaluate(
    detail => dispatchEvent(new CustomEvent('rangebell:push-tap', { detail })),
    { title: '', body: '', link },
  );
}

test('a folder link launches the app on that folder', async ({ page }) => {
  const folder = await saveFolder(await completeOnboarding(page));

  await page.goto(`/?link=${getFolderLink(folder.id)}`);

  await expect(
    page.getByRole('tab', { name: 'Majors', selected: true }),
  ).toBeVisible();
});

test('a push launches the app on a position that is not cached yet', async ({
  page,
}) => {
  const userId = await completeOnboarding(page);
  await page.goto('about:blank');
  await savePositions(userId, [position]);

  await page.goto(`/?push=${getPositionLink(position.id)}`);

  await expect(page.getByRole('heading', { name: 'WETH/USDC' })).toBeVisible();
});

test('a push tap replaces the screen that an earlier link opened', async ({
  page,
}) => {
  await savePositions(await completeOnboarding(page), [position]);
  await openWarmLink(page, getPositionLink(position.id));
  await expect(page.getByRole('heading', { name: 'WETH/USDC' })).toBeVisible();

  await tapPush(page, ALERT_HISTORY_LINK);

  await expect(
    page.getByRole('heading', { name: 'Alert history' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Positions' })).toBeVisible();
});

test('an unknown id lands on Positions', async ({ page }) => {
  await completeOnboarding(page);

  for (const link of [getPositionLink('unknown'), getFolderLink('unknown')]) {
    await openTab(page, 'Wallets');
    await openWarmLink(page, link);

    await expect(
      page.getByRole('heading', { name: 'Positions' }),
    ).toBeVisible();
  }
});
