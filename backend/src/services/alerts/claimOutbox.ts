import { randomUUID } from 'node:crypto';
import {
  applyZoneChanges,
  getAlertConditions,
  isAlertDue,
  limitAlertStates,
  MINUTE_MS,
  planDelivery,
  type DeliveryPlan,
  type User,
} from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import type { BackendContext } from '../../context';
import { getOutboxRef, type Outbox } from '../../db/outboxes';
import { getUserRef } from '../../db/users';
import { readAlertSubjects } from './readAlertSubjects';

export const OUTBOX_LEASE_MS = 3 * MINUTE_MS;

/** A packed state takes at most 35 bytes and a document holds 1 MiB. */
const MAX_ALERT_STATES = 25_000;

export type OutboxClaim = {
  userId: string;
  leaseId: string;
  plan: DeliveryPlan;
};

function isClaimable({ dueAt, lease }: Outbox, now: number): boolean {
  return dueAt !== null && dueAt <= now && (!lease || lease.expiresAt <= now);
}

async function planOutboxDelivery(
  db: Firestore,
  user: User,
  outbox: Outbox,
  now: number,
): Promise<DeliveryPlan> {
  const conditions = getAlertConditions(user, now);
  const allStates = applyZoneChanges(
    outbox.states ?? [],
    outbox.changeBatches.flat(),
  );
  const states = limitAlertStates(allStates, MAX_ALERT_STATES);
  if (states.length < allStates.length) {
    logger.warn('Outbox is full', {
      droppedStateCount: allStates.length - states.length,
    });
  }
  const duePositionIds = states
    .filter(state => isAlertDue(state, conditions))
    .map(state => state.positionId);
  const subjects = await readAlertSubjects(db, user.id, duePositionIds);
  return planDelivery(states, subjects, conditions);
}

/**
 * Leases a due outbox and decides what to send. Returns null if it is not due or is leased.
 * Only the outbox is locked: every zone change writes it too, so the positions read here match it.
 */
export function claimOutbox(
  { db, getNow }: BackendContext,
  userId: string,
): Promise<OutboxClaim | null> {
  const outboxRef = getOutboxRef(db, userId);
  return db.runTransaction(async transaction => {
    const outbox = (await transaction.get(outboxRef)).data();
    const now = getNow();
    if (!outbox || !isClaimable(outbox, now)) {
      return null;
    }
    const user = (await getUserRef(db, userId).get()).data();
    if (!user) {
      transaction.delete(outboxRef);
      return null;
    }
    const plan = await planOutboxDelivery(db, user, outbox, now);
    const lease = { id: randomUUID(), expiresAt: getNow() + OUTBOX_LEASE_MS };
    transaction.set(outboxRef, {
      ...outbox,
      changeBatches: [],
      states: plan.writeAheadStates,
      lease,
      dueAt: lease.expiresAt,
    });
    return { userId, leaseId: lease.id, plan };
  });
}
