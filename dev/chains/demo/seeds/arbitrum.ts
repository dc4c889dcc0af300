import type { PoolSeed } from '../types';
import { FARMER_WALLET, MULTICHAIN_WALLET, STARTER_WALLET } from '../wallets';

export const arbitrum: PoolSeed[] = [
  {
    protocol: 'uniswap_v3',
    pair: ['WETH', 'USDC'],
    feePips: 500,
    tvlUsd: 52_000_000,
    dailyVolumeUsd: 68_000_000,
  },
  {
    protocol: 'uniswap_v3',
    pair: ['ARB', 'USDC'],
    feePips: 3000,
    movable: true,
    tvlUsd: 3_400_000,
    dailyVolumeUsd: 920_000,
    positions: [
      { wallet: STARTER_WALLET, valueUsd: 2150, range: [0.44, 0.63] },
    ],
  },
  {
    protocol: 'uniswap_v4',
    pair: ['WBTC', 'USDT0'],
    feePips: 500,
    tvlUsd: 6_700_000,
    dailyVolumeUsd: 4_100_000,
    positions: [
      { wallet: MULTICHAIN_WALLET, valueUsd: 14_200, range: [88_000, 97_500] },
    ],
  },
  {
    protocol: 'pancakeswap_v3',
    pair: ['WETH', 'USDC'],
    feePips: 100,
    tvlUsd: 2_800_000,
    dailyVolumeUsd: 12_000_000,
    positions: [{ wallet: FARMER_WALLET, valueUsd: 6100, range: [2300, 2750] }],
  },
];
