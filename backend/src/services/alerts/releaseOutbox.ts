import type { AlertEvent, DeliveryResult } from '@rangebell/core';
import { chunk } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../../context';
import { getAlertEventsCollection } from '../../db/alertEvents';
import { getOutboxRef, OUTBOX_RETENTION_MS } from '../../db/outboxes';
import type { OutboxClaim } from './claimOutbox';

const EVENTS_PER_TRANSACTION = 500;

/** Writes nothing and returns null if the lease was taken over or the account was deleted. */
async function writeEventsUnderLease(
  db: Firestore,
  transaction: Transaction,
  { userId, leaseId }: OutboxClaim,
  events: AlertEvent[],
) {
  const snapshot = await transaction.get(getOutboxRef(db, userId));
  if (snapshot.get('lease.id') !== leaseId) {
    return null;
  }
  const collection = getAlertEventsCollection(db, userId);
  events.forEach(event => transaction.set(collection.doc(event.id), event));
  return snapshot;
}

/** Logs the events, stores the new states and ends the lease. */
export async function releaseOutbox(
  { db, getNow }: BackendContext,
  claim: OutboxClaim,
  { states, events, dueAt }: DeliveryResult,
): Promise<{ hasNewChanges: boolean }> {
  const eventPages = chunk(events, EVENTS_PER_TRANSACTION);
  const lastPage = eventPages.pop() ?? [];
  for (const page of eventPages) {
    await db.runTransaction(transaction =>
      writeEventsUnderLease(db, transaction, claim, page),
    );
  }

  return db.runTransaction(async transaction => {
    const snapshot = await writeEventsUnderLease(
      db,
      transaction,
      claim,
      lastPage,
    );
    if (!snapshot) {
      return { hasNewChanges: false };
    }
    const changeBatches = snapshot.data()?.changeBatches ?? [];
    const hasNewChanges = changeBatches.length > 0;
    if (states.length === 0 && !hasNewChanges) {
      transaction.delete(snapshot.ref);
    } else {
      transaction.set(snapshot.ref, {
        changeBatches,
        states,
        dueAt: hasNewChanges ? getNow() : dueAt,
        expiresAt: getNow() + OUTBOX_RETENTION_MS,
      });
    }
    return { hasNewChanges };
  });
}
