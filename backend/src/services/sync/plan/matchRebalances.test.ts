import { DAY_MS, getPositionId } from '@rangebell/core';
import { buildWatchEntry } from '../../../../../test/backend/support/builders';
import { BASE_USDC, NOW } from '../../../../../test/fixtures';
import type { WatchEntry } from '../../../db/networkWatch';
import { matchRebalances } from './matchRebalances';

const CLOSED = buildWatchEntry({
  positionKey: '1',
  zone: 'closed',
  rebalanceCandidateAt: NOW - DAY_MS,
});
const OPENED = buildWatchEntry({ positionKey: '2', rebalanceCandidateAt: NOW });

test('one close and one open within a day match, whatever else the pool holds', () => {
  const longHeld = buildWatchEntry({ positionKey: '3' });

  expect(
    matchRebalances('base', [CLOSED, OPENED, longHeld], NOW).rebalances,
  ).toEqual([
    {
      closedId: getPositionId('base', CLOSED),
      openedId: getPositionId('base', OPENED),
    },
  ]);
});

test.each<[string, WatchEntry[]]>([
  [
    'more than a day apart',
    [{ ...CLOSED, rebalanceCandidateAt: NOW - DAY_MS - 1 }, OPENED],
  ],
  ['in different pools', [CLOSED, { ...OPENED, poolAddress: BASE_USDC }]],
  [
    'with a second opened candidate',
    [CLOSED, OPENED, { ...OPENED, positionKey: '3' }],
  ],
  [
    'with a second closed candidate',
    [CLOSED, OPENED, { ...CLOSED, positionKey: '3' }],
  ],
])('a close and an open %s do not match', (_name, entries) => {
  expect(matchRebalances('base', entries, NOW).rebalances).toEqual([]);
});

test('a pair matches only once', () => {
  const { entries } = matchRebalances('base', [CLOSED, OPENED], NOW);

  expect(matchRebalances('base', entries, NOW).rebalances).toEqual([]);
});
