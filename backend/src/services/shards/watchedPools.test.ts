import {
  buildWatchEntry,
  buildWatchRecord,
} from '../../../../test/backend/support/builders';
import { BASE_WETH_USDC_POOL, WALLET_ADDRESS } from '../../../../test/fixtures';
import {
  buildWatchedPools,
  findOwnersOutsideBands,
  replaceOwnerBands,
} from './watchedPools';

const OTHER_ADDRESS = '0x00000000000000000000000000000000000000cd';
const ENTRY = buildWatchEntry({ tickLower: -100, tickUpper: 100 });
const RECORD = buildWatchRecord([ENTRY]);

test("a wallet's band is the intersection of its in-range positions", () => {
  const record = buildWatchRecord([
    ENTRY,
    buildWatchEntry({ tickLower: -50, tickUpper: 200 }),
    buildWatchEntry({ tickLower: 500, tickUpper: 600, zone: 'out_of_range' }),
  ]);

  expect(buildWatchedPools([record], 'base')).toMatchObject([
    { bands: [{ owner: WALLET_ADDRESS, tickLower: -50, tickUpper: 100 }] },
  ]);
});

test('the watchers of one address share the narrowest band', () => {
  const warned = buildWatchRecord([ENTRY], {
    userId: 'user-2',
    nearEdgePercent: 10,
  });

  expect(buildWatchedPools([RECORD, warned], 'base')).toMatchObject([
    { bands: [{ tickLower: -80, tickUpper: 80 }] },
  ]);
});

test.each([
  [-101, [WALLET_ADDRESS]],
  [-100, []],
  [99, []],
  [100, [WALLET_ADDRESS]],
])('tick %i is outside band [-100, 100) of %j', (tick, expectedOwners) => {
  const pools = buildWatchedPools([RECORD], 'base');

  expect(
    findOwnersOutsideBands(pools, new Map([[BASE_WETH_USDC_POOL, tick]])),
  ).toEqual(expectedOwners);
});

test("replacing one owner's bands keeps the other owners'", () => {
  const other = buildWatchRecord([ENTRY], { address: OTHER_ADDRESS });
  const pools = buildWatchedPools([RECORD, other], 'base');

  expect(replaceOwnerBands(pools, [WALLET_ADDRESS], [])).toMatchObject([
    { bands: [{ owner: OTHER_ADDRESS }] },
  ]);
});
