import { z } from 'zod';
import { addressSchema, dexIdSchema, networkIdSchema } from './fields';

/** The fields that position and pool documents share: pair, fee and price. */
export const poolDescriptorSchema = z.object({
  network: networkIdSchema,
  dex: dexIdSchema,
  token0Address: addressSchema,
  token0Symbol: z.string(),
  token0Decimals: z.int().nullable(),
  token1Address: addressSchema,
  token1Symbol: z.string(),
  token1Decimals: z.int().nullable(),
  feeTierBps: z.int(),
  /** The fee in millionths. Not shown when dynamicFee is true. */
  feePips: z.int(),
  dynamicFee: z.boolean(),
  tickSpacing: z.int(),
  currentTick: z.int(),
  /** False when the pool is drained, so that currentTick is not a market price. */
  priceReliable: z.boolean(),
});
export type PoolDescriptor = z.output<typeof poolDescriptorSchema>;
