import type { PoolSeed } from '../types';
import { FARMER_WALLET, MULTICHAIN_WALLET } from '../wallets';

export const optimism: PoolSeed[] = [
  {
    protocol: 'uniswap_v3',
    pair: ['WETH', 'USDC'],
    feePips: 500,
    tvlUsd: 6_300_000,
    dailyVolumeUsd: 5_200_000,
  },
  {
    protocol: 'uniswap_v3',
    pair: ['OP', 'USDC'],
    feePips: 3000,
    tvlUsd: 1_200_000,
    dailyVolumeUsd: 340_000,
    positions: [
      { wallet: MULTICHAIN_WALLET, valueUsd: 3700, range: [1.25, 1.8] },
    ],
  },
  {
    protocol: 'aero',
    pair: ['WETH', 'USDC'],
    feePips: 500,
    tickSpacing: 100,
    tvlUsd: 4_900_000,
    dailyVolumeUsd: 7_700_000,
    positions: [{ wallet: FARMER_WALLET, valueUsd: 9400, range: [2500, 3200] }],
  },
];
