import { BASE_USDC } from '../../../test/fixtures';
import { isUnverifiedToken } from './isUnverifiedToken';

const address = '0x00000000000000000000000000000000000000ab';

test('a listed token is verified', () => {
  expect(
    isUnverifiedToken('base', { address: BASE_USDC, symbol: 'USDC' }),
  ).toBe(false);
});

test.each(['USDC', 'usdc', '$USDC', 'U\u0405D\u0421', 'DAl', 'ETH'])(
  '%s at an unlisted address is unverified',
  symbol => {
    expect(isUnverifiedToken('base', { address, symbol })).toBe(true);
  },
);

test('an unlisted token with a symbol of its own is not marked', () => {
  expect(isUnverifiedToken('base', { address, symbol: 'TOSHI' })).toBe(false);
});
