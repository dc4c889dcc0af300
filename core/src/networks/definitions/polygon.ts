import { UNISWAP_FEE_TIERS } from '../feeTiers';
import type { Network } from '../types';

export const polygon: Network = {
  name: 'Polygon',
  chainId: 137,
  explorerUrl: 'https://polygonscan.com',
  blockTimeSeconds: 1.75,
  nativeSymbol: 'POL',
  wrappedNativeAddress: '0x0d500b1d8e8ef31e21c99d1db9a6444d3adf1270',
  tokens: [
    {
      symbol: 'WPOL',
      address: '0x0d500b1d8e8ef31e21c99d1db9a6444d3adf1270',
      decimals: 18,
      kind: 'native',
    },
    {
      symbol: 'USDC',
      address: '0x3c499c542cef5e3811e1192ce70d8cc03d5c3359',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'USDC.e',
      address: '0x2791bca1f2de4661ed88a30c99a7a9449aa84174',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'USDT',
      address: '0xc2132d05d31c914a87c6611c10748aeb04b58e8f',
      decimals: 6,
      kind: 'stablecoin',
    },
    {
      symbol: 'DAI',
      address: '0x8f3cf7ad23cd3cadbd9735aff958023239c6a063',
      decimals: 18,
      kind: 'stablecoin',
    },
    {
      symbol: 'WETH',
      address: '0x7ceb23fd6bc0add59e62ac25578270cff1b9f619',
      decimals: 18,
      kind: 'ether',
    },
    {
      symbol: 'WBTC',
      address: '0x1bfd67037b42cf73acf2047067bd4f2c47d9bfd6',
      decimals: 8,
      kind: 'bitcoin',
    },
    {
      symbol: 'wstETH',
      address: '0x03b54a6e9a984069379fae1a4fc4dbae93b3bccd',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'LINK',
      address: '0x53e0bca35ec356bd5dddfebbd1fc0fd03fabad39',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'AAVE',
      address: '0xd6df932a45c0f255f85145f286ea0b292b21c90b',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'UNI',
      address: '0xb33eaad8d922b1083446dc23f610c2567fb5180f',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'CRV',
      address: '0x172370d5cd63279efa6d502dab29171933a610af',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'BAL',
      address: '0x9a71012b13ca4d3d0cdc72a177df3ef03b0e76a3',
      decimals: 18,
      kind: 'other',
    },
    {
      symbol: 'MaticX',
      address: '0xfa68fb4628dff1028cfec22b4162fccd0d45efb6',
      decimals: 18,
      kind: 'other',
    },
  ],
  deployments: [
    {
      protocol: 'uniswap_v3',
      positionManager: '0xc36442b4a4522e871399cd717abdd847ab11fe88',
      startBlock: 22757547,
      factory: '0x1f98431c8ad98523631ae4a59f267346ea31f984',
      feeTiers: UNISWAP_FEE_TIERS,
    },
    {
      protocol: 'uniswap_v4',
      positionManager: '0x1ec2ebf4f37e7363fdfe3551602425af0b3ceef9',
      startBlock: 66980384,
      poolManager: '0x67366782805870060151383f4bbff9dab53e5cd6',
      stateView: '0x5ea1bd7974c8a611cbab0bdcafcb1d9cc9b3ba5a',
    },
  ],
};
