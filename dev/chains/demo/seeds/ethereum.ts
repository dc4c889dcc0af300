import type { PoolSeed } from '../types';
import {
  EDGE_CASES_WALLET,
  MULTICHAIN_WALLET,
  STARTER_WALLET,
} from '../wallets';

export const ethereum: PoolSeed[] = [
  {
    protocol: 'uniswap_v3',
    pair: ['WETH', 'USDC'],
    feePips: 500,
    tvlUsd: 112_000_000,
    dailyVolumeUsd: 96_000_000,
    positions: [
      { wallet: MULTICHAIN_WALLET, valueUsd: 54_000, range: [2200, 3600] },
    ],
  },
  {
    protocol: 'uniswap_v3',
    pair: ['WBTC', 'USDT'],
    feePips: 3000,
    tvlUsd: 24_000_000,
    dailyVolumeUsd: 3_200_000,
    positions: [
      { wallet: STARTER_WALLET, valueUsd: 7800, range: [78_000, 92_000] },
    ],
  },
  {
    protocol: 'uniswap_v3',
    pair: ['PEPE', 'WETH'],
    feePips: 3000,
    tvlUsd: 2_600_000,
    dailyVolumeUsd: 780_000,
    positions: [
      { wallet: EDGE_CASES_WALLET, valueUsd: 1900, range: [2.8e-9, 4.1e-9] },
    ],
  },
  {
    protocol: 'uniswap_v4',
    pair: ['USDC', 'USDT'],
    feePips: 10,
    tvlUsd: 21_000_000,
    dailyVolumeUsd: 34_000_000,
    positions: [
      { wallet: MULTICHAIN_WALLET, valueUsd: 25_000, range: [0.999, 1.001] },
    ],
  },
  {
    protocol: 'aero',
    pair: ['WETH', 'USDT'],
    feePips: 500,
    tickSpacing: 50,
    tvlUsd: 2_200_000,
    dailyVolumeUsd: 1_700_000,
  },
  {
    protocol: 'pancakeswap_v3',
    pair: ['WETH', 'USDT'],
    feePips: 500,
    tvlUsd: 4_500_000,
    dailyVolumeUsd: 2_900_000,
  },
];
