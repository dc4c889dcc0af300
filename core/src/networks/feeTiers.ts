import type { FeeTier } from './types';

export const UNISWAP_FEE_TIERS: FeeTier[] = [
  { feePips: 100, tickSpacing: 1 },
  { feePips: 500, tickSpacing: 10 },
  { feePips: 3000, tickSpacing: 60 },
  { feePips: 10000, tickSpacing: 200 },
];

export const PANCAKESWAP_FEE_TIERS: FeeTier[] = [
  { feePips: 100, tickSpacing: 1 },
  { feePips: 500, tickSpacing: 10 },
  { feePips: 2500, tickSpacing: 50 },
  { feePips: 10000, tickSpacing: 200 },
];
