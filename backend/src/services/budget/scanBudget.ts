import { DAY_MS } from '@rangebell/core';
import { FieldValue } from 'firebase-admin/firestore';
import { getRateLimitRef } from '../../db/rateLimits';
import type { SyncSession } from '../sync/syncSession';

/** The positions that an account's first scans may store per UTC day. */
export const DAILY_SCAN_BUDGET = 200_000;

/** Even the scan of an empty wallet counts as this many positions. */
export const BASE_SCAN_COST = 50;

/** Updated without a transaction, because the scans of a pasted list would abort each other. */
function getUsageRef({ context, startedAt }: SyncSession, userId: string) {
  const dayIndex = Math.floor(startedAt / DAY_MS);
  return getRateLimitRef(
    context.db,
    userId,
    `firstScans-${dayIndex}`,
  ).withConverter(null);
}

/** Charges the base cost of a wallet's first scan, and returns whether the scan may run today. */
export async function reserveFirstScan(
  session: SyncSession,
  userId: string,
): Promise<boolean> {
  const ref = getUsageRef(session, userId);
  await ref.set(
    {
      callCount: FieldValue.increment(BASE_SCAN_COST),
      expiresAt: new Date(session.startedAt + DAY_MS),
    },
    { merge: true },
  );
  return (await ref.get()).get('callCount') <= DAILY_SCAN_BUDGET;
}

/** Rejects if the account was deleted during the scan, instead of creating a document for it. */
export async function chargeStoredPositions(
  session: SyncSession,
  userId: string,
): Promise<void> {
  await getUsageRef(session, userId).update({
    callCount: FieldValue.increment(session.stats.changeCount),
  });
}
