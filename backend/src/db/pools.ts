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

/** Not a batch: a commit holds 10 MiB, and the index entries of a few long symbols exceed that. */
export async function savePools(db: Firestore, pools: Pool[]): Promise<void> {
  const writer = db.bulkWriter({ throttling: false });
  const writes = pools.map(pool =>
    writer.set(getPoolRef(db, pool.id), {
      ...pool,
      searchKeys: getPoolSearchKeys(pool),
      expiresAt: pool.updatedAt + RETENTION_MS,
    }),
  );
  await Promise.all([...writes, writer.close()]);
}

export async function deletePools(
  db: Firestore,
  poolIds: string[],
): Promise<void> {
  const writer = db.bulkWriter({ throttling: false });
  const deletions = poolIds.map(poolId =>
    writer.delete(getPoolRef(db, poolId)),
  );
  await Promise.all([...deletions, writer.close()]);
}
