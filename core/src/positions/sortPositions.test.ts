import fc from 'fast-check';
import { buildPosition, NOW, WETH_USDC_TICKS } from '../../../test/fixtures';
import { sortPositions } from './sortPositions';

const { tickLower, tickUpper } = WETH_USDC_TICKS;

test('urgency lists out of range, then in range, then closed', () => {
  const closed = buildPosition({ status: 'closed' });
  const inRange = buildPosition({ status: 'in_range' });
  const outOfRange = buildPosition({ status: 'out_of_range' });
  expect(sortPositions([closed, inRange, outOfRange], 'urgency')).toEqual([
    outOfRange,
    inRange,
    closed,
  ]);
});

test('urgency lists the latest exit first', () => {
  const earlier = buildPosition({
    status: 'out_of_range',
    statusChangedAt: NOW - 1,
  });
  const later = buildPosition({ status: 'out_of_range', positionKey: '2' });
  expect(sortPositions([earlier, later], 'urgency')).toEqual([later, earlier]);
});

test('urgency lists the position nearest to either edge first', () => {
  const centered = buildPosition();
  const nearLower = buildPosition({ currentTick: tickLower + 50 });
  const nearUpper = buildPosition({ currentTick: tickUpper - 5 });
  expect(sortPositions([centered, nearLower, nearUpper], 'urgency')).toEqual([
    nearUpper,
    nearLower,
    centered,
  ]);
});

test.each([
  ['value', 'valueUsd'],
  ['fees', 'feesUsd'],
] as const)(
  'sorting by %s lists the largest first and unpriced last',
  (sort, field) => {
    const positions = [null, 0, 2000, 1000].map(amount =>
      buildPosition({ [field]: amount }),
    );
    const amounts = sortPositions(positions, sort).map(
      position => position[field],
    );
    expect(amounts).toEqual([2000, 1000, 0, null]);
  },
);

test('ties have the same order for any input order', () => {
  const positions = ['1', '2', '3', '4', '5'].map(positionKey =>
    buildPosition({ positionKey }),
  );
  fc.assert(
    fc.property(
      fc.shuffledSubarray(positions, { minLength: positions.length }),
      shuffled => {
        expect(sortPositions(shuffled, 'value')).toEqual(positions);
      },
    ),
    { seed: 1 },
  );
});
