import {
  addressSchema,
  integerStringSchema,
  networkScanSchema,
  poolAddressSchema,
  RANGE_ZONES,
} from '@rangebell/core';
import { z } from 'zod';

const bigintSchema = z.codec(integerStringSchema, z.bigint(), {
  decode: digits => BigInt(digits),
  encode: value => value.toString(),
});

/** The part of a position document that a check needs to detect a change. */
const watchEntrySchema = z.object({
  managerAddress: addressSchema,
  positionKey: integerStringSchema,
  poolAddress: poolAddressSchema,
  tickLower: z.int(),
  tickUpper: z.int(),
  liquidity: bigintSchema,
  stakingAddress: addressSchema.nullable(),
  zone: z.enum(RANGE_ZONES),
  archived: z.boolean(),
  stale: z.boolean(),
  burnedAt: z.number().nullable(),
  /** When it was seen to open or close. Null if that is unknown or already part of a rebalance. */
  rebalanceCandidateAt: z.number().nullable(),
});
export type WatchEntry = z.output<typeof watchEntrySchema>;

/** One network's part of a watch record. */
export const networkWatchSchema = z.object({
  entries: z.array(watchEntrySchema),
  /** The newest block committed. A reading of an older block is discarded. */
  blockNumber: z.int(),
  /** The source of the wallet's networkScans. Null while a scan is outstanding. */
  scan: networkScanSchema.nullable(),
  /** Whether any scan has ever listed every position. */
  hasFullScan: z.boolean(),
});
export type NetworkWatch = z.output<typeof networkWatchSchema>;

export const EMPTY_NETWORK_WATCH: NetworkWatch = {
  entries: [],
  blockNumber: 0,
  scan: null,
  hasFullScan: false,
};
