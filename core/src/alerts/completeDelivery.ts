import { minBy } from 'es-toolkit';
import type { AlertEvent } from '../documents';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import {
  getPendingAlertKind,
  settleAlert,
  type AlertState,
} from './alertState';
import type { Alert } from './buildAlert';
import { buildAlertEvent } from './buildAlertEvent';
import type { AlertPush } from './buildPushes';
import { getAlertDueTime, getRepeatWindowEnd } from './decideAlert';
import type { AlertOutcome, DeliveryPlan } from './planDelivery';

const RETRY_PERIOD_MS = DAY_MS;

/** The retry delay doubles up to this. A user without a device rarely gains one. */
const MAX_BACKOFF_MS = { send_failed: 15 * MINUTE_MS, no_device: 4 * HOUR_MS };

/** failureReason is null when at least one device accepted the push. */
export type PushAttempt = {
  push: AlertPush;
  failureReason: keyof typeof MAX_BACKOFF_MS | null;
};

export type DeliveryResult = {
  /** Only the states that still matter: pending, or inside their repeat window. */
  states: AlertState[];
  events: AlertEvent[];
  /** When the next delivery is due. Null when nothing is pending. */
  dueAt: number | null;
};

function getSendOutcome(
  state: AlertState,
  alert: Alert,
  failureReason: PushAttempt['failureReason'],
  now: number,
): AlertOutcome {
  const delivery = failureReason === null ? 'sent' : 'failed';
  const event = buildAlertEvent(
    alert,
    { delivery, reason: failureReason },
    now,
  );
  if (failureReason === null) {
    return { state: settleAlert(state, now), event };
  }
  const firstAt = state.failure?.firstAt ?? now;
  if (now - firstAt >= RETRY_PERIOD_MS) {
    return { state: settleAlert(state) };
  }
  const retryAt = now + Math.min(now - firstAt, MAX_BACKOFF_MS[failureReason]);
  return {
    state: {
      ...state,
      holdReason: 'backoff',
      failure: { firstAt, retryAt },
    },
    event: state.failure === null ? event : undefined,
  };
}

/** `attempts` holds one entry per push of `plan`. */
export function completeDelivery(
  { outcomes: plannedOutcomes, conditions }: DeliveryPlan,
  attempts: PushAttempt[],
): DeliveryResult {
  const { now } = conditions;
  const attemptByAlertId = new Map(
    attempts.flatMap(attempt =>
      attempt.push.alerts.map(alert => [alert.id, attempt] as const),
    ),
  );
  const outcomes = plannedOutcomes.map(outcome => {
    const { state, alertToSend } = outcome;
    const attempt = attemptByAlertId.get(state.alertId);
    return alertToSend && attempt
      ? getSendOutcome(state, alertToSend, attempt.failureReason, now)
      : outcome;
  });
  const states = outcomes
    .map(outcome => outcome.state)
    .filter(
      state =>
        getPendingAlertKind(state) !== null || now < getRepeatWindowEnd(state),
    );
  const dueTimes = states.flatMap(
    state => getAlertDueTime(state, conditions) ?? [],
  );
  return {
    states,
    events: outcomes.flatMap(outcome => outcome.event ?? []),
    dueAt: minBy(dueTimes, dueAt => dueAt) ?? null,
  };
}
