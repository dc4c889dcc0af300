import { DAY_MS } from '@rangebell/core';
import type { BackendContext } from '../../context';
import { hasDeviceSeenSince, listPushTokens } from '../../db/devices';
import { hasWalletAddedSince } from '../../db/wallets';
import {
  hasPausedRecord,
  listWatchSummaries,
} from '../../db/watchRecordQueries';
import { applyWorkBudget, setSchedules } from './workBudget';

const MAX_IDLE_MS = 30 * DAY_MS;

/** The app and the widget function both update their device's lastSeen. */
async function isAccountActive(
  { db, getNow }: BackendContext,
  userId: string,
): Promise<boolean> {
  const cutoff = getNow() - MAX_IDLE_MS;
  return (
    (await listPushTokens(db, userId)).length > 0 ||
    (await hasDeviceSeenSince(db, userId, cutoff)) ||
    (await hasWalletAddedSince(db, userId, cutoff))
  );
}

/** Pauses an idle account, and reapplies the work budget to an active one. */
export async function reviewSchedules(
  context: BackendContext,
  userId: string,
): Promise<void> {
  if (await isAccountActive(context, userId)) {
    await applyWorkBudget(context, userId);
  } else {
    const wallets = await listWatchSummaries(context.db, userId);
    await setSchedules(context, wallets, 'paused');
  }
}

export async function resumeAccount(
  context: BackendContext,
  userId: string,
): Promise<void> {
  if (await hasPausedRecord(context.db, userId)) {
    await applyWorkBudget(context, userId);
  }
}
