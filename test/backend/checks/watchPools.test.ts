import { HOUR_MS, MINUTE_MS } from '@rangebell/core';
import { getUserRef } from '../../../backend/src/db/users';
import { listTrackedPools } from '../../../backend/src/db/watchShards';
import { startWatchPass } from '../../../backend/src/services/checks/startPass';
import { copyNearEdgePercent } from '../../../backend/src/services/wallets/copyNearEdgePercent';
import { refreshWallets } from '../../../backend/src/services/wallets/refreshWallets';
import {
  BASE_V3_MANAGER,
  BASE_WETH_USDC_POOL,
  USER_ID,
  WETH_USDC_TICKS,
} from '../../fixtures';
import {
  addWallet,
  createAccount,
  IN_RANGE_TICK,
  listPushTitles,
  OUT_OF_RANGE_TICK,
  runCheckPositions,
  runWatchPools,
  SECOND_WALLET,
  toAddress,
  type TestContext,
} from '../support';
import { delayNextRead, setUpAccount, waitUntil } from '../support/jestSupport';

const EXIT_TITLE = 'WETH/USDC is out of range';
const RETURN_TITLE = 'WETH/USDC is back in range';
const NEAR_EDGE_TICK = WETH_USDC_TICKS.tickUpper - 1;

let context: TestContext;
setUpAccount(created => (context = created));

async function measureShardCost() {
  await startWatchPass(context);
  return context.meter.measure(() => context.taskQueue.drain());
}

beforeEach(async () => {
  context.chainReader.mintPosition();
  await addWallet(context);
});

test("a new wallet's exit is sent without waiting for a full check", async () => {
  context.chainReader.setTick(WETH_USDC_TICKS.tickUpper);

  await runWatchPools(context);

  expect(listPushTitles(context)).toEqual([EXIT_TITLE]);
});

test('a full check keeps a wallet watched', async () => {
  await runCheckPositions(context);
  context.chainReader.setTick(OUT_OF_RANGE_TICK);

  await runWatchPools(context);

  expect(listPushTitles(context)).toEqual([EXIT_TITLE]);
});

describe.each([
  ['refresh', () => refreshWallets(context, USER_ID)],
  ['full check', () => runCheckPositions(context)],
])('the watch covers what a %s found', (_name, runSync) => {
  test('a new position', async () => {
    const poolAddress = toAddress(2);
    context.chainReader.mintPosition({ poolAddress });
    await runSync();
    context.chainReader.setTick(OUT_OF_RANGE_TICK, poolAddress);

    await runWatchPools(context);

    expect(listPushTitles(context)).toEqual([EXIT_TITLE]);
  });

  test('a return to range', async () => {
    context.chainReader.setTick(OUT_OF_RANGE_TICK);
    await runWatchPools(context);
    context.clock.now += HOUR_MS;
    context.chainReader.setTick(IN_RANGE_TICK);
    await runSync();
    context.chainReader.setTick(OUT_OF_RANGE_TICK);

    await runWatchPools(context);

    expect(listPushTitles(context)).toEqual([
      EXIT_TITLE,
      RETURN_TITLE,
      EXIT_TITLE,
    ]);
  });
});

test("a slow wallet does not delay the watch of another user's new position", async () => {
  const poolAddress = toAddress(2);
  await createAccount(context, { id: 'user-2' });
  await addWallet(context, { ...SECOND_WALLET, userId: 'user-2' });
  context.chainReader.mintPosition({ poolAddress });
  context.chainReader.mintPosition({
    poolAddress,
    owner: SECOND_WALLET.address,
  });
  const slowRead = delayNextRead(context);

  const check = runCheckPositions(context);

  await waitUntil(async () =>
    expect(await listTrackedPools(context.db, 'base')).toContainEqual({
      managerAddress: BASE_V3_MANAGER,
      poolAddress,
    }),
  );
  slowRead.release();
  await check;
});

test('a quiet minute costs a shard one read', async () => {
  context.chainReader.setTick(NEAR_EDGE_TICK);

  expect(await measureShardCost()).toEqual({ readCount: 1, writeCount: 0 });
});

test('the minute after an exit is quiet again', async () => {
  context.chainReader.setTick(OUT_OF_RANGE_TICK);
  await runWatchPools(context);

  expect(await measureShardCost()).toEqual({ readCount: 1, writeCount: 0 });
});

test('a return to range waits for the full check', async () => {
  context.chainReader.setTick(OUT_OF_RANGE_TICK);
  await runWatchPools(context);
  context.chainReader.setTick(IN_RANGE_TICK);

  await runWatchPools(context);
  expect(listPushTitles(context)).toEqual([EXIT_TITLE]);

  await runCheckPositions(context);
  expect(listPushTitles(context)).toEqual([EXIT_TITLE, RETURN_TITLE]);
});

test('an exit whose sync failed is sent in the next minute', async () => {
  context.chainReader.setTick(OUT_OF_RANGE_TICK);
  jest
    .spyOn(context.chainReader, 'readWallet')
    .mockRejectedValueOnce(new Error('HTTP 429'));

  await runWatchPools(context);
  expect(listPushTitles(context)).toEqual([]);

  await runWatchPools(context);
  expect(listPushTitles(context)).toEqual([EXIT_TITLE]);
});

test('a task older than its period is dropped', async () => {
  context.chainReader.setTick(OUT_OF_RANGE_TICK);
  await startWatchPass(context);
  context.clock.now += MINUTE_MS + 1;

  await context.taskQueue.drain();

  expect(listPushTitles(context)).toEqual([]);
});

test('a changed nearEdgePercent narrows the bands, and the exit still follows the warning', async () => {
  await getUserRef(context.db, USER_ID).update({ nearEdgePercent: 10 });
  await copyNearEdgePercent(context, USER_ID);
  await runCheckPositions(context);

  context.chainReader.setTick(NEAR_EDGE_TICK);
  await runWatchPools(context);
  context.chainReader.setTick(OUT_OF_RANGE_TICK);
  await runWatchPools(context);

  expect(listPushTitles(context)).toEqual([
    'WETH/USDC is near the edge',
    EXIT_TITLE,
  ]);
});

test('tracked pools include those of out-of-range positions but not of closed ones', async () => {
  context.chainReader.mintPosition({
    poolAddress: toAddress(2),
    liquidity: 0n,
  });
  context.chainReader.setTick(OUT_OF_RANGE_TICK);

  await runCheckPositions(context);

  expect(await listTrackedPools(context.db, 'base')).toEqual([
    { managerAddress: BASE_V3_MANAGER, poolAddress: BASE_WETH_USDC_POOL },
  ]);
});
