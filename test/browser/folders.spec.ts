import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import {
  buildPositions,
  completeOnboarding,
  db,
  dragBy,
  expect,
  findSeriousViolations,
  openTab,
  saveFolder,
  savePositions,
  test,
} from './support';

async function startOnFolders(page: Page): Promise<string> {
  const userId = await completeOnboarding(page);
  await savePositions(
    userId,
    buildPositions([
      { valueUsd: 300 },
      { valueUsd: 200, network: 'arbitrum' },
      { valueUsd: 100, network: 'arbitrum' },
    ]),
  );
  await openTab(page, 'Folders');
  return userId;
}

async function openFolder(page: Page, name: string) {
  await page.getByTestId('folder-row').getByText(name).click();
}

function expectFolderOrder(page: Page, positionKeys: number[]) {
  return expect(page.getByTestId('folder-position-row')).toHaveText(
    positionKeys.map(key => new RegExp(`#${key}`)),
  );
}

test('acceptance 7: a by-network folder holds only that network', async ({
  page,
}) => {
  await startOnFolders(page);

  await page.getByRole('button', { name: 'New folder' }).click();
  await page.getByRole('radio', { name: 'Network' }).click();
  await page.getByRole('radio', { name: 'Arbitrum' }).click();
  await expect(page.getByText('2 positions match now')).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Create folder' }).click();

  await openFolder(page, 'Arbitrum');
  await expect(page.getByTestId('folder-position-row')).toHaveText([
    /Arbitrum/,
    /Arbitrum/,
  ]);
});

test('acceptance 8: a dragged order survives a relaunch', async ({ page }) => {
  const userId = await startOnFolders(page);
  await saveFolder(userId);
  await openFolder(page, 'Majors');
  await page.getByRole('button', { name: 'Add positions' }).click();
  for (const name of ['#1', '#2', '#3']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: 'Add 3 positions' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectFolderOrder(page, [1, 2, 3]);

  await dragBy(page.getByRole('button', { name: 'Reorder' }).last(), {
    y: -140,
  });
  const firstItemQuery = db
    .collection(`users/${userId}/folderItems`)
    .orderBy('order')
    .limit(1);
  await expect
    .poll(async () => (await firstItemQuery.get()).docs[0]?.id)
    .toMatch(/-3$/);
  await page.reload();

  await openTab(page, 'Folders');
  await openFolder(page, 'Majors');
  await expectFolderOrder(page, [3, 1, 2]);
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('acceptance 9: a sixth pin is refused with a message', async ({
  page,
}) => {
  const userId = await startOnFolders(page);
  await Promise.all(
    range(4).map(pinOrder =>
      saveFolder(userId, { id: `pinned-${pinOrder}`, pinned: true, pinOrder }),
    ),
  );
  await saveFolder(userId, { id: 'fifth', name: 'Fifth' });
  await saveFolder(userId, { id: 'sixth', name: 'Sixth' });
  await page.getByRole('button', { name: 'Pin Fifth' }).click();
  await expect(page.getByText('5 of 5')).toBeVisible();

  await page.getByRole('button', { name: 'Pin Sixth' }).click();

  await expect(
    page.getByText('You can pin up to 5 folders. Unpin one first.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Unpin' })).toHaveCount(5);
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('deleting a folder keeps its positions', async ({ page }) => {
  const userId = await startOnFolders(page);
  await saveFolder(userId, { kind: 'by_network', ruleValue: 'arbitrum' });

  await page.getByRole('button', { name: 'Edit Majors' }).click();
  await page.getByRole('button', { name: 'Delete folder' }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('No folders yet')).toBeVisible();
  await openTab(page, 'Positions');
  await expect(page.getByTestId('position-row')).toHaveCount(3);
});

test.describe('a tap outside a sheet with a typed name', () => {
  test.beforeEach(async ({ page }) => {
    await startOnFolders(page);
    await page.getByRole('button', { name: 'New folder' }).click();
    await page.getByLabel('Folder name').click();
    await page.getByLabel('Folder name').fill('Stables');
    await page
      .getByRole('button', { name: 'Close' })
      .click({ position: { x: 100, y: 100 } });
  });

  test('keeps the name on Cancel', async ({ page }) => {
    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Create folder' }).click();

    await expect(page.getByTestId('folder-row')).toContainText('Stables');
  });

  test('drops the name on Discard', async ({ page }) => {
    await page.getByRole('button', { name: 'Discard' }).click();
    await page.getByRole('button', { name: 'New folder' }).click();

    await expect(page.getByLabel('Folder name')).toBeEmpty();
  });
});
