import {
  MAX_POSITIONS_PER_WALLET,
  MINUTE_MS,
  NETWORK_IDS,
} from '@rangebell/core';
import { range } from 'es-toolkit';
import { POSITIONS_PER_TRANSACTION } from '../../../backend/src/db/positions';
import { saveTokenPrices } from '../../../backend/src/db/tokenPrices';
import { retryWalletScan } from '../../../backend/src/services/wallets/retryWalletScan';
import { trackWallet } from '../../../backend/src/services/wallets/trackWallet';
import { BASE_USDC, BASE_WETH, buildPosition, NOW } from '../../fixtures';
import {
  addWallet,
  findPosition,
  findWallet,
  listPositions,
  OUT_OF_RANGE_TICK,
  runCheckPositions,
  WALLET,
  writePendingWallet,
  type TestContext,
} from '../support';
import { delayNextRead, setUpAccount, waitUntil } from '../support/jestSupport';

let context: TestContext;
setUpAccount(created => (context = created));

test('a scan stores each position with its status, amounts and USD values', async () => {
  const prices = new Map([
    [BASE_WETH, 2500],
    [BASE_USDC, 1],
  ] as const);
  await saveTokenPrices(context.db, 'base', { prices, updatedAt: NOW });
  context.chainReader.mintPosition();

  await addWallet(context);

  expect(await listPositions(context)).toMatchObject([
    buildPosition({
      blockNumber: 101,
      valueUsd: expect.closeTo(4403.6),
      feesUsd: expect.closeTo(9.5),
    }),
  ]);
});

test('an unpriced position has null USD values', async () => {
  const positionId = context.chainReader.mintPosition();

  await addWallet(context);

  expect(await findPosition(context, positionId)).toMatchObject({
    valueUsd: null,
    feesUsd: null,
  });
});

test('a scan that finds nothing is done', async () => {
  await addWallet(context);

  expect(await findWallet(context)).toMatchObject({
    scanState: 'done',
    lastScanAt: NOW,
    networkScans: { base: { state: 'done', positionCount: 0 } },
  });
});

test('a position that is out of range at the first scan sends no push', async () => {
  context.chainReader.mintPosition();
  context.chainReader.setTick(OUT_OF_RANGE_TICK);

  await addWallet(context);
  await runCheckPositions(context);

  expect(context.pushSender.pushes).toEqual([]);
});

test('results appear while a slow network is still scanning', async () => {
  context.chainReader.mintPosition({ network: 'arbitrum' });
  const baseRead = delayNextRead(context);

  const scan = addWallet(context);
  await waitUntil(async () => {
    const wallet = await findWallet(context);
    expect(Object.keys(wallet?.networkScans ?? {})).toHaveLength(
      NETWORK_IDS.length - 1,
    );
  });

  expect(await findWallet(context)).toMatchObject({ scanState: 'scanning' });
  expect(await listPositions(context)).toMatchObject([{ network: 'arbitrum' }]);
  baseRead.release();
  await scan;
});

test('a wallet larger than one transaction is stored completely', async () => {
  const positionCount = POSITIONS_PER_TRANSACTION + 21;
  range(positionCount).forEach(() => context.chainReader.mintPosition());

  await addWallet(context);

  expect(await listPositions(context)).toHaveLength(positionCount);
  expect(await findWallet(context)).toMatchObject({
    scanState: 'done',
    networkScans: { base: { positionCount } },
  });
});

test('a wallet past the position limit fails with that reason', async () => {
  range(MAX_POSITIONS_PER_WALLET + 1).forEach(() =>
    context.chainReader.mintPosition(),
  );

  await addWallet(context);

  expect(await findWallet(context)).toMatchObject({
    scanState: 'failed',
    networkScans: { base: { state: 'too_many_positions' } },
  });
});

test('a position that cannot be listed makes the scan incomplete', async () => {
  context.chainReader.unreadablePositionIds.add(
    context.chainReader.mintPosition(),
  );

  await addWallet(context);

  expect(await findWallet(context)).toMatchObject({
    scanState: 'failed',
    networkScans: { base: { state: 'incomplete', missingCount: 1 } },
  });
});

describe('when one network is unreachable', () => {
  beforeEach(async () => {
    context.chainReader.mintPosition({ network: 'base' });
    context.chainReader.mintPosition({ network: 'polygon' });
    context.chainReader.unreachableNetworks.add('polygon');
    await addWallet(context);
  });

  test('the scan keeps the other networks and names the failed one', async () => {
    expect(await listPositions(context)).toMatchObject([{ network: 'base' }]);
    expect(await findWallet(context)).toMatchObject({
      scanState: 'failed',
      networkScans: {
        base: { state: 'done' },
        polygon: { state: 'unreachable' },
      },
    });
  });

  test('a later check completes the scan', async () => {
    context.chainReader.unreachableNetworks.clear();

    await runCheckPositions(context);

    expect(await listPositions(context)).toHaveLength(2);
    expect(await findWallet(context)).toMatchObject({ scanState: 'done' });
  });

  test('a retry scans only the failed network', async () => {
    context.chainReader.unreachableNetworks.clear();
    const readWallet = jest.spyOn(context.chainReader, 'readWallet');

    await retryWalletScan(context, WALLET);
    await context.taskQueue.drain();

    expect(readWallet.mock.calls.map(([network]) => network)).toEqual([
      'polygon',
    ]);
    expect(await findWallet(context)).toMatchObject({ scanState: 'done' });
  });

  test('a retry that fails again goes from scanning back to failed', async () => {
    await retryWalletScan(context, WALLET);
    expect(await findWallet(context)).toMatchObject({ scanState: 'scanning' });

    await context.taskQueue.drain();
    expect(await findWallet(context)).toMatchObject({ scanState: 'failed' });
  });
});

test('a creation trigger that is delivered twice queues one scan', async () => {
  await writePendingWallet(context);

  await trackWallet(context, WALLET);
  await trackWallet(context, WALLET);

  expect(context.taskQueue.pendingTasks).toHaveLength(1);
});

test('a check picks up a wallet whose creation trigger was lost', async () => {
  await writePendingWallet(context);
  context.clock.now += 2 * MINUTE_MS;

  await runCheckPositions(context);

  expect(await findWallet(context)).toMatchObject({ scanState: 'done' });
});

test('a check picks up a wallet whose scan task was lost', async () => {
  await writePendingWallet(context);
  await trackWallet(context, WALLET);
  context.taskQueue.pendingTasks.splice(0);

  await runCheckPositions(context);

  expect(await findWallet(context)).toMatchObject({ scanState: 'done' });
});
