import { z } from 'zod';
import { datetimeSchema, networkIdSchema } from './fields';

/** `networkChecks/{network}`: the last successful check. A stopped worker shows as an old checkedAt. */
export const networkCheckSchema = z.object({
  network: networkIdSchema,
  checkedAt: datetimeSchema,
  blockNumber: z.int(),
  blockTime: datetimeSchema,
});
export type NetworkCheck = z.output<typeof networkCheckSchema>;
