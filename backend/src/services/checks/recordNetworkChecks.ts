import { getUnwatchedMs, MINUTE_MS, type Block } from '@rangebell/core';
import { partition } from 'es-toolkit';
import type { BackendContext } from '../../context';
import { getNetworkCheckRef } from '../../db/networkChecks';
import type { SyncSession } from '../sync/syncSession';
import type { CheckedNetwork } from './checkRecords';

const MAX_BLOCK_AGE_MS = 10 * MINUTE_MS;

class StaleNodeError extends Error {
  constructor(block: Block) {
    super(`Head block ${block.number} is older than MAX_BLOCK_AGE_MS`);
    this.name = 'StaleNodeError';
  }
}

function saveNewerChecks(
  { db, getNow }: BackendContext,
  checks: CheckedNetwork[],
): Promise<void> {
  return db.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(
      ...checks.map(({ network }) => getNetworkCheckRef(db, network)),
    );
    const now = getNow();
    for (const [index, { network, block }] of checks.entries()) {
      const lastCheck = snapshots[index]?.data() ?? null;
      if (!lastCheck || block.number > lastCheck.blockNumber) {
        transaction.set(getNetworkCheckRef(db, network), {
          network,
          checkedAt: now,
          blockNumber: block.number,
          blockTime: block.time,
          unwatchedMs: getUnwatchedMs(lastCheck, now),
        });
      }
    }
  });
}

/** Stores successful checks. A frozen or lagging node proves nothing, so a block must be new and recent. */
export async function recordNetworkChecks(
  { context, stats }: SyncSession,
  checks: CheckedNetwork[],
): Promise<void> {
  const [recentChecks, staleChecks] = partition(
    checks,
    ({ block }) => context.getNow() - block.time <= MAX_BLOCK_AGE_MS,
  );
  for (const { network, block } of staleChecks) {
    stats.failures.push({ network, error: new StaleNodeError(block) });
  }
  if (recentChecks.length > 0) {
    await saveNewerChecks(context, recentChecks);
  }
}
