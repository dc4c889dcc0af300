import { z } from 'zod';
import type { AlertKind } from '../documents';
import {
  getZoneStatus,
  RANGE_ZONES,
  type RangeZone,
  type ZoneChange,
} from './rangeZone';

/** What a user has been told about one position. A position without a state has nothing pending. */
export const alertStateSchema = z.object({
  positionId: z.string(),
  /** Identifies the pending alert. Every retry reuses it as the event and collapse id. */
  alertId: z.string(),
  /** Null when a crash left it unknown which push the user received last. */
  knownZone: z.enum(RANGE_ZONES).nullable(),
  currentZone: z.enum(RANGE_ZONES),
  lastExitAlertAt: z.number().nullable(),
  holdReason: z.enum(['quiet_hours', 'repeat_window', 'backoff']).nullable(),
  failure: z.object({ firstAt: z.number(), retryAt: z.number() }).nullable(),
  /** Stored before a send and cleared after it, so it survives only a crash. */
  unconfirmedSendAt: z.number().nullable(),
});
export type AlertState = z.output<typeof alertStateSchema>;

type QueuedZoneChange = ZoneChange & { alertId: string };

/** The alert that would bring the user up to date, or null if they are. */
export function getPendingAlertKind({
  knownZone,
  currentZone,
}: AlertState): AlertKind | null {
  const currentStatus = getZoneStatus(currentZone);
  if (knownZone === 'closed' || currentZone === 'closed') {
    return null;
  }
  if (knownZone === null || getZoneStatus(knownZone) !== currentStatus) {
    return currentStatus === 'in_range' ? 'back_in_range' : 'out_of_range';
  }
  return currentZone === knownZone || currentZone === 'in_range'
    ? null
    : 'near_edge';
}

/** Ends the pending alert. `sentAt` is when it was sent, or may have been. */
export function settleAlert(
  state: AlertState,
  sentAt = state.unconfirmedSendAt,
): AlertState {
  const isExit = getPendingAlertKind(state) === 'out_of_range';
  return {
    ...state,
    knownZone: state.currentZone,
    lastExitAlertAt: isExit && sentAt !== null ? sentAt : state.lastExitAlertAt,
    holdReason: null,
    failure: null,
    unconfirmedSendAt: null,
  };
}

function getKnownZone(
  state: AlertState | undefined,
  change: ZoneChange,
): RangeZone | null {
  const pendingKind = state && getPendingAlertKind(state);
  if (!pendingKind) {
    return change.from;
  }
  const mayHaveToldStatus =
    state.unconfirmedSendAt !== null && pendingKind !== 'near_edge';
  return mayHaveToldStatus ? null : state.knownZone;
}

function applyZoneChange(
  state: AlertState | undefined,
  change: QueuedZoneChange,
): AlertState {
  const isStillBackInRange =
    state !== undefined &&
    getPendingAlertKind(state) === 'back_in_range' &&
    getZoneStatus(change.to) === 'in_range';
  if (isStillBackInRange) {
    return { ...state, currentZone: change.to };
  }
  return {
    positionId: change.positionId,
    alertId: change.alertId,
    knownZone: getKnownZone(state, change),
    currentZone: change.to,
    lastExitAlertAt: state ? settleAlert(state).lastExitAlertAt : null,
    holdReason: null,
    failure: null,
    unconfirmedSendAt: null,
  };
}

/** `changes` must be in commit order. */
export function applyZoneChanges(
  states: AlertState[],
  changes: QueuedZoneChange[],
): AlertState[] {
  const stateById = new Map(states.map(state => [state.positionId, state]));
  for (const change of changes) {
    const state = stateById.get(change.positionId);
    stateById.set(change.positionId, applyZoneChange(state, change));
  }
  return [...stateById.values()];
}
