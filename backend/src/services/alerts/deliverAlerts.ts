import {
  completeDelivery,
  type AlertPush,
  type PushAttempt,
} from '@rangebell/core';
import type { BackendContext } from '../../context';
import { listPushTokens } from '../../db/devices';
import { claimOutbox } from './claimOutbox';
import { releaseOutbox } from './releaseOutbox';
import { sendPush } from './sendPush';

async function sendAlertPushes(
  context: BackendContext,
  userId: string,
  pushes: AlertPush[],
): Promise<PushAttempt[]> {
  if (pushes.length === 0) {
    return [];
  }
  const tokens = await listPushTokens(context.db, userId);
  const reason = tokens.length === 0 ? 'no_device' : 'send_failed';
  const attempts: PushAttempt[] = [];
  for (const push of pushes) {
    const { acceptedDeviceCount } = await sendPush(
      context,
      userId,
      tokens,
      push,
    );
    attempts.push({
      push,
      failureReason: acceptedDeviceCount > 0 ? null : reason,
    });
  }
  return attempts;
}

/** Sends what is due in a user's outbox. Safe to call at any time, also concurrently. */
export async function deliverAlerts(
  context: BackendContext,
  userId: string,
): Promise<{ pushCount: number }> {
  let pushCount = 0;
  let claim = await claimOutbox(context, userId);
  while (claim) {
    const attempts = await sendAlertPushes(context, userId, claim.plan.pushes);
    pushCount += attempts.filter(attempt => !attempt.failureReason).length;
    const result = completeDelivery(claim.plan, attempts);
    const { hasNewChanges } = await releaseOutbox(context, claim, result);
    // A commit that found the outbox leased relies on the lease holder to deliver.
    claim = hasNewChanges ? await claimOutbox(context, userId) : null;
  }
  return { pushCount };
}
