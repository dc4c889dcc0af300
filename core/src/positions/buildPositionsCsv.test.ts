import fc from 'fast-check';
import Papa from 'papaparse';
import { buildPosition, buildWallet } from '../../../test/fixtures';
import type { Position } from '../documents';
import { buildPositionsCsv } from './buildPositionsCsv';

function exportRow(overrides: Partial<Position>, label = 'Main') {
  const csv = buildPositionsCsv(
    [buildPosition(overrides)],
    [buildWallet({ label })],
  );
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0];
}

test('a row describes the position in its displayed direction', () => {
  expect(exportRow({})).toMatchObject({
    'Wallet label': 'Main',
    Network: 'Base',
    Exchange: 'Uniswap v3',
    Pair: 'WETH/USDC',
    Status: 'In range',
    'Price unit': 'USDC per WETH',
    'Min price': expect.stringMatching(/^2504\.9\d+$/),
    Updated: '2027-01-05T14:05:00.000Z',
  });
});

test('token amounts keep every digit', () => {
  const amount = '123456789012.345678901234567891';
  expect(
    exportRow({ amount0: amount, feesUncollected1: amount }),
  ).toMatchObject({
    'Amount 0': amount,
    'Uncollected 1': amount,
  });
});

test('unknown figures are empty cells', () => {
  expect(exportRow({ valueUsd: null, priceReliable: false })).toMatchObject({
    'Value USD': '',
    Price: '',
  });
});

test.each(['=SUM(A1)', '+1', '-1', '@name', ' =1', '=1\n2'])(
  'the formula-like value %p is escaped as text',
  text => {
    expect(exportRow({ token0Symbol: text }, text)).toMatchObject({
      'Wallet label': `'${text}`,
      'Token 0': `'${text}`,
    });
  },
);

test('a label with delimiters and quotes survives a round trip', () => {
  const labelArbitrary = fc.string({
    unit: fc.constantFrom('a', '界', ',', ';', '"', ' ', '\n'),
  });
  fc.assert(
    fc.property(labelArbitrary, label => {
      expect(exportRow({}, label)).toMatchObject({ 'Wallet label': label });
    }),
    { seed: 1 },
  );
});
