import { DAY_MS, getHourStart, HOUR_MS, MINUTE_MS } from '@rangebell/core';
import { saveWatchedPools } from '../../../backend/src/db/watchShards';
import { getTokenPrices } from '../../../backend/src/services/pools/getTokenPrices';
import { refreshNetworkPools } from '../../../backend/src/services/pools/refreshNetworkPools';
import { NOW } from '../../fixtures';
import {
  buildAddress,
  buildPoolSnapshot,
  buildUnlistedToken,
} from '../../fixtures/poolSnapshot';
import { createTestContext, type TestContext } from '../support';
import { findCachedPool, getPricePoints, refreshAfter } from './poolCache';

const pool = buildPoolSnapshot({ currentTick: 30 });

let context: TestContext;

beforeEach(() => {
  context = createTestContext();
  context.poolReader.listedPairPools = [pool];
});
afterEach(() => context.dispose());

function buildPoint(hourOffset: number, tick = pool.currentTick) {
  return { time: getHourStart(NOW) + hourOffset * HOUR_MS, tick };
}

describe('price history', () => {
  it('gets one point per hour', async () => {
    await refreshNetworkPools(context, 'base');
    await refreshAfter(context, 30 * MINUTE_MS);
    await refreshAfter(context, 30 * MINUTE_MS);

    expect(await getPricePoints(context, pool)).toEqual([
      buildPoint(0),
      buildPoint(1),
    ]);
  });

  it("starts with the ticks of the last day's swaps", async () => {
    context.poolReader.swaps = [
      { pool, time: NOW - 3 * HOUR_MS, volumeUsd: 1, tick: 10 },
      { pool, time: NOW - HOUR_MS, volumeUsd: 1, tick: 20 },
    ];

    await refreshNetworkPools(context, 'base');

    expect(await getPricePoints(context, pool)).toEqual([
      buildPoint(-2, 10),
      buildPoint(-1, 10),
      buildPoint(0, 20),
    ]);
  });

  it('leaves a gap for hours without a run', async () => {
    await refreshNetworkPools(context, 'base');
    await refreshAfter(context, 3 * HOUR_MS);

    expect(await getPricePoints(context, pool)).toEqual([
      buildPoint(0),
      buildPoint(3),
    ]);
  });

  it('leaves a gap while the pool is drained', async () => {
    await refreshNetworkPools(context, 'base');
    context.poolReader.listedPairPools = [
      { ...pool, currentTick: 887271, activeLiquidity: 0n },
    ];
    await refreshAfter(context, HOUR_MS);

    expect(await getPricePoints(context, pool)).toEqual([buildPoint(0)]);
  });

  it('drops points after seven days', async () => {
    await refreshNetworkPools(context, 'base');
    await refreshAfter(context, 8 * DAY_MS);

    expect(await getPricePoints(context, pool)).toEqual([buildPoint(8 * 24)]);
  });
});

describe('the pool of a tracked position', () => {
  const trackedPool = buildPoolSnapshot({
    poolAddress: buildAddress(1),
    token0: buildUnlistedToken(2),
    amounts: [1000, 4000],
  });

  beforeEach(async () => {
    context.poolReader.otherPools = [trackedPool];
    await saveWatchedPools(
      context.db,
      { shardIndex: 0, network: 'base' },
      [{ ...trackedPool, bands: [] }],
      NOW,
    );
    await refreshNetworkPools(context, 'base');
  });

  it('gets a price history', async () => {
    expect(await getPricePoints(context, trackedPool)).toEqual([
      buildPoint(0, trackedPool.currentTick),
    ]);
  });

  it('prices its unlisted token', async () => {
    const prices = await getTokenPrices(context, 'base');

    expect(prices.get(trackedPool.token0.address)).toBeCloseTo(4);
  });

  it('joins the cache', async () => {
    expect((await findCachedPool(context, trackedPool))?.tvlUsd).toBeCloseTo(
      8000,
    );
  });
});
