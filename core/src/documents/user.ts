import { z } from 'zod';
import { datetimeSchema } from './fields';

export const NEAR_EDGE_PERCENTS = [5, 10, 20] as const;

/** "HH:mm" in the user's time zone. */
const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** `users/{userId}`. Written by its owner. */
export const userSchema = z.object({
  id: z.string(),
  createdAt: datetimeSchema,
  alertsEnabled: z.boolean(),
  quietStart: timeOfDaySchema.nullable(),
  quietEnd: timeOfDaySchema.nullable(),
  /** An IANA time zone name. */
  timeZone: z.string(),
  /** The warning distance as a percentage of the range's width. Null is off. */
  nearEdgePercent: z.literal(NEAR_EDGE_PERCENTS).nullable(),
});
export type User = z.output<typeof userSchema>;

/** `users/{userId}/devices/{deviceId}`. Written by its owner. */
export const deviceSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** Null while the device has no token or notifications are denied. */
  pushToken: z.string().nullable(),
  platform: z.literal('ios'),
  lastSeen: datetimeSchema,
});
