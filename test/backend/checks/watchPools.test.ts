import { MINUTE_MS } from '@rangebell/core';
import { getUserRef } from '../../../backend/src/db/users';
import { listTrackedPools } from '../../../backend/src/db/watchShards';
import { startWatchPass } from '../../../backend/src/services/checks/startPass';
import { copyNearEdgePercent } from '../../../backend/src/services/wallets/copyNearEdgePercent';
import {
  BASE_V3_MANAGER,
  BASE_WETH_USDC_POOL,
  USER_ID,
  WETH_USDC_TICKS,
} from '../../fixtures';
import {
  addWallet,
  IN_RANGE_TICK,
  listPushTitles,
  OUT_OF_RANGE_TICK,
  runCheckPositions,
  runWatchPools,
  toAddress,
  type TestContext,
} from '../support';
import { setUpAccount } from '../support/jestSupport';

const EXIT_TITLE = 'WETH/USDC is out of range';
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
  await runCheckPositions(context);
});

test('an exit is sent without waiting for the full check', async () => {
  context.chainReader.setTick(WETH_USDC_TICKS.tickUpper);

  await runWatchPools(context);

  expect(listPushTitles(context)).toEqual([EXIT_TITLE]);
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
  expect(listPushTitles(context)).toEqual([
    EXIT_TITLE,
    'WETH/USDC is back in range',
  ]);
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
