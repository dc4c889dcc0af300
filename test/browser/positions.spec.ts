import type { Page } from '@playwright/test';
import { getFolderItemId, type Position } from '@rangebell/core';
import { range } from 'es-toolkit';
import { getFolderItemsCollection } from '../../backend/src/db/folderItems';
import { EDGE_CASES_WALLET } from '../../dev/chains';
import {
  buildPositions,
  db,
  dragBy,
  expect,
  findSeriousViolations,
  getPositionRow,
  openTab,
  saveFolder,
  savePositions,
  startWithPositions,
  startWithWallet,
  test,
} from './support';

const ARCHIVED: Partial<Position> = { status: 'closed', archived: true };

/** The list is virtualized, so its end exists only after scrolling to it. */
async function scrollToText(page: Page, text: string) {
  await page.mouse.move(180, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText(text)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test('a wallet on chain shows owed, unverified, closed and hidden positions', async ({
  page,
}) => {
  await startWithWallet(page, EDGE_CASES_WALLET.address);
  await openTab(page, 'Positions');

  await expect(getPositionRow(page, 'USDC/WETH')).toContainText('Unverified');
  await expect(getPositionRow(page, 'shop.example/WETH')).toBeVisible();
  await expect(getPositionRow(page, 'Closed')).toContainText(
    'waiting to be collected',
  );
  await expect(
    page.getByRole('button', { name: 'Closed 1', exact: true }),
  ).toBeVisible();
  await expect(page.getByText('claim.example')).toBeHidden();

  await page.getByRole('button', { name: 'Hidden 1' }).click();
  await expect(getPositionRow(page, 'claim.example')).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('a pull just after the automatic refresh states its age', async ({
  page,
}) => {
  const refreshResponse = page.waitForResponse(/refreshPosition/);
  await startWithPositions(page, buildPositions([{}]));
  await refreshResponse;

  await dragBy(page.getByTestId('summary-card'), { y: 150 });
  await expect(page.getByText(/^Updated \d+ s ago$/)).toBeVisible();
});

test('sorting by value reorders the rows and survives a relaunch', async ({
  page,
}) => {
  await startWithPositions(
    page,
    buildPositions([
      { valueUsd: 1000, status: 'out_of_range' },
      { valueUsd: 2000 },
    ]),
  );
  await expect(page.getByTestId('position-row')).toContainText([
    '$1,000',
    '$2,000',
  ]);

  await page.getByRole('button', { name: 'Sort positions' }).click();
  await page.getByRole('radio', { name: 'Highest value' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await openTab(page, 'Positions');
  await expect(page.getByTestId('position-row')).toContainText([
    '$2,000',
    '$1,000',
  ]);
});

test('closed positions with equal close times load in pages without repeats', async ({
  page,
}) => {
  const closedPositions = buildPositions(
    range(100, 135).map(tokenId => ({
      ...ARCHIVED,
      positionKey: String(tokenId),
    })),
  );
  await startWithPositions(page, closedPositions);

  await page.getByRole('button', { name: 'Closed 35' }).click();
  await scrollToText(page, '30 of 35 loaded');
  await page.getByRole('button', { name: 'Show more' }).click();

  await scrollToText(page, '#100');
  await expect(getPositionRow(page, /#10[0-5]/)).toHaveCount(6);
  await expect(page.getByRole('button', { name: 'Show more' })).toBeHidden();
});

test('a position that closes moves into the Closed group of its folders', async ({
  page,
}) => {
  const [position, otherPosition] = buildPositions([
    {},
    { ...ARCHIVED, network: 'arbitrum' },
  ]);
  const userId = await startWithPositions(page, [position, otherPosition]);
  await saveFolder(userId, {
    id: 'base',
    name: 'Base',
    kind: 'by_network',
    ruleValue: 'base',
  });
  const { id: folderId } = await saveFolder(userId, { name: 'Majors' });
  await getFolderItemsCollection(db, userId)
    .doc(getFolderItemId(folderId, position.id))
    .set({ folderId, positionId: position.id, order: 0 });
  await page.getByRole('tab', { name: 'Majors 1' }).click();

  await savePositions(userId, [{ ...position, ...ARCHIVED }]);

  for (const tabName of ['Majors 0', 'Base 0']) {
    await page.getByRole('tab', { name: tabName }).click();
    await page
      .getByRole('button', { name: 'Closed 1', expanded: false })
      .click();
    await expect(page.getByTestId('position-row')).toContainText('#1');
  }
});

test('closing a search at the end of its groups returns to the whole list', async ({
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const userId = await startWithWallet(page, EDGE_CASES_WALLET.address, 'Edge');
  await savePositions(
    userId,
    buildPositions(
      range(900, 940).map(tokenId => ({ positionKey: String(tokenId) })),
    ),
  );
  await openTab(page, 'Positions');
  await page.getByRole('tab', { name: 'All 44' }).waitFor();
  await page.getByRole('button', { name: 'Search positions' }).click();
  await page.getByRole('searchbox').fill('edge');
  await page.getByRole('button', { name: 'Closed 1', exact: true }).click();
  await page.getByRole('button', { name: 'Hidden 1' }).click();
  await page.getByText('Matches among those loaded: 1').waitFor();
  await scrollToText(page, 'claim.example');

  await page.getByRole('button', { name: 'Close search' }).click();
  await page.getByRole('button', { name: 'Sort positions' }).hover();

  await expect(page.getByTestId('summary-card')).toBeVisible();
});
