import {
  DAY_MS,
  type PositionReading,
  type WalletReading,
} from '@rangebell/core';
import { buildWatchEntry } from '../../../../../test/backend/support/builders';
import {
  BASE_USDC,
  buildPositionReading,
  NOW,
  WETH_USDC_TICKS,
} from '../../../../../test/fixtures';
import type { WatchEntry } from '../../../db/networkWatch';
import { diffPositions } from './diffPositions';

const { tickUpper } = WETH_USDC_TICKS;
const ENTRY = buildWatchEntry();

function listDiffKinds(
  entries: WatchEntry[],
  reading: Partial<WalletReading>,
  { rewriteFigures = false } = {},
) {
  const wallet: WalletReading = {
    block: { number: 100, time: NOW },
    positions: [],
    burned: [],
    transferred: [],
    unreadable: [],
    unlistedCount: 0,
    ...reading,
  };
  return diffPositions(entries, wallet, {
    network: 'base',
    nearEdgePercent: null,
    rewriteFigures,
    now: NOW,
  }).map(diff => diff.kind);
}

test.each<[string, Partial<PositionReading>]>([
  ['status', { currentTick: tickUpper }],
  ['liquidity', { liquidity: 1n }],
  ['staking', { stakingAddress: BASE_USDC }],
])('a change of %s is a diff', (_name, change) => {
  const positions = [buildPositionReading(change)];

  expect(listDiffKinds([ENTRY], { positions })).toEqual(['read']);
});

test('a new price and new fees inside the range are a diff only when figures are rewritten', () => {
  const positions = [
    buildPositionReading({ currentTick: tickUpper - 1, feesUncollected0: 9n }),
  ];

  expect(listDiffKinds([ENTRY], { positions })).toEqual([]);
  expect(
    listDiffKinds([ENTRY], { positions }, { rewriteFigures: true }),
  ).toEqual(['read']);
});

test('a position that the reading does not mention is left alone', () => {
  expect(listDiffKinds([ENTRY], {})).toEqual([]);
});

test('a transfer that another sync has already stored is no diff', () => {
  expect(listDiffKinds([], { transferred: [ENTRY] })).toEqual([]);
});

test('a burn that another sync has already stored is no diff', () => {
  const burned = buildWatchEntry({ burnedAt: NOW - DAY_MS });

  expect(listDiffKinds([burned], { burned: [burned] })).toEqual([]);
});

test('a position that stays unreadable is a diff only the first time', () => {
  const reading = { unreadable: [ENTRY] };

  expect(listDiffKinds([ENTRY], reading)).toEqual(['unreadable']);
  expect(listDiffKinds([buildWatchEntry({ stale: true })], reading)).toEqual(
    [],
  );
});
