import { z } from 'zod';
import { addressSchema, datetimeSchema, networkIdSchema } from './fields';

export const MAX_WALLET_LABEL_LENGTH = 32;
export const MAX_POSITIONS_PER_WALLET = 25_000;

export const networkScanSchema = z.object({
  state: z.enum([
    'done',
    /** No endpoint answered, or none is configured. */
    'unreachable',
    /** missingCount positions exist but could not be listed or read. */
    'incomplete',
    /** The wallet exceeds MAX_POSITIONS_PER_WALLET. */
    'too_many_positions',
  ]),
  /** Stored positions, closed ones included. */
  positionCount: z.int(),
  missingCount: z.int(),
});
export type NetworkScan = z.output<typeof networkScanSchema>;

/** `users/{userId}/wallets/{address}`. The owner creates it as pending and may edit only the label. */
export const walletSchema = z.object({
  id: addressSchema,
  userId: z.string(),
  address: addressSchema,
  label: z.string().max(MAX_WALLET_LABEL_LENGTH).nullable(),
  createdAt: datetimeSchema,
  scanState: z.enum(['pending', 'scanning', 'done', 'failed']),
  lastScanAt: datetimeSchema.nullable().default(null),
  /** The latest result per network. A network that is still scanning has no entry. */
  networkScans: z.partialRecord(networkIdSchema, networkScanSchema).default({}),
  /** True when the account exceeds its work budget and this wallet is checked less often. */
  throttled: z.boolean().default(false),
});
export type Wallet = z.output<typeof walletSchema>;
