import { UNISWAP_FEE_TIERS } from '../feeTiers';
import type { Network } from '../types';

export const avalanche: Network = {
  name: 'Avalanche',
  chainId: 43114,
  explorerUrl: 'https://snowtrace.io',
  blockTimeSeconds: 1,
  nativeSymbol: 'AVAX',
  wrappedNativeAddress: '0xb31f66aa3c1e785363f0875a1b74e27b85fd66c7',
  tokens: [
    {
      symbol: 'WAVAX',
      address: '0xb31f66aa3c1e785363f0875a1b74e27b85fd66c7',
      decimals: 18,
      kind: 'native',
    },
    {
      symbol: 'USDC',
      address: '0xb97ef9ef8734c71904d8002f8b6bc66dd9c48a6e',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'USDT',
      address: '0x9702230a8ea53601f5cd2dc00fdbc13d4df4a8c7',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'USDC.e',
      address: '0xa7d7079b0fead91f3e65f86e8915cb59c1a4c664',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'USDT.e',
      address: '0xc7198437980c041c805a1edcba50c1ce5db95118',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'DAI.e',
      address: '0xd586e7f844cea2f87f50152665bcbc2c279d8d70',
      decimals: 18,
      kind: 'stablecoin',
    },
    {
      symbol: 'AUSD',
      address: '0x00000000efe302beaa2b3e6e1b18d08d69a9012a',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'WETH.e',
      address: '0x49d5c2bdffac6ce2bfdb6640f4f80f226bc10bab',
      decimals: 18,
      kind: 'ether',
    },
    {
      symbol: 'BTC.b',
      address: '0x152b9d0fdc40c096757f570a51e494bd4b943e50',
      decimals: 8,
      kind: 'bitcoin',
    },
    {
      symbol: 'WBTC.e',
      address: '0x50b7545627a5162f82a992c33b87adc75187b218',
      decimals: 8,
      kind: 'bitcoin',
    },
    {
      symbol: 'sAVAX',
      address: '0x2b2c81e08f1af8835a78bb2a90ae924ace0ea4be',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'LINK.e',
      address: '0x5947bb275c521040051d82396192181b413227a3',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'AAVE.e',
      address: '0x63a72806098bd3d9520cc43356dd78afe5d386d9',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'EURC',
      address: '0xc891eb4cbdeff6e073e859e987815ed1505c2acd',
      decimals: 6,
      kind: 'other',
    },
    {
      symbol: 'sUSDe',
      address: '0x211cc4dd073734da055fbf44a2b4667d5e5fe5d2',
      decimals: 18,
      kind: 'other',
    },
  ],
  deployments: [
    {
      protocol: 'uniswap_v3',
      positionManager: '0x655c406ebfa14ee2006250925e54ec43ad184f8b',
      startBlock: 27832971,
      factory: '0x740b1c1de25031c31ff4fc9a62f554a55cdc1bad',
      feeTiers: UNISWAP_FEE_TIERS,
    },
    {
      protocol: 'uniswap_v4',
      positionManager: '0xb74b1f14d2754acfcbbe1a221023a5cf50ab8acd',
      startBlock: 56195376,
      poolManager: '0x06380c0e0912312b5150364b9dc4542ba0dbbc85',
      stateView: '0xc3c9e198c735a4b97e3e683f391ccbdd60b69286',
    },
  ],
};
