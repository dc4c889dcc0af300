import type { Page } from '@playwright/test';
import { getPoolId, HOUR_MS, type Position } from '@rangebell/core';
import { getPositionsCollection } from '../../backend/src/db/positions';
import { appendPricePoints } from '../../backend/src/db/priceHistories';
import { deriveAddress, STARTER_WALLET } from '../../dev/chains';
import {
  buildPositions,
  db,
  expect,
  findSeriousViolations,
  getPositionRow,
  openTab,
  saveFolder,
  startWithPositions,
  startWithWallet,
  test,
} from './support';

/** React Native's font scale at the largest standard Dynamic Type size. */
const LARGEST_STANDARD_FONT_SCALE = 1.353;

const PERFORMANCE = {
  feeApr: 0.316,
  rewardApr: null,
  timeInRangeRatio: 0.94,
  versusHoldingUsd: -212,
};

async function openPosition(page: Page, overrides: Partial<Position> = {}) {
  const [position] = buildPositions([overrides]);
  const userId = await startWithPositions(page, [position]);
  await page.getByTestId('position-row').click();
  return {
    userId,
    positionRef: getPositionsCollection(db, userId).doc(position.id),
  };
}

test('a position on chain shows its bounds and chart, and remembers a flip', async ({
  page,
}) => {
  await startWithWallet(page, STARTER_WALLET.address);
  await openTab(page, 'Positions');
  await getPositionRow(page, 'WETH/USDC').click();
  await expect(page.getByText('Min 2,504.92')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Price chart' })).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);

  await page.getByRole('button', { name: 'Flip price' }).click();
  await expect(page.getByText('Min 0.00033346')).toBeVisible();

  await page.reload();
  await openTab(page, 'Positions');
  await getPositionRow(page, 'WETH/USDC').click();
  await expect(page.getByText('Min 0.00033346')).toBeVisible();
});

test('the chart leaves a gap for hours without a price', async ({ page }) => {
  const poolAddress = deriveAddress('pool with a gap');
  const currentHour = Math.floor(Date.now() / HOUR_MS);
  const points = [12, 11, 10, 2, 1, 0].map(ageHours => ({
    time: (currentHour - ageHours) * HOUR_MS,
    tick: -197000 + 10 * ageHours,
  }));
  await appendPricePoints(
    db,
    new Map([[getPoolId('base', poolAddress), points]]),
    Date.now(),
  );

  await openPosition(page, { network: 'base', poolAddress });

  // Each segment of an SVG path starts with a move command.
  await expect(page.getByTestId('price-line')).toHaveAttribute(
    'd',
    /^M[^M]+M[^M]+$/,
  );
});

test('the performance figures replace their dashes once there is history', async ({
  page,
}) => {
  const { positionRef } = await openPosition(page);
  const section = page.getByTestId('performance');
  await expect(section).toHaveText(
    /^Fee APR—Time in range—Against holding—Since tracking began .* Not enough history yet\.$/,
  );

  await positionRef.update({ performance: PERFORMANCE });

  await expect(section).toHaveText(
    /^Fee APR31\.6%Time in range94\.0%Against holding−\$212Since tracking began on [^.]+$/,
  );
});

test('the alert switch and folder membership are saved', async ({ page }) => {
  const { userId, positionRef } = await openPosition(page);
  await saveFolder(userId, { name: 'Majors' });

  await page.getByRole('switch', { name: 'Range alerts' }).click();
  await expect
    .poll(async () => (await positionRef.get()).get('alertEnabled'))
    .toBe(false);

  await page.getByRole('button', { name: 'Add to folder' }).click();
  await page.getByRole('dialog').getByText('Majors').click();
  await page.getByRole('button', { name: 'Done' }).click();
  const folderChip = page.getByRole('button', { name: 'Remove from Majors' });
  await folderChip.click();
  await expect(folderChip).toBeHidden();
});

test('huge fees and the performance figures stay whole at the largest text size', async ({
  page,
}) => {
  await openPosition(page, {
    token0Symbol: 'WWMEGALONGWW',
    feesUncollected0: '123456789012.345678',
    feesUncollected1: '987654.321',
    performance: PERFORMANCE,
  });
  // The browser has no Dynamic Type. A narrower viewport gives text the same share of the width.
  await page.setViewportSize({
    width: Math.floor(375 / LARGEST_STANDARD_FONT_SCALE),
    height: 1200,
  });

  for (const figure of ['123.46B', '987,654.32', '31.6%', '94.0%', '−$212']) {
    await expect(page.getByText(figure)).toBeInViewport({ ratio: 1 });
  }
});

test('says so when the open position disappears', async ({ page }) => {
  const { positionRef } = await openPosition(page);
  await positionRef.delete();
  await expect(
    page.getByText('This position is no longer tracked'),
  ).toBeVisible();

  await page.getByRole('button', { name: 'See all positions' }).click();
  await expect(page.getByRole('heading', { name: 'Positions' })).toBeVisible();
});
