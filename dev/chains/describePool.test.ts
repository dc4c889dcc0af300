import { describePool } from './describePool';
import { getListedToken } from './tokens';

test.each([
  ['uniswap_v3', 'WETH', '0xd0b53d9277642d899df5c87a3966a349a798f224'],
  [
    'uniswap_v4',
    'ETH',
    '0x96d4b53a38337a5733179751781178a2613306063c511b78cd02684739288c0a',
  ],
] as const)(
  'the %s %s/USDC pool has its address on Base',
  (protocol, symbol, expected) => {
    const tokens = [
      getListedToken('base', 'USDC'),
      getListedToken('base', symbol),
    ] as const;

    expect(describePool('base', { protocol, tokens }).poolAddress).toBe(
      expected,
    );
  },
);
