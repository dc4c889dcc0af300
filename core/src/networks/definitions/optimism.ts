import { UNISWAP_FEE_TIERS } from '../feeTiers';
import type { Network } from '../types';

export const optimism: Network = {
  name: 'Optimism',
  chainId: 10,
  explorerUrl: 'https://optimistic.etherscan.io',
  blockTimeSeconds: 2,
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
      address: '0x0b2c639c533813f4aa9d7837caf62653d097ff85',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'USDC.e',
      address: '0x7f5c764cbc14f9669b88837ca1490cca17c31607',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'USDT',
      address: '0x94b008aa00579c1307b0ef2c499ad98a8ce58e58',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'USDT0',
      address: '0x01bff41798a0bcf287b996046ca68b395dbc1071',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'DAI',
      address: '0xda10009cbd5d07dd0cecc66161fc93d7c9000da1',
      decimals: 18,
      kind: 'stablecoin',
    },
    {
      symbol: 'WBTC',
      address: '0x68f180fcce6836688e9084f035309e29bf0a2095',
      decimals: 8,
      kind: 'bitcoin',
    },
    {
      symbol: 'OP',
      address: '0x4200000000000000000000000000000000000042',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'wstETH',
      address: '0x1f32b1c2345538c0c6f582fcb022739c4a194ebb',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'weETH',
      address: '0x5a7facb970d094b6c7ff1df0ea68d99e6e73cbff',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'rETH',
      address: '0x9bcef72be871e61ed4fbbc7630889bee758eb81d',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'LINK',
      address: '0x350a791bfc2c21f9ed5d10980dad2e2638ffa7f6',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'SNX',
      address: '0x8700daec35af8ff88c16bdf0418774cb3d7599b4',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'WLD',
      address: '0xdc6ff44d5d932cbd77b52e5612ba0529dc6226f1',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'UNI',
      address: '0x6fd9d7ad17242c41f7131d257212c54a0e816691',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'AAVE',
      address: '0x76fb31fb4af56892a25e32cfc43de717950c9278',
      decimals: 18,
      kind: 'other',
    },
  ],
  deployments: [
    {
      protocol: 'uniswap_v3',
      positionManager: '0xc36442b4a4522e871399cd717abdd847ab11fe88',
      startBlock: 0,
      factory: '0x1f98431c8ad98523631ae4a59f267346ea31f984',
      feeTiers: UNISWAP_FEE_TIERS,
    },
    {
      protocol: 'uniswap_v4',
      positionManager: '0x3c3ea4b57a46241e54610e5f022e5c45859a1017',
      startBlock: 130947675,
      poolManager: '0x9a13f98cb987694c9f086b1f5eb990eea8264ec3',
      stateView: '0xc18a3169788f4f75a170290584eca6395c75ecdb',
    },
    {
      protocol: 'aero',
      positionManager: '0x4857db576ee0e45f10525ec59527bfd10beec60b',
      startBlock: 158287133,
      factory: '0xfeab42d90055db3a0616249f76b6002d72266778',
      rewardToken: '0xbdeaea5205d16f34cb40038052d91235d87b4c54',
      tickSpacings: [1, 10, 50, 100, 150, 200, 250],
    },
  ],
};
