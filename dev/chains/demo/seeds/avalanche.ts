import type { PoolSeed } from '../types';
import { MULTICHAIN_WALLET } from '../wallets';

export const avalanche: PoolSeed[] = [
  {
    protocol: 'uniswap_v3',
    pair: ['WAVAX', 'USDC'],
    feePips: 500,
    tvlUsd: 2_700_000,
    dailyVolumeUsd: 3_500_000,
    positions: [{ wallet: MULTICHAIN_WALLET, valueUsd: 4800, range: [22, 34] }],
  },
  {
    protocol: 'uniswap_v4',
    pair: ['AVAX', 'USDT'],
    feePips: 3000,
    tvlUsd: 310_000,
    dailyVolumeUsd: 95_000,
  },
];
