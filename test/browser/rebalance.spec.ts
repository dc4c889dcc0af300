import { deriveAddress } from '../../dev/chains';
import {
  connectDemoChain,
  expect,
  openTab,
  runJob,
  saveFolder,
  startWithWallet,
  test,
} from './support';

const LIQUIDITY = 10n ** 18n;

test('a rebalanced position takes over the folder and order of the closed one', async ({
  page,
}) => {
  const chain = connectDemoChain('base');
  const pool = await chain.createPool({
    protocol: 'uniswap_v3',
    tokens: [
      await chain.deployToken({ symbol: 'ONE' }),
      await chain.deployToken({ symbol: 'TWO' }),
    ],
  });
  // Derived from the new pool, so that a rerun on the same stack starts with an empty wallet.
  const owner = deriveAddress(pool.poolAddress);
  const mintPosition = (tickUpper: number) =>
    chain.mintPosition(pool, {
      owner,
      tickLower: -tickUpper,
      tickUpper,
      liquidity: LIQUIDITY,
    });
  const oldPosition = await mintPosition(200);
  // Nearest to an edge, so it would come first without the user's order.
  const otherPosition = await mintPosition(100);
  await saveFolder(await startWithWallet(page, owner), { name: 'Majors' });
  await openTab(page, 'Folders');
  await page.getByTestId('folder-row').getByText('Majors').click();
  await page.getByRole('button', { name: 'Add positions' }).click();
  for (const { positionKey } of [oldPosition, otherPosition]) {
    await page.getByRole('checkbox', { name: `#${positionKey}` }).click();
  }
  await page.getByRole('button', { name: 'Add 2 positions' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await chain.decreaseLiquidity(oldPosition);
  await chain.collectFees(oldPosition);
  const newPosition = await mintPosition(300);
  await runJob('checkPositions');

  await expect(page.getByTestId('folder-position-row')).toHaveText([
    new RegExp(`#${newPosition.positionKey}`),
    new RegExp(`#${otherPosition.positionKey}`),
  ]);
});
