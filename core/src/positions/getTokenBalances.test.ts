import { BASE_USDC, BASE_WETH, buildPosition } from '../../../test/fixtures';
import { getTokenBalances } from './getTokenBalances';

test('each amount stays with its token when the pair is inverted', () => {
  const position = buildPosition({
    token0Address: BASE_USDC,
    amount0: '0',
    feesUncollected0: '12',
    token1Address: BASE_WETH,
    amount1: '1.5',
    feesUncollected1: '0.01',
  });
  expect(getTokenBalances(position)).toMatchObject([
    { token: { address: BASE_WETH }, amount: '1.5', uncollected: '0.01' },
    { token: { address: BASE_USDC }, amount: '0', uncollected: '12' },
  ]);
});
