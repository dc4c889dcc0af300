import {
  getPoolId,
  HOUR_MS,
  poolFiguresSchema,
  shouldRewritePool,
  sumTrailingDay,
  toPoolDocument,
  type PoolRef,
} from '@rangebell/core';
import { differenceBy, keyBy } from 'es-toolkit';
import type { BackendContext } from '../../context';
import type { PoolEntry } from '../../db/poolRefreshStates';
import { deletePools, savePools } from '../../db/pools';
import type { PoolActivity } from './countNewSwaps';
import type { RefreshRun } from './startRefreshRun';

/** A pool whose read fails stays cached until its document is this old. */
const MAX_UNREADABLE_AGE_MS = 3 * HOUR_MS;

const getPoolAddress = (pool: PoolRef) => pool.poolAddress;

/** Writes the pools that changed, deletes those that left the cache, and returns the cache's entries. */
export async function publishPools(
  { db }: BackendContext,
  { network, head, updatedAt, previousState }: RefreshRun,
  activities: PoolActivity[],
  readablePools: PoolRef[],
): Promise<PoolEntry[]> {
  const previousEntries = keyBy(previousState.pools, getPoolAddress);
  const entries = differenceBy(
    previousState.pools,
    readablePools,
    getPoolAddress,
  ).filter(
    entry => updatedAt - entry.storedFigures.updatedAt < MAX_UNREADABLE_AGE_MS,
  );
  const changedDocuments = [];

  for (const { pool, ledger } of activities) {
    const { managerAddress, poolAddress } = pool;
    const trailingDay = sumTrailingDay(ledger, head);
    const document = toPoolDocument(network, pool, trailingDay, updatedAt);
    let storedFigures = previousEntries[poolAddress]?.storedFigures;
    if (!storedFigures || shouldRewritePool(storedFigures, document)) {
      changedDocuments.push(document);
      storedFigures = poolFiguresSchema.parse(document);
    }
    entries.push({ managerAddress, poolAddress, ledger, storedFigures });
  }

  const removedIds = differenceBy(
    previousState.pools,
    entries,
    getPoolAddress,
  ).map(entry => getPoolId(network, entry.poolAddress));
  await Promise.all([
    savePools(db, changedDocuments),
    deletePools(db, removedIds),
  ]);
  return entries;
}
