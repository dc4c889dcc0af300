import { randomUUID } from 'node:crypto';
import {
  alertStateSchema,
  datetimeSchema,
  DAY_MS,
  RANGE_ZONES,
  type ZoneChange,
} from '@rangebell/core';
import {
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { createConverter } from './converter';
import { createPackedSchema } from './packedSchema';

export const OUTBOX_RETENTION_MS = 30 * DAY_MS;

const changeBatchSchema = createPackedSchema(
  z.array(
    z.object({
      positionId: z.string(),
      alertId: z.string(),
      from: z.enum(RANGE_ZONES),
      to: z.enum(RANGE_ZONES),
    }),
  ),
);

/** `outboxes/{userId}`. Commits append to changeBatches; only the lease holder writes states. */
const outboxSchema = z.object({
  changeBatches: z.array(changeBatchSchema),
  states: createPackedSchema(z.array(alertStateSchema)).optional(),
  lease: z.object({ id: z.string(), expiresAt: datetimeSchema }).optional(),
  /** Null when nothing is pending. */
  dueAt: datetimeSchema.nullable(),
  expiresAt: datetimeSchema,
});
export type Outbox = z.output<typeof outboxSchema>;

const outboxConverter = createConverter(outboxSchema);

function getOutboxesCollection(db: Firestore) {
  return db.collection('outboxes');
}

export function getOutboxRef(db: Firestore, userId: string) {
  return getOutboxesCollection(db).withConverter(outboxConverter).doc(userId);
}

/** Makes the outbox due. It reads nothing, so it can join any transaction. */
export function appendChangeBatch(
  db: Firestore,
  transaction: Transaction,
  userId: string,
  changes: ZoneChange[],
  now: number,
): void {
  const batchId = randomUUID();
  const batch = changeBatchSchema.encode(
    changes.map((change, index) => ({
      ...change,
      alertId: `${batchId}-${index}`,
    })),
  );
  transaction.set(
    getOutboxesCollection(db).doc(userId),
    {
      changeBatches: FieldValue.arrayUnion(batch),
      dueAt: new Date(now),
      expiresAt: new Date(now + OUTBOX_RETENTION_MS),
    },
    { merge: true },
  );
}

/** Call it in the transaction that writes the positions. Returns whether a delivery is needed. */
export function appendZoneChanges(
  db: Firestore,
  transaction: Transaction,
  userId: string,
  changes: ZoneChange[],
  now: number,
): boolean {
  const actualChanges = changes.filter(change => change.from !== change.to);
  if (actualChanges.length === 0) {
    return false;
  }
  appendChangeBatch(db, transaction, userId, actualChanges, now);
  return true;
}

/** Longest overdue first. */
export async function listDueUserIds(
  db: Firestore,
  now: number,
  maxCount: number,
): Promise<string[]> {
  const snapshot = await getOutboxesCollection(db)
    .where('dueAt', '<=', new Date(now))
    .select()
    .limit(maxCount)
    .get();
  return snapshot.docs.map(outbox => outbox.id);
}
