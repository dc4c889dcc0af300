import { z } from 'zod';
import { datetimeSchema, networkIdSchema } from './fields';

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
