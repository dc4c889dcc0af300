import {
  mergePricePoints,
  PRICE_HISTORY_RETENTION_MS,
  priceHistorySchema,
  type HourlyTick,
} from '@rangebell/core';
import { chunk } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { createConverter } from './converter';

const HISTORIES_PER_BATCH = 200;

const priceHistoryConverter = createConverter(priceHistorySchema);

/** Merges points into each pool's history, and drops those that have expired at time. */
export async function appendPricePoints(
  db: Firestore,
  pointsByPoolId: Map<string, HourlyTick[]>,
  time: number,
): Promise<void> {
  const collection = db
    .collection('priceHistories')
    .withConverter(priceHistoryConverter);
  for (const poolIds of chunk(
    [...pointsByPoolId.keys()],
    HISTORIES_PER_BATCH,
  )) {
    const snapshots = await db.getAll(...poolIds.map(id => collection.doc(id)));
    const batch = db.batch();
    for (const snapshot of snapshots) {
      batch.set(collection.doc(snapshot.id), {
        points: mergePricePoints(
          snapshot.data()?.points ?? [],
          pointsByPoolId.get(snapshot.id) ?? [],
          time,
        ),
        expiresAt: time + PRICE_HISTORY_RETENTION_MS,
      });
    }
    await batch.commit();
  }
}
