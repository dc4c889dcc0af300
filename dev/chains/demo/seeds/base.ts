import type { Token } from '@rangebell/core';
import { deriveAddress } from '../../deriveAddress';
import type { PoolSeed } from '../types';
import {
  EDGE_CASES_WALLET,
  FARMER_WALLET,
  MULTICHAIN_WALLET,
  STARTER_WALLET,
} from '../wallets';

function createUnlistedToken(symbol: string): Token {
  return { address: deriveAddress(`token ${symbol}`), symbol, decimals: 18 };
}

const FAKE_USDC = createUnlistedToken('USDC');
const SHOP_TOKEN = createUnlistedToken('shop.example');
const CLAIM_TOKEN = createUnlistedToken('claim.example');
const GIFT_TOKEN = createUnlistedToken('GIFT');

/** The second listed AERO, which Slipstream gauges pay. */
const LEGACY_AERO: Token = {
  address: '0x940181a94a35a4569e4529a3cdfb74e38fd98631',
  symbol: 'AERO',
  decimals: 18,
};

export const base: PoolSeed[] = [
  {
    protocol: 'uniswap_v3',
    pair: ['WETH', 'USDC'],
    feePips: 500,
    movable: true,
    tvlUsd: 38_000_000,
    dailyVolumeUsd: 41_000_000,
    positions: [
      { wallet: STARTER_WALLET, valueUsd: 12_400, range: [2505, 2999] },
      {
        wallet: EDGE_CASES_WALLET,
        valueUsd: 3200,
        range: [2600, 3100],
        state: 'withdrawn',
      },
      {
        wallet: EDGE_CASES_WALLET,
        valueUsd: 5000,
        range: [2700, 2950],
        state: 'emptied',
      },
    ],
  },
  {
    protocol: 'uniswap_v3',
    pair: ['DEGEN', 'WETH'],
    feePips: 3000,
    tvlUsd: 640_000,
    dailyVolumeUsd: 150_000,
  },
  {
    protocol: 'uniswap_v4',
    pair: ['ETH', 'USDC'],
    feePips: 500,
    tvlUsd: 9_200_000,
    dailyVolumeUsd: 7_400_000,
    positions: [
      { wallet: MULTICHAIN_WALLET, valueUsd: 8600, range: [2400, 3400] },
    ],
  },
  {
    protocol: 'aero',
    pair: ['WETH', 'USDC'],
    feePips: 400,
    tickSpacing: 50,
    movable: true,
    tvlUsd: 27_000_000,
    dailyVolumeUsd: 52_000_000,
    positions: [
      {
        wallet: FARMER_WALLET,
        valueUsd: 31_500,
        range: [2650, 3050],
        state: 'staked',
      },
    ],
  },
  {
    protocol: 'aero',
    pair: ['AERO', 'USDC'],
    feePips: 3000,
    tickSpacing: 200,
    tvlUsd: 5_800_000,
    dailyVolumeUsd: 1_900_000,
    positions: [{ wallet: FARMER_WALLET, valueUsd: 4300, range: [1.02, 1.35] }],
  },
  {
    protocol: 'slipstream',
    pair: ['cbBTC', 'USDC'],
    feePips: 550,
    tickSpacing: 100,
    tvlUsd: 11_000_000,
    dailyVolumeUsd: 8_300_000,
    positions: [
      {
        wallet: FARMER_WALLET,
        valueUsd: 18_900,
        range: [90_000, 104_000],
        state: 'staked',
      },
    ],
  },
  {
    protocol: 'slipstream',
    pair: [LEGACY_AERO, 'WETH'],
    feePips: 3000,
    tickSpacing: 200,
    tvlUsd: 1_400_000,
    dailyVolumeUsd: 310_000,
  },
  {
    protocol: 'pancakeswap_v3',
    pair: ['WETH', 'cbBTC'],
    feePips: 100,
    tvlUsd: 3_100_000,
    dailyVolumeUsd: 9_600_000,
  },
  {
    protocol: 'infinity',
    pair: ['ETH', 'USDC'],
    feePips: 335,
    tickSpacing: 10,
    tvlUsd: 870_000,
    dailyVolumeUsd: 1_100_000,
  },
  {
    protocol: 'uniswap_v3',
    pair: [FAKE_USDC, 'WETH'],
    feePips: 3000,
    tvlUsd: 900,
    dailyVolumeUsd: 40,
    positions: [{ wallet: EDGE_CASES_WALLET, valueUsd: 150, range: 'full' }],
  },
  {
    protocol: 'uniswap_v3',
    pair: [SHOP_TOKEN, 'WETH'],
    feePips: 10_000,
    tvlUsd: 400,
    dailyVolumeUsd: 10,
    positions: [{ wallet: EDGE_CASES_WALLET, valueUsd: 60, range: 'full' }],
  },
  {
    protocol: 'uniswap_v3',
    pair: [CLAIM_TOKEN, GIFT_TOKEN],
    feePips: 10_000,
    tvlUsd: 100,
    dailyVolumeUsd: 1,
    positions: [{ wallet: EDGE_CASES_WALLET, valueUsd: 20, range: 'full' }],
  },
];
