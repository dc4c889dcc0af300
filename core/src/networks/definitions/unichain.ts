import { UNISWAP_FEE_TIERS } from '../feeTiers';
import type { Network } from '../types';

export const unichain: Network = {
  name: 'Unichain',
  chainId: 130,
  explorerUrl: 'https://uniscan.xyz',
  blockTimeSeconds: 1,
  nativeSymbol: 'ETH',
  wrappedNativeAddress: '0x4200000000000000000000000000000000000006',
  tokens: [
    {
      symbol: 'WETH',
      address: '0x4200000000000000000000000000000000000006',
      decimals: 18,
      kind: 'ether',
    },
    {
      symbol: 'USDC',
      address: '0x078d782b760474a361dda0af3839290b0ef57ad6',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'USDT0',
      address: '0x9151434b16b9763660705744891fa906f660ecc5',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'USDT',
      address: '0x588ce4f028d8e7b53b687865d6a67b3a54c75518',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'DAI',
      address: '0x20cab320a855b39f724131c69424240519573f81',
      decimals: 18,
      kind: 'stablecoin',
    },
    {
      symbol: 'UNI',
      address: '0x8f187aa05619a017077f5308904739877ce9ea21',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'WBTC',
      address: '0x927b51f251480a681271180da4de28d44ec4afb8',
      decimals: 8,
      kind: 'bitcoin',
    },
    {
      symbol: 'wstETH',
      address: '0xc02fe7317d4eb8753a02c35fe019786854a92001',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'weETH',
      address: '0x7dcc39b4d1c53cb31e1abc0e358b43987fef80f7',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'ezETH',
      address: '0x2416092f143378750bb29b79ed961ab195cceea5',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'rsETH',
      address: '0xc3eacf0612346366db554c991d7858716db09f58',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'LINK',
      address: '0x5a53b6d19d8edcb7923f0d840eebb3f09bbeefb7',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'AAVE',
      address: '0x02a24c380da560e4032dc6671d8164cfbeeaae1e',
      decimals: 18,
      kind: 'other',
    },
  ],
  deployments: [
    {
      protocol: 'uniswap_v3',
      positionManager: '0x943e6e07a7e8e791dafc44083e54041d743c46e9',
      startBlock: 0,
      factory: '0x1f98400000000000000000000000000000000003',
      feeTiers: UNISWAP_FEE_TIERS,
    },
    {
      protocol: 'uniswap_v4',
      positionManager: '0x4529a01c7a0410167c5740c487a8de60232617bf',
      startBlock: 0,
      poolManager: '0x1f98400000000000000000000000000000000004',
      stateView: '0x86e8631a016f9068c3f085faf484ee3f5fdee8f2',
    },
  ],
};
