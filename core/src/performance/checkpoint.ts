import { z } from 'zod';
import { addressSchema, integerStringSchema } from '../documents';

/** A position at its last reading. Amounts are raw token units as floats. */
const observationSchema = z.object({
  time: z.number(),
  unwatchedMs: z.number(),
  isInRange: z.boolean(),
  earnsFees: z.boolean(),
  liquidity: integerStringSchema,
  feeGrowthInside0X128: integerStringSchema,
  feeGrowthInside1X128: integerStringSchema,
  amount0: z.number(),
  amount1: z.number(),
  /** Null when the position is not staked. */
  reward: z
    .object({ liquidity: integerStringSchema, growthX128: integerStringSchema })
    .nullable(),
});
export type PerformanceObservation = z.output<typeof observationSchema>;

/** The capital behind an APR: raw token amounts integrated over durationMs. */
const exposureSchema = z.object({
  durationMs: z.number(),
  amount0Ms: z.number(),
  amount1Ms: z.number(),
});
export type Exposure = z.output<typeof exposureSchema>;

/** Sums since tracking began, in raw token units. */
const totalsSchema = z.object({
  /** Time during which the position was open and checks were running. */
  watchedMs: z.number(),
  inRangeMs: z.number(),
  /** Net tokens that swaps moved into the position. Excludes deposits and withdrawals. */
  swapped0: z.number(),
  swapped1: z.number(),
  fees0: z.number(),
  fees1: z.number(),
  feeExposure: exposureSchema,
  rewards: z.number(),
  rewardExposure: exposureSchema,
});
export type PerformanceTotals = z.output<typeof totalsSchema>;

/** Plain JSON of constant size, stored by the server for each position. */
export const performanceCheckpointSchema = z.object({
  observation: observationSchema,
  totals: totalsSchema,
  /** Outlives unstaking, so that past rewards can still be priced. */
  rewardToken: z
    .object({
      address: addressSchema,
      symbol: z.string(),
      decimals: z.int().nullable(),
    })
    .nullable(),
});
export type PerformanceCheckpoint = z.output<
  typeof performanceCheckpointSchema
>;
