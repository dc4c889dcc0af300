import {
  derivePricing,
  selectLargestPools,
  type NetworkId,
} from '@rangebell/core';
import { intersectionBy } from 'es-toolkit';
import type { BackendContext } from '../../context';
import { savePoolRefreshState } from '../../db/poolRefreshStates';
import { saveTokenPrices } from '../../db/tokenPrices';
import { listTrackedPools } from '../../db/watchShards';
import { countNewSwaps } from './countNewSwaps';
import { findCandidatePools } from './findCandidatePools';
import { publishPools } from './publishPools';
import { recordPriceHistories } from './recordPriceHistories';
import { startRefreshRun } from './startRefreshRun';

/** Bounds the task however many pools users hold. */
const MAX_TRACKED_POOLS = 5000;

type RefreshCounts = {
  candidateCount: number;
  poolCount: number;
  /** Tracked pools beyond MAX_TRACKED_POOLS. */
  skippedPoolCount: number;
};

/**
 * Refreshes one network's token prices, pools and price histories. The state
 * is saved last and whole, so a repeated, interrupted or overlapping run
 * counts no swap twice.
 */
export async function refreshNetworkPools(
  context: BackendContext,
  network: NetworkId,
): Promise<RefreshCounts> {
  const { db, poolReader } = context;
  const run = await startRefreshRun(context, network);
  const { head, updatedAt, hourBoundaries } = run;

  const allTrackedPools = await listTrackedPools(db, network);
  const trackedPools = allTrackedPools.slice(0, MAX_TRACKED_POOLS);
  const candidates = await findCandidatePools(context, run, trackedPools);
  const snapshots = await poolReader.readPools(network, candidates);

  const pricing = derivePricing(network, snapshots);
  await saveTokenPrices(db, network, { prices: pricing.prices, updatedAt });

  const largestPools = selectLargestPools(pricing, snapshots);
  const activities = await countNewSwaps(context, run, largestPools, pricing);
  const pools = await publishPools(context, run, activities, snapshots);
  const trackedSnapshots = intersectionBy(
    snapshots,
    trackedPools,
    pool => pool.poolAddress,
  );
  await recordPriceHistories(context, run, activities, trackedSnapshots);

  await savePoolRefreshState(db, network, {
    blockNumber: head.number,
    blockFirstSeenAt: updatedAt,
    hourBoundaries,
    pools,
  });
  return {
    candidateCount: candidates.length,
    poolCount: pools.length,
    skippedPoolCount: allTrackedPools.length - trackedPools.length,
  };
}
