import {
  getUnwatchedMs,
  MINUTE_MS,
  type Block,
  type NetworkId,
} from '@rangebell/core';
import type { BackendContext } from '../../context';
import { getNetworkCheckRef } from '../../db/networkChecks';

const MAX_BLOCK_AGE_MS = 10 * MINUTE_MS;

class StaleNodeError extends Error {
  constructor(block: Block) {
    super(`Head block ${block.number} is older than MAX_BLOCK_AGE_MS`);
    this.name = 'StaleNodeError';
  }
}

/** Stores a successful check. A frozen or lagging node proves nothing, so the block must be new and recent. */
export function recordNetworkCheck(
  { db, getNow }: BackendContext,
  network: NetworkId,
  block: Block,
): Promise<void> {
  const ref = getNetworkCheckRef(db, network);
  return db.runTransaction(async transaction => {
    const lastCheck = (await transaction.get(ref)).data() ?? null;
    const now = getNow();
    if (now - block.time > MAX_BLOCK_AGE_MS) {
      throw new StaleNodeError(block);
    }
    if (!lastCheck || block.number > lastCheck.blockNumber) {
      transaction.set(ref, {
        network,
        checkedAt: now,
        blockNumber: block.number,
        blockTime: block.time,
        unwatchedMs: getUnwatchedMs(lastCheck, now),
      });
    }
  });
}
