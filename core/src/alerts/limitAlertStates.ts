import { sortBy } from 'es-toolkit';
import { ALERT_KINDS } from '../documents';
import { getPendingAlertKind, type AlertState } from './alertState';

function getUrgencyRank(state: AlertState): number {
  const kind = getPendingAlertKind(state);
  return kind === null ? ALERT_KINDS.length : ALERT_KINDS.indexOf(kind);
}

/** Keeps the maxCount most urgent states. Among equally urgent ones, the oldest stay. */
export function limitAlertStates(
  states: AlertState[],
  maxCount: number,
): AlertState[] {
  return sortBy(states, [getUrgencyRank]).slice(0, maxCount);
}
