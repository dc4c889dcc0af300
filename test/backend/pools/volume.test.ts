import {
  DAY_MS,
  DEX_IDS,
  HOUR_MS,
  MAX_POOLS_PER_EXCHANGE,
  MINUTE_MS,
} from '@rangebell/core';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { logger } from 'firebase-functions/logger';
import { savePoolRefreshState } from '../../../backend/src/db/poolRefreshStates';
import { refreshNetworkPools } from '../../../backend/src/services/pools/refreshNetworkPools';
import { buildPool, NOW } from '../../fixtures';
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
  context.poolReader.swaps = [
    { pool, time: NOW - 30 * HOUR_MS, volumeUsd: 50_000 },
    { pool, time: NOW - 20 * HOUR_MS, volumeUsd: 1000 },
    { pool, time: NOW, volumeUsd: 200 },
  ];
});
afterEach(() => context.dispose());

async function getVolume(poolRef = pool) {
  return (await findCachedPool(context, poolRef))?.volume24hUsd;
}

describe('24-hour volume', () => {
  it('covers the last day on the first run', async () => {
    await refreshNetworkPools(context, 'base');

    expect(await getVolume()).toBeCloseTo(1200);
  });

  it('reads only new blocks on later runs', async () => {
    await refreshNetworkPools(context, 'base');
    const { countedRanges } = context.poolReader;
    countedRanges.length = 0;

    await refreshAfter(context, PERIOD_MS);

    expect(
      sumBy(countedRanges, ({ fromBlock, toBlock }) => toBlock - fromBlock + 1),
    ).toBe(15);
  });

  it('adds new swaps and drops those older than a day', async () => {
    await refreshNetworkPools(context, 'base');
    context.poolReader.swaps.push({
      pool,
      time: NOW + MINUTE_MS,
      volumeUsd: 30,
    });

    await refreshAfter(context, 6 * HOUR_MS);

    expect(await getVolume()).toBeCloseTo(230);
  });

  it('counts nothing twice when runs overlap and repeat', async () => {
    await Promise.all([
      refreshNetworkPools(context, 'base'),
      refreshNetworkPools(context, 'base'),
    ]);
    await refreshNetworkPools(context, 'base');

    await refreshAfter(context, HOUR_MS);

    expect(await getVolume()).toBeCloseTo(1200);
  });

  it('counts nothing twice after a run that died before saving its state', async () => {
    const stateRef = context.db.doc('poolRefreshStates/base');
    await refreshNetworkPools(context, 'base');
    const earlierState = await stateRef.get();
    context.poolReader.swaps.push({
      pool,
      time: NOW + MINUTE_MS,
      volumeUsd: 300,
    });
    await refreshAfter(context, PERIOD_MS);
    await stateRef.set({ ...earlierState.data() });

    await refreshAfter(context, PERIOD_MS);

    expect(await getVolume()).toBeCloseTo(1500);
  });

  it('is unknown, while TVL still works, on a provider without logs', async () => {
    context.poolReader.remainingLogReads = 0;

    await refreshNetworkPools(context, 'base');

    expect(await findCachedPool(context, pool)).toMatchObject({
      tvlUsd: expect.closeTo(1_000_000),
      volume24hUsd: null,
      feeApr: null,
    });
  });

  it('is unknown, while TVL still works, when old blocks cannot be read', async () => {
    jest
      .spyOn(context.poolReader, 'findFirstBlockAt')
      .mockRejectedValue(new Error('unavailable'));

    await refreshNetworkPools(context, 'base');

    expect(await findCachedPool(context, pool)).toMatchObject({
      tvlUsd: expect.closeTo(1_000_000),
      volume24hUsd: null,
    });
  });

  it('is unknown for a pool without a listed token', async () => {
    const token0 = buildUnlistedToken(1);
    const unlistedPool = buildPoolSnapshot({
      poolAddress: buildAddress(3),
      token0,
      token1: buildUnlistedToken(2),
    });
    context.poolReader.listedPairPools = [
      buildPoolSnapshot({ token0 }),
      unlistedPool,
    ];

    await refreshNetworkPools(context, 'base');

    expect(await getVolume(unlistedPool)).toBeNull();
  });

  it('is unknown while the day is only partly counted', async () => {
    context.poolReader.remainingLogReads = 10;

    await refreshNetworkPools(context, 'base');

    expect(await getVolume()).toBeNull();
  });

  it('resumes an interrupted count', async () => {
    context.poolReader.remainingLogReads = 10;
    await refreshNetworkPools(context, 'base');
    context.poolReader.remainingLogReads = 20;

    await refreshAfter(context, PERIOD_MS);

    expect(await getVolume()).toBeCloseTo(1200);
  });

  it('keeps the hour boundaries that a partly failed search found', async () => {
    const findFirstBlockAt = jest
      .spyOn(context.poolReader, 'findFirstBlockAt')
      .mockRejectedValueOnce(new Error('rate limited'));
    await refreshNetworkPools(context, 'base');
    findFirstBlockAt.mockClear();

    await refreshAfter(context, PERIOD_MS);

    expect(findFirstBlockAt).toHaveBeenCalledTimes(1);
  });

  it('is unknown while an hour boundary is missing', async () => {
    jest
      .spyOn(context.poolReader, 'findFirstBlockAt')
      .mockRejectedValueOnce(new Error('rate limited'));

    await refreshNetworkPools(context, 'base');

    expect(await getVolume()).toBeNull();
  });

  it('is left to the next run when slow pool reads bring the task near its timeout', async () => {
    jest.spyOn(context.poolReader, 'readPools').mockImplementation(async () => {
      context.clock.now += 10 * MINUTE_MS;
      return [pool];
    });

    await refreshNetworkPools(context, 'base');

    expect(context.poolReader.countedRanges).toEqual([]);
  });

  it('recovers from an outage longer than a day', async () => {
    await refreshNetworkPools(context, 'base');
    context.poolReader.swaps.push({
      pool,
      time: NOW + 3 * DAY_MS,
      volumeUsd: 70,
    });

    await refreshAfter(context, 3 * DAY_MS);

    expect(await getVolume()).toBeCloseTo(70);
  });
});

