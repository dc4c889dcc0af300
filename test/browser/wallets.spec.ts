import { toChecksumAddress } from '@rangebell/core';
import {
  MULTICHAIN_WALLET,
  STARTER_WALLET,
} from '../../dev/chains/demo/wallets';
import { WALLET_ADDRESS } from '../fixtures';
import {
  completeOnboarding,
  db,
  dragBy,
  expect,
  findSeriousViolations,
  getPositionRow,
  openTab,
  startWithWallet,
  submitWalletForm,
  test,
} from './support';

async function countDocuments(collectionPath: string) {
  return (await db.collection(collectionPath).get()).size;
}

test('acceptance 1: an added wallet shows its Base position in range', async ({
  page,
}) => {
  await completeOnboarding(page);
  await page.evaluate(
    address => navigator.clipboard.writeText(address),
    STARTER_WALLET.address,
  );

  await page.getByRole('button', { name: 'Paste' }).click();
  await expect(page.getByLabel('Wallet address')).toHaveValue(
    STARTER_WALLET.address,
  );
  await page.getByRole('button', { name: 'Add wallet' }).click();

  await expect(page.getByTestId('wallet-card')).toContainText('3 positions', {
    timeout: 60_000,
  });
  await openTab(page, 'Positions');
  await expect(
    page.getByRole('tab', { name: 'All', selected: true }),
  ).toBeVisible();
  await expect(getPositionRow(page, 'Uniswap v3 · Base')).toContainText(
    'In range',
  );
});

test('acceptance 2: an invalid address is refused and nothing is saved', async ({
  page,
}) => {
  const userId = await completeOnboarding(page);

  await submitWalletForm(page, '0x123');

  await expect(page.getByRole('alert')).toHaveText('Not a valid address');
  expect(await countDocuments(`users/${userId}/wallets`)).toBe(0);
});

test('acceptance 3: the same address in uppercase is a duplicate', async ({
  page,
}) => {
  await startWithWallet(page, WALLET_ADDRESS);
  await expect(
    page.getByText('No positions found on supported exchanges'),
  ).toBeVisible();

  await submitWalletForm(page, WALLET_ADDRESS.toUpperCase());

  await expect(page.getByRole('alert')).toHaveText('Wallet already added');
});

test('a pasted list with ENS names gets a result for each line and copies back', async ({
  page,
}) => {
  await completeOnboarding(page);
  const lines = [
    `base:${WALLET_ADDRESS}; Cold`,
    MULTICHAIN_WALLET.ensName,
    'unregistered.eth',
    WALLET_ADDRESS,
    '0x123',
  ];

  await submitWalletForm(page, lines.join('\n'));

  await expect(page.getByText(/^Line \d/)).toHaveText([
    'Line 1: Added Cold',
    `Line 2: Added ${MULTICHAIN_WALLET.ensName}`,
    'Line 3: This ENS name has no address on chain',
    'Line 4: Wallet already added',
    'Line 5: Not a valid address',
  ]);
  await expect(page.getByLabel('Wallet address')).toHaveValue(
    'unregistered.eth\n0x123',
  );
  expect(await findSeriousViolations(page)).toEqual([]);

  await page.getByRole('button', { name: 'Copy wallet list' }).click();

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${toChecksumAddress(WALLET_ADDRESS)}, Cold\n${toChecksumAddress(MULTICHAIN_WALLET.address)}, ${MULTICHAIN_WALLET.ensName}`,
  );
});

test('a swipe and a confirmation delete a wallet and its positions', async ({
  page,
}) => {
  const userId = await startWithWallet(page, STARTER_WALLET.address);

  await dragBy(page.getByTestId('wallet-card'), { x: -120 });
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page
    .getByRole('alertdialog', { name: 'Delete Main?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(
    page.getByText('Add a wallet address to find positions.'),
  ).toBeVisible();
  await expect.poll(() => countDocuments(`users/${userId}/positions`)).toBe(0);
});
