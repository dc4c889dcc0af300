import fc from 'fast-check';
import { NEAR_EDGE_PERCENTS } from '../documents';
import {
  getAssumedPreviousZone,
  getRangeZone,
  getSafeTickBand,
} from './rangeZone';

const position = { tickLower: 0, tickUpper: 1000, liquidity: 1n };

describe('getRangeZone', () => {
  test.each([
    [-1, 'out_of_range'],
    [0, 'near_lower'],
    [99, 'near_lower'],
    [100, 'in_range'],
    [899, 'in_range'],
    [900, 'near_upper'],
    [999, 'near_upper'],
    [1000, 'out_of_range'],
  ])('tick %i of [0, 1000) at 10 percent is %s', (tick, expectedZone) => {
    expect(getRangeZone(position, tick, 10, 'in_range')).toBe(expectedZone);
  });

  test('has no edge zone while the warning is off', () => {
    expect(getRangeZone(position, 0, null, 'near_lower')).toBe('in_range');
  });

  test('leaves an edge only at twice the warning distance', () => {
    expect(getRangeZone(position, 199, 10, 'near_lower')).toBe('near_lower');
    expect(getRangeZone(position, 200, 10, 'near_lower')).toBe('in_range');
  });

  test('keeps the warning disarmed just after a return to range', () => {
    expect(getRangeZone(position, 850, 10, 'out_of_range')).toBe('near_upper');
  });

  test('applies the normal distance to the opposite edge', () => {
    expect(getRangeZone(position, 850, 10, 'near_lower')).toBe('in_range');
  });

  test('is closed without liquidity', () => {
    expect(getRangeZone({ ...position, liquidity: 0n }, 0, 10, null)).toBe(
      'closed',
    );
  });
});

describe('getSafeTickBand', () => {
  test.each(['out_of_range', 'closed'] as const)('is null for %s', zone => {
    expect(getSafeTickBand(position, zone, 10)).toBeNull();
  });

  test('holds exactly the ticks that cause neither an exit nor a warning', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 60 }),
      fc.integer({ min: -2, max: 62 }),
      fc.constantFrom(null, ...NEAR_EDGE_PERCENTS),
      fc.constantFrom('in_range', 'near_lower', 'near_upper'),
      (tickUpper, tick, percent, zone) => {
        const range = { ...position, tickUpper };
        const band = getSafeTickBand(range, zone, percent);
        const nextZone = getRangeZone(range, tick, percent, zone);

        expect(band && band.tickLower <= tick && tick < band.tickUpper).toBe(
          nextZone === zone || nextZone === 'in_range',
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});

test.each([
  [{ isFirstScan: false, hasEarnings: true }, 'in_range'],
  [{ isFirstScan: false, hasEarnings: false }, 'out_of_range'],
  [{ isFirstScan: true, hasEarnings: true }, 'out_of_range'],
])(
  'a new out-of-range position with %j was %s before',
  (facts, expectedZone) => {
    expect(getAssumedPreviousZone('out_of_range', facts)).toBe(expectedZone);
  },
);
