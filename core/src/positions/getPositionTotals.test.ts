import { buildPosition } from '../../../test/fixtures';
import { getPositionTotals } from './getPositionTotals';

const unpriced = buildPosition({ valueUsd: null, feesUsd: null });

test('unpriced positions are counted apart from the sums', () => {
  const totals = getPositionTotals([
    buildPosition({ valueUsd: 1000, feesUsd: 10 }),
    buildPosition({ valueUsd: 2000, feesUsd: 5 }),
    unpriced,
  ]);
  expect(totals).toMatchObject({
    valueUsd: 3000,
    uncollectedUsd: 15,
    unpricedCount: 1,
  });
});

test('the totals are unknown when no position is priced', () => {
  expect(getPositionTotals([unpriced])).toMatchObject({
    valueUsd: null,
    uncollectedUsd: null,
  });
});

test('out-of-range positions have their own count and value', () => {
  const totals = getPositionTotals([
    buildPosition({ valueUsd: 1000 }),
    buildPosition({ valueUsd: 2000, status: 'out_of_range' }),
  ]);
  expect(totals).toMatchObject({
    openCount: 2,
    inRangeCount: 1,
    outOfRangeCount: 1,
    outOfRangeValueUsd: 2000,
  });
});

test('a closed position adds only its uncollected amount', () => {
  const totals = getPositionTotals([
    buildPosition({ status: 'closed', valueUsd: 0, feesUsd: 500 }),
  ]);
  expect(totals).toMatchObject({
    openCount: 0,
    valueUsd: 0,
    uncollectedUsd: 500,
  });
});