describe('a pool that joins the cache later', () => {
  const newPool = buildPoolSnapshot({ poolAddress: buildAddress(1) });

  beforeEach(async () => {
    await refreshNetworkPools(context, 'base');
    context.poolReader.listedPairPools.unshift(newPool);
    context.poolReader.swaps.push({
      pool: newPool,
      time: NOW - 10 * HOUR_MS,
      volumeUsd: 40,
    });
  });

  it('gets its whole day at once', async () => {
    await refreshAfter(context, PERIOD_MS);

    expect(await getVolume(newPool)).toBeCloseTo(40);
  });

  it('does not cost other pools their volume when its backfill fails', async () => {
    context.poolReader.remainingLogReads = 5;

    await refreshAfter(context, PERIOD_MS);

    expect(await getVolume()).toBeCloseTo(1200);
  });
});

describe('the working state', () => {
  it('leaves room in one document for a full network of busy pools', async () => {
    const poolCount = DEX_IDS.length * MAX_POOLS_PER_EXCHANGE;
    const volumes = fc.sample(fc.noBias(fc.nat()), {
      numRuns: poolCount * 25,
      seed: 1,
    });
    const pools = range(poolCount).map(index => ({
      ...buildPoolSnapshot({ poolAddress: buildAddress(index) }),
      storedFigures: buildPool(),
      ledger: {
        cursorBlock: 1,
        buckets: volumes.splice(0, 25).map((volume, hour) => ({
          hourStart: NOW + hour * HOUR_MS,
          volumeUsd: volume / Math.PI,
          feesUsd: volume / Math.E,
        })),
      },
    }));

    await savePoolRefreshState(context.db, 'base', {
      blockNumber: 1,
      blockFirstSeenAt: NOW,
      hourBoundaries: [],
      pools,
    });

    const stored = await context.db.doc('poolRefreshStates/base').get();
    expect(stored.get('pools').length).toBeLessThan(700_000);
  });
});
