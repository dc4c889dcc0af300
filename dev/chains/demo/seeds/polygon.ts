import type { PoolSeed } from '../types';
import { MULTICHAIN_WALLET } from '../wallets';

export const polygon: PoolSeed[] = [
  {
    protocol: 'uniswap_v3',
    pair: ['WETH', 'USDC'],
    feePips: 500,
    tvlUsd: 5_400_000,
    dailyVolumeUsd: 4_600_000,
  },
  {
    protocol: 'uniswap_v3',
    pair: ['WPOL', 'USDC'],
    feePips: 500,
    tvlUsd: 1_900_000,
    dailyVolumeUsd: 2_300_000,
    positions: [
      { wallet: MULTICHAIN_WALLET, valueUsd: 2900, range: [0.26, 0.38] },
    ],
  },
  {
    protocol: 'uniswap_v3',
    pair: ['WETH', 'WBTC'],
    feePips: 500,
    tvlUsd: 3_600_000,
    dailyVolumeUsd: 1_200_000,
  },
  {
    protocol: 'uniswap_v3',
    pair: ['LINK', 'USDC'],
    feePips: 10_000,
    tvlUsd: 6500,
    dailyVolumeUsd: 300,
  },
  {
    protocol: 'uniswap_v4',
    pair: ['POL', 'USDT'],
    feePips: 3000,
    tvlUsd: 420_000,
    dailyVolumeUsd: 130_000,
  },
];
