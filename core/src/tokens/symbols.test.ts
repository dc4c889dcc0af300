import { isWebAddressSymbol, sanitizeSymbol } from './symbols';

test.each([
  ['direction characters', '\u202eUSD\u2066C', 'USDC'],
  ['zero-width characters', 'US\u200bDC\ufeff', 'USDC'],
  ['control characters', 'MKR\n\0\0', 'MKR'],
  ['repeated spaces', '  My   Coin ', 'My Coin'],
  ['blank fillers', '\u3164\u2800', ''],
])('sanitizing removes %s', (_, rawSymbol, expected) => {
  expect(sanitizeSymbol(rawSymbol)).toBe(expected);
});

test('truncation does not split a surrogate pair', () => {
  expect(sanitizeSymbol('🚀'.repeat(30))).toBe(`${'🚀'.repeat(19)}…`);
});

test('a web address at the end of a long symbol survives truncation', () => {
  const symbol = sanitizeSymbol('Get your free rewards today at claim.example');

  expect(isWebAddressSymbol(symbol)).toBe(true);
});

test.each([
  'claim.example',
  'https://x',
  'CLAIM[.]IO',
  'claim\u3002io',
  'ｃｌａｉｍ．ｉｏ',
])('%s is a web address', symbol => {
  expect(isWebAddressSymbol(symbol)).toBe(true);
});

test.each(['USDC', 'USDC.e', 'BTC.b', 'PEPE2.0', 'Mr. Frog'])(
  '%s is not a web address',
  symbol => {
    expect(isWebAddressSymbol(symbol)).toBe(false);
  },
);
