import { z } from 'zod';
import type { Address, NetworkId } from '../networks';
import {
  addressSchema,
  datetimeSchema,
  decimalStringSchema,
  integerStringSchema,
  poolAddressSchema,
} from './fields';
import { poolDescriptorSchema } from './poolDescriptor';

export const POSITION_STATUSES = [
  'in_range',
  'out_of_range',
  'closed',
] as const;
export const positionStatusSchema = z.enum(POSITION_STATUSES);
export type PositionStatus = z.output<typeof positionStatusSchema>;

/** Figures since tracking began. Each is null until there is enough history. */
const positionPerformanceSchema = z.object({
  feeApr: z.number().nullable(),
  rewardApr: z.number().nullable(),
  timeInRangeRatio: z.number().nullable(),
  versusHoldingUsd: z.number().nullable(),
});
export type PositionPerformance = z.output<typeof positionPerformanceSchema>;

/** `users/{userId}/positions/{positionId}`. The client may write only alertEnabled. */
export const positionSchema = poolDescriptorSchema.extend({
  id: z.string(),
  walletId: addressSchema,
  managerAddress: addressSchema,
  /** The NFT token id. */
  positionKey: integerStringSchema,
  poolAddress: poolAddressSchema,
  tickLower: z.int(),
  tickUpper: z.int(),
  liquidity: integerStringSchema,
  /** Amounts are null when the token's decimals are unknown. */
  amount0: decimalStringSchema.nullable(),
  amount1: decimalStringSchema.nullable(),
  /** What collect() would pay, which includes withdrawn principal. */
  feesUncollected0: decimalStringSchema.nullable(),
  feesUncollected1: decimalStringSchema.nullable(),
  staked: z.boolean(),
  reward: z
    .object({
      symbol: z.string(),
      amount: decimalStringSchema.nullable(),
      valueUsd: z.number().nullable(),
    })
    .nullable(),
  /** Null when unpriced. */
  valueUsd: z.number().nullable(),
  feesUsd: z.number().nullable(),
  performance: positionPerformanceSchema,
  status: positionStatusSchema,
  statusChangedAt: datetimeSchema,
  /** Closed with nothing left to collect. The app pages these and listens to the rest. */
  archived: z.boolean(),
  burnedAt: datetimeSchema.nullable(),
  /** True when the last read of this position failed, so its status dates from updatedAt. */
  stale: z.boolean().default(false),
  alertEnabled: z.boolean(),
  firstSeenAt: datetimeSchema,
  blockNumber: z.int(),
  updatedAt: datetimeSchema,
});
export type Position = z.output<typeof positionSchema>;

/** Identifies a position within a network. Token ids repeat across managers. */
export type PositionRef = { managerAddress: Address; positionKey: string };

export function getPositionId(
  network: NetworkId,
  position: PositionRef,
): string {
  return `${network}-${position.managerAddress}-${position.positionKey}`;
}
