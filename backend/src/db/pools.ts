import {
  datetimeSchema,
  DAY_MS,
  getPoolSearchKeys,
  poolSchema,
  type Pool,
} from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createConverter } from './converter';
import { writeInBatches } from './writeInBatches';

/** Removes the pools of an unreachable network, and any that an interrupted run left behind. */
const RETENTION_MS = 2 * DAY_MS;

const poolConverter = createConverter(
  poolSchema.extend({
    searchKeys: z.array(z.string()),
    expiresAt: datetimeSchema,
  }),
);

function getPoolRef(db: Firestore, poolId: string) {
  return db.collection('pools').withConverter(poolConverter).doc(poolId);
}

export function savePools(db: Firestore, pools: Pool[]): Promise<void> {
  return writeInBatches(db, pools, (batch, pool) =>
    batch.set(getPoolRef(db, pool.id), {
      ...pool,
      searchKeys: getPoolSearchKeys(pool),
      expiresAt: pool.updatedAt + RETENTION_MS,
    }),
  );
}

export function deletePools(db: Firestore, poolIds: string[]): Promise<void> {
  return writeInBatches(db, poolIds, (batch, poolId) =>
    batch.delete(getPoolRef(db, poolId)),
  );
}
