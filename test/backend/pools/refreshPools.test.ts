import { DAY_MS, HOUR_MS, MINUTE_MS, NETWORK_IDS } from '@rangebell/core';
import { logger } from 'firebase-functions/logger';
import { defineRefreshPools } from '../../../backend/src/jobs/refreshPools';
import { getTokenPrices } from '../../../backend/src/services/pools/getTokenPrices';
import { refreshNetworkPools } from '../../../backend/src/services/pools/refreshNetworkPools';
import { BASE_WETH, NOW } from '../../fixtures';
import {
  buildAddress,
  buildPoolSnapshot,
  buildUnlistedToken,
} from '../../fixtures/poolSnapshot';
import { createTestContext, type TestContext } from '../support';
import { findCachedPool, refreshAfter } from './poolCache';

const PERIOD_MS = 15 * MINUTE_MS;
const pool = buildPoolSnapshot();

let context: TestContext;

jest.spyOn(logger, 'warn').mockImplementation();

beforeEach(() => {
  context = createTestContext();
  context.poolReader.listedPairPools = [pool];
});
afterEach(() => context.dispose());

describe('the refreshPools schedule', () => {
  const runSchedule = () =>
    defineRefreshPools(() => context).run({
      scheduleTime: new Date(NOW).toISOString(),
    });

  it('enqueues one task per network', async () => {
    await runSchedule();

    expect(context.taskQueue.pendingTasks).toMatchObject(
      NETWORK_IDS.map(network => ({ payload: { network } })),
    );
  });

  it('drops a task that waited longer than its period', async () => {
    await runSchedule();
    context.clock.now += PERIOD_MS + 1;

    const counts = await context.meter.measure(() => context.taskQueue.drain());

    expect(counts).toEqual({ readCount: 0, writeCount: 0 });
  });
});

describe('the pool cache', () => {
  beforeEach(() => refreshNetworkPools(context, 'base'));

  it('shows 0% for a pool without swaps', async () => {
    expect(await findCachedPool(context, pool)).toMatchObject({
      tvlUsd: expect.closeTo(1_000_000),
      volume24hUsd: 0,
      feeApr: 0,
    });
  });

  it('adds a pool that a swap reveals', async () => {
    const tradedPool = buildPoolSnapshot({
      poolAddress: buildAddress(1),
      token0: buildUnlistedToken(2),
    });
    context.poolReader.otherPools = [tradedPool];
    context.poolReader.swaps = [
      { pool: tradedPool, time: NOW + MINUTE_MS, volumeUsd: 10 },
    ];

    await refreshAfter(context, PERIOD_MS);

    expect(await findCachedPool(context, tradedPool)).toMatchObject({
      token0Symbol: 'MEME',
    });
  });

  it('writes only the prices and the state when no figure moved', async () => {
    const { writeCount } = await context.meter.measure(() =>
      refreshAfter(context, PERIOD_MS),
    );

    expect(writeCount).toBe(2);
  });

  it('rewrites a pool once small moves add up to 1%', async () => {
    for (const scale of [1.006, 1.012]) {
      context.poolReader.listedPairPools = [
        buildPoolSnapshot({ amounts: [200 * scale, 500_000 * scale] }),
      ];
      await refreshAfter(context, PERIOD_MS);
    }

    expect((await findCachedPool(context, pool))?.tvlUsd).toBeCloseTo(
      1_012_000,
    );
  });

  it('deletes a drained pool', async () => {
    context.poolReader.listedPairPools = [
      { ...pool, currentTick: 887271, activeLiquidity: 0n },
    ];

    await refreshAfter(context, PERIOD_MS);

    expect(await findCachedPool(context, pool)).toBeUndefined();
  });

  it('keeps a pool, with its old update time, when its read fails', async () => {
    context.poolReader.listedPairPools = [];

    await refreshAfter(context, HOUR_MS);

    expect((await findCachedPool(context, pool))?.updatedAt).toBe(NOW);
  });

  it('deletes a pool that stays unreadable', async () => {
    context.poolReader.listedPairPools = [];

    await refreshAfter(context, DAY_MS);

    expect(await findCachedPool(context, pool)).toBeUndefined();
  });

  it('keeps the update time while the node is frozen', async () => {
    context.clock.now += 2 * HOUR_MS;

    await refreshNetworkPools(context, 'base');

    expect((await findCachedPool(context, pool))?.updatedAt).toBe(NOW);
  });

  it('refuses a node that is behind the previous run', async () => {
    context.poolReader.headTime -= MINUTE_MS;

    await expect(refreshNetworkPools(context, 'base')).rejects.toThrow(
      'is behind stored block',
    );
  });
});

describe('getTokenPrices', () => {
  it('is empty before the first refresh', async () => {
    expect((await getTokenPrices(context, 'base')).size).toBe(0);
  });

  it('returns the prices of the last refresh', async () => {
    await refreshNetworkPools(context, 'base');

    expect((await getTokenPrices(context, 'base')).get(BASE_WETH)).toBeCloseTo(
      2500,
    );
  });

  it('is empty once the prices are outdated', async () => {
    await refreshNetworkPools(context, 'base');
    context.clock.now += 7 * HOUR_MS;

    expect((await getTokenPrices(context, 'base')).size).toBe(0);
  });
});
