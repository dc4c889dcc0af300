import type { PoolSeed } from '../types';
import { FARMER_WALLET, MULTICHAIN_WALLET } from '../wallets';

export const bnb: PoolSeed[] = [
  {
    protocol: 'pancakeswap_v3',
    pair: ['WBNB', 'USDT'],
    feePips: 500,
    movable: true,
    tvlUsd: 46_000_000,
    dailyVolumeUsd: 58_000_000,
    positions: [
      {
        wallet: FARMER_WALLET,
        valueUsd: 22_700,
        range: [620, 760],
        state: 'staked',
      },
    ],
  },
  {
    protocol: 'pancakeswap_v3',
    pair: ['CAKE', 'USDT'],
    feePips: 2500,
    tvlUsd: 8_100_000,
    dailyVolumeUsd: 2_400_000,
    positions: [
      {
        wallet: FARMER_WALLET,
        valueUsd: 5200,
        range: [2.6, 3.4],
        state: 'staked',
      },
    ],
  },
  {
    protocol: 'infinity',
    pair: ['BNB', 'USDT'],
    feePips: 335,
    tickSpacing: 10,
    tvlUsd: 7_300_000,
    dailyVolumeUsd: 15_000_000,
    positions: [{ wallet: FARMER_WALLET, valueUsd: 7600, range: [640, 730] }],
  },
  {
    protocol: 'uniswap_v3',
    pair: ['BTCB', 'USDT'],
    feePips: 500,
    tvlUsd: 3_900_000,
    dailyVolumeUsd: 2_700_000,
    positions: [{ wallet: MULTICHAIN_WALLET, valueUsd: 11_300, range: 'full' }],
  },
];
