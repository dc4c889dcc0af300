import type { AlertEvent } from '../documents';
import { isHiddenPosition } from '../positions';
import { settleAlert, type AlertState } from './alertState';
import { buildAlert, type Alert, type AlertSubject } from './buildAlert';
import { buildAlertEvent } from './buildAlertEvent';
import { buildPushes, type AlertPush } from './buildPushes';
import { decideAlert, isAlertDue, type AlertConditions } from './decideAlert';
import { getZoneStatus } from './rangeZone';

/** The result of one decision: the next state, an event to log, an alert to send. */
export type AlertOutcome = {
  state: AlertState;
  event?: AlertEvent;
  alertToSend?: Alert;
};

export type DeliveryPlan = {
  conditions: AlertConditions;
  /** Store these before sending. A delivery that follows a crash starts from them. */
  writeAheadStates: AlertState[];
  outcomes: AlertOutcome[];
  pushes: AlertPush[];
};

/** A status that differs from the state's means that the wallet was deleted and added again. */
function isAlertable(state: AlertState, { position }: AlertSubject): boolean {
  return (
    position.status === getZoneStatus(state.currentZone) &&
    !isHiddenPosition(position)
  );
}

function getOutcome(
  state: AlertState,
  subject: AlertSubject | undefined,
  conditions: AlertConditions,
): AlertOutcome {
  if (!isAlertDue(state, conditions)) {
    return { state };
  }
  const decision = subject && decideAlert(state, conditions, subject.position);
  if (!decision || !isAlertable(state, subject)) {
    return { state: settleAlert(state) };
  }
  const alert = buildAlert(
    state.alertId,
    decision.kind,
    subject,
    conditions.now,
  );
  const buildSuppressedEvent = (reason: AlertEvent['reason']) =>
    buildAlertEvent(alert, { delivery: 'suppressed', reason }, conditions.now);

  switch (decision.action) {
    case 'discard':
      return {
        state: settleAlert(state),
        event: buildSuppressedEvent(decision.reason),
      };
    case 'hold':
      return {
        state: { ...state, holdReason: decision.reason },
        event:
          decision.reason === 'repeat_window'
            ? buildSuppressedEvent(decision.reason)
            : undefined,
      };
    case 'send':
      return { state, alertToSend: alert };
  }
}

/** `subjectByPositionId` needs an entry for each due state whose position still exists. */
export function planDelivery(
  states: AlertState[],
  subjectByPositionId: ReadonlyMap<string, AlertSubject>,
  conditions: AlertConditions,
): DeliveryPlan {
  const outcomes = states.map(state =>
    getOutcome(state, subjectByPositionId.get(state.positionId), conditions),
  );
  const alerts = outcomes.flatMap(outcome => outcome.alertToSend ?? []);
  const alertIds = new Set(alerts.map(alert => alert.id));
  const writeAheadStates = states.map(state =>
    alertIds.has(state.alertId)
      ? { ...state, unconfirmedSendAt: conditions.now }
      : state,
  );
  return {
    conditions,
    writeAheadStates,
    outcomes,
    pushes: buildPushes(alerts),
  };
}
