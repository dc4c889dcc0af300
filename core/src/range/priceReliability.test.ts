import { isPriceReliable } from './priceReliability';

test.each([
  [196_260, 1n, true],
  [196_260, 0n, false],
  [887_271, 0n, false],
  [-887_272, 1n, false],
])(
  'tick %i with active liquidity %s is reliable: %s',
  (currentTick, activeLiquidity, expected) => {
    expect(isPriceReliable({ currentTick, activeLiquidity })).toBe(expected);
  },
);
