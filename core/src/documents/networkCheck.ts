import { z } from 'zod';
import { MINUTE_MS } from '../durations';
import { datetimeSchema, networkIdSchema } from './fields';

/** The period of the full check of every position. */
export const CHECK_PERIOD_MS = 5 * MINUTE_MS;

/** `networkChecks/{network}`: the last successful check. A stopped worker shows as an old checkedAt. */
export const networkCheckSchema = z.object({
  network: networkIdSchema,
  checkedAt: datetimeSchema,
  blockNumber: z.int(),
  blockTime: datetimeSchema,
  /** The running total of outage time, which performance figures leave out. */
  unwatchedMs: z.number().default(0),
});
export type NetworkCheck = z.output<typeof networkCheckSchema>;
