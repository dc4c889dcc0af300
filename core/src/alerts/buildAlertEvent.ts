import type { AlertEvent } from '../documents';
import { DAY_MS } from '../durations';
import type { Alert } from './buildAlert';

export const ALERT_EVENT_RETENTION_DAYS = 90;

export function buildAlertEvent(
  alert: Alert,
  { delivery, reason }: Pick<AlertEvent, 'delivery' | 'reason'>,
  now: number,
): AlertEvent {
  return {
    // Deterministic, so that a retry after a crash overwrites the event.
    id: `${alert.id}-${delivery}`,
    positionId: alert.positionId,
    kind: alert.kind,
    fromStatus: alert.kind === 'back_in_range' ? 'out_of_range' : 'in_range',
    toStatus: alert.kind === 'out_of_range' ? 'out_of_range' : 'in_range',
    title: alert.title,
    body: alert.body,
    sentAt: now,
    delivery,
    reason,
    expiresAt: now + ALERT_EVENT_RETENTION_DAYS * DAY_MS,
  };
}
