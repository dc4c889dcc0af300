import type { PoolSeed } from '../types';
import { MULTICHAIN_WALLET } from '../wallets';

export const unichain: PoolSeed[] = [
  {
    protocol: 'uniswap_v4',
    pair: ['ETH', 'USDC'],
    feePips: 450,
    tickSpacing: 10,
    dynamicFee: true,
    movable: true,
    tvlUsd: 16_000_000,
    dailyVolumeUsd: 22_000_000,
    positions: [
      { wallet: MULTICHAIN_WALLET, valueUsd: 16_800, range: [2700, 3000] },
    ],
  },
  {
    protocol: 'uniswap_v3',
    pair: ['WETH', 'USDC'],
    feePips: 500,
    tvlUsd: 2_100_000,
    dailyVolumeUsd: 1_300_000,
  },
  {
    protocol: 'uniswap_v3',
    pair: ['UNI', 'USDC'],
    feePips: 3000,
    tvlUsd: 980_000,
    dailyVolumeUsd: 260_000,
    positions: [{ wallet: MULTICHAIN_WALLET, valueUsd: 2400, range: [6, 7.9] }],
  },
];
