import { z } from 'zod';
import type { Hex, NetworkId } from '../networks';
import { addressSchema, datetimeSchema, poolAddressSchema } from './fields';
import { poolDescriptorSchema } from './poolDescriptor';

/** `pools/{poolId}`. Unknown figures are null. */
export const poolSchema = poolDescriptorSchema.extend({
  id: z.string(),
  address: poolAddressSchema,
  tvlUsd: z.number().nullable(),
  volume24hUsd: z.number().nullable(),
  fees24hUsd: z.number().nullable(),
  /** A ratio: 0.12 is 12%. */
  feeApr: z.number().nullable(),
  updatedAt: datetimeSchema,
});
export type Pool = z.output<typeof poolSchema>;

/** `priceHistories/{poolId}`: one tick per clock hour, timed at its start, oldest first. An hour without a read has no point. */
export const priceHistorySchema = z.object({
  points: z.array(z.object({ time: z.number(), tick: z.int() })),
  expiresAt: datetimeSchema,
});
export type PriceHistory = z.output<typeof priceHistorySchema>;

export function getPoolId(network: NetworkId, poolAddress: Hex): string {
  return `${network}-${poolAddress}`;
}

/** True for the 32-byte id of a Uniswap v4 or Infinity pool, which has no contract of its own. */
export function isSingletonPoolId(poolAddress: Hex): boolean {
  return !addressSchema.safeParse(poolAddress).success;
}
