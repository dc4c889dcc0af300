import { z } from 'zod';
import { datetimeSchema } from './fields';
import { positionStatusSchema } from './position';

/** In descending urgency. */
export const ALERT_KINDS = [
  'out_of_range',
  'near_edge',
  'back_in_range',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** `users/{userId}/alertEvents/{eventId}`. Written by the server. */
export const alertEventSchema = z.object({
  id: z.string(),
  positionId: z.string(),
  kind: z.enum(ALERT_KINDS),
  fromStatus: positionStatusSchema,
  toStatus: positionStatusSchema,
  title: z.string(),
  body: z.string(),
  sentAt: datetimeSchema,
  delivery: z.enum(['sent', 'failed', 'suppressed']),
  /** Why the alert was suppressed or failed. Null when it was sent. */
  reason: z
    .enum([
      'alerts_off',
      'position_muted',
      'repeat_window',
      'no_device',
      'send_failed',
    ])
    .nullable(),
  expiresAt: datetimeSchema,
});
export type AlertEvent = z.output<typeof alertEventSchema>;
