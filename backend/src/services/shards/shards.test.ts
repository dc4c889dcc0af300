import { countBy, range } from 'es-toolkit';
import { getShardCount, getShardKey } from './shards';

test.each([
  [0, 0, 1],
  [500, 10_000, 2],
  [5000, 100, 20],
  [4, 100_000, 20],
])(
  '%i wallets with %i positions need %i shards',
  (walletCount, positionCount, expectedCount) => {
    expect(getShardCount({ walletCount, positionCount })).toBe(expectedCount);
  },
);

test('addresses with a common prefix spread evenly', () => {
  const keys = range(4000).map(index =>
    getShardKey(`0x${String(index).padStart(40, '0')}`),
  );
  const countByQuarter = countBy(keys, key => Math.floor(key * 4));

  expect(Object.keys(countByQuarter)).toEqual(['0', '1', '2', '3']);
  expect(Math.max(...Object.values(countByQuarter))).toBeLessThan(1100);
});
