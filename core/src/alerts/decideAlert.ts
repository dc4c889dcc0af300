import type { AlertKind } from '../documents';
import { MINUTE_MS } from '../durations';
import { getPendingAlertKind, type AlertState } from './alertState';

const REPEAT_WINDOW_MS = 30 * MINUTE_MS;

export type AlertConditions = {
  now: number;
  alertsEnabled: boolean;
  /** When the current quiet hours end. Null outside quiet hours. */
  quietUntil: number | null;
};

type HoldReason = NonNullable<AlertState['holdReason']>;

type AlertDecision = { kind: AlertKind } & (
  | { action: 'discard'; reason: 'alerts_off' | 'position_muted' }
  | { action: 'hold'; reason: HoldReason; dueAt: number }
  | { action: 'send' }
);

export function getRepeatWindowEnd({ lastExitAlertAt }: AlertState): number {
  return lastExitAlertAt === null ? 0 : lastExitAlertAt + REPEAT_WINDOW_MS;
}

/** The alert policy. The first matching rule decides; null means that nothing is pending. */
export function decideAlert(
  state: AlertState,
  { now, alertsEnabled, quietUntil }: AlertConditions,
  position: { alertEnabled: boolean },
): AlertDecision | null {
  const kind = getPendingAlertKind(state);
  const windowEnd = getRepeatWindowEnd(state);
  const retryAt = state.failure?.retryAt ?? 0;

  if (kind === null) {
    return null;
  }
  if (!alertsEnabled) {
    return { kind, action: 'discard', reason: 'alerts_off' };
  }
  if (!position.alertEnabled) {
    return { kind, action: 'discard', reason: 'position_muted' };
  }
  if (quietUntil !== null) {
    return { kind, action: 'hold', reason: 'quiet_hours', dueAt: quietUntil };
  }
  if (kind === 'out_of_range' && now < windowEnd) {
    return { kind, action: 'hold', reason: 'repeat_window', dueAt: windowEnd };
  }
  if (now < retryAt) {
    return { kind, action: 'hold', reason: 'backoff', dueAt: retryAt };
  }
  return { kind, action: 'send' };
}

/**
 * When `state` next needs a decision, or null if nothing is pending. It needs no position,
 * so an alert that stays on hold costs no read.
 */
export function getAlertDueTime(
  state: AlertState,
  conditions: AlertConditions,
): number | null {
  const decision = decideAlert(state, conditions, { alertEnabled: true });
  if (decision === null) {
    return null;
  }
  return decision.action === 'hold' && decision.reason === state.holdReason
    ? decision.dueAt
    : conditions.now;
}

export function isAlertDue(state: AlertState, conditions: AlertConditions) {
  return getAlertDueTime(state, conditions) === conditions.now;
}
