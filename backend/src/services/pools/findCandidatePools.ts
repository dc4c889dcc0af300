import { MINUTE_MS, type PoolRef } from '@rangebell/core';
import { uniqBy } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';
import type { BackendContext } from '../../context';
import { describeError } from '../../describeError';
import type { RefreshRun } from './startRefreshRun';

const DISCOVERY_TIMEOUT_MS = MINUTE_MS;

async function findRecentlyTradedPools(
  { poolReader }: BackendContext,
  { network, head, hourBoundaries, previousState }: RefreshRun,
): Promise<PoolRef[]> {
  const fromBlock = Math.max(
    previousState.blockNumber + 1,
    hourBoundaries[0]?.blockNumber ?? head.number,
  );
  try {
    return await poolReader.findTradedPools(
      network,
      { fromBlock, toBlock: head.number },
      { signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS) },
    );
  } catch (error) {
    // Some providers serve no logs. The other sources still find pools.
    logger.warn('Pool discovery from logs failed', {
      network,
      error: describeError(error),
    });
    return [];
  }
}

/** Returns the cached pools, trackedPools, the pools of listed pairs and those with recent swaps. */
export async function findCandidatePools(
  context: BackendContext,
  run: RefreshRun,
  trackedPools: PoolRef[],
): Promise<PoolRef[]> {
  const foundPools = await Promise.all([
    context.poolReader.findListedPairPools(run.network),
    findRecentlyTradedPools(context, run),
  ]);
  const cachedPools = run.previousState.pools.map(
    ({ managerAddress, poolAddress }) => ({ managerAddress, poolAddress }),
  );
  return uniqBy(
    [...cachedPools, ...trackedPools, ...foundPools.flat()],
    pool => pool.poolAddress,
  );
}
