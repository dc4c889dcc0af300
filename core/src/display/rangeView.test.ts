import fc from 'fast-check';
import { buildPosition } from '../../../test/fixtures';
import type { Position } from '../documents';
import { getPositionStatus } from '../range';
import { formatPoolPrice } from './prices';
import { describeEdgeDistance, getRangeView } from './rangeView';

const ETHEREUM_USDC_WETH: Partial<Position> = {
  network: 'ethereum',
  token0Address: '0xa0b86991c6218b36c1d19d4a2e9eb0ce3606eb48',
  token0Symbol: 'USDC',
  token0Decimals: 6,
  token1Address: '0xc02aaa39b223fe8d0a0e5c4f27ead9083c756cc2',
  token1Symbol: 'WETH',
  token1Decimals: 18,
  tickLower: 193380,
  tickUpper: 198060,
};

/** A position whose tokens have equal decimals and are quoted in token1. */
function buildRange(tickLower: number, tickUpper: number, currentTick: number) {
  return buildPosition({
    token0Decimals: 6,
    tickLower,
    tickUpper,
    currentTick,
  });
}

function parsePrice(text: string): number {
  return Number(text.replaceAll(',', ''));
}

test('a pool whose token0 is the stablecoin is quoted in it', () => {
  const position = buildPosition({
    ...ETHEREUM_USDC_WETH,
    currentTick: 196260,
  });
  expect(getRangeView(position, { precision: 'long' })).toMatchObject({
    price: '2,998.90',
    unit: 'USDC per WETH',
  });
});

test('flipping shows the reciprocal price', () => {
  const position = buildPosition({
    ...ETHEREUM_USDC_WETH,
    currentTick: 196260,
  });
  expect(formatPoolPrice(position, true)).toBe('0.00033346');
});

test('reaching tickUpper of an inverted pair is below the minimum', () => {
  const position = buildPosition({
    ...ETHEREUM_USDC_WETH,
    currentTick: 198060,
  });
  expect(getRangeView(position, { precision: 'long' })).toMatchObject({
    min: '2,504.92',
    max: '3,999.75',
    side: 'below',
    rangeFraction: 0,
  });
});

test('short precision drops the decimals of large prices', () => {
  expect(getRangeView(buildPosition())).toMatchObject({
    min: '2,505',
    price: '2,741',
    max: '2,999',
  });
});

test('a price one tick outside a stable range differs from its bound', () => {
  expect(getRangeView(buildRange(-10, 10, -11))).toMatchObject({
    price: '0.9989',
    min: '0.9990',
    max: '1.0010',
  });
});

test('tiny prices stay non-zero and distinct', () => {
  expect(getRangeView(buildRange(-230400, -230200, -230270))).toMatchObject({
    min: '9.871e-11',
    price: '1.000e-10',
    max: '1.007e-10',
  });
});

test.each([false, true])(
  'full range is detected when isFlipped is %p',
  isFlipped => {
    expect(
      getRangeView(buildRange(-887220, 887220, 0), { isFlipped }),
    ).toMatchObject({
      isFullRange: true,
      min: '0',
      max: '∞',
      rangeFraction: 0.5,
    });
  },
);

test('a range with one extreme bound is not full range', () => {
  expect(getRangeView(buildRange(0, 887220, 100))).toMatchObject({
    isFullRange: false,
    min: '1.0000',
    max: '∞',
  });
});

test('the price of a drained pool stays short', () => {
  expect(getRangeView(buildRange(-60, 60, 887271)).price).toBe('3.402e38');
});

test('unknown decimals hide the prices but not the side', () => {
  const position = buildPosition({ token0Decimals: null, currentTick: 0 });
  expect(getRangeView(position)).toMatchObject({
    price: '—',
    min: '—',
    max: '—',
    side: 'above',
  });
});

test.each([
  [-1500, '4.9% below'],
  [-1001, '0.01% below'],
  [-1000, 'At min'],
  [-900, '1.0% to min'],
  [920, '0.8% to max'],
  [1000, 'Just above'],
  [1370, '3.8% above'],
])('tick %i of range [-1000, 1000) is %p', (currentTick, expected) => {
  const view = getRangeView(buildRange(-1000, 1000, currentTick));
  expect(describeEdgeDistance(view)).toBe(expected);
});

describe('for any narrow range and nearby price', () => {
  const parameters = { seed: 1, numRuns: 2000 };
  const positionArbitrary = fc
    .tuple(
      fc.integer({ min: -300_000, max: 300_000 }),
      fc.integer({ min: 1, max: 20 }),
      fc.integer({ min: -5, max: 25 }),
    )
    .map(([tickLower, width, offset]) =>
      buildRange(tickLower, tickLower + width, tickLower + offset),
    );

  test('the displayed prices compare as their ticks do', () => {
    fc.assert(
      fc.property(positionArbitrary, position => {
        const { price, min, max } = getRangeView(position);
        expect(Math.sign(parsePrice(price) - parsePrice(min))).toBe(
          Math.sign(position.currentTick - position.tickLower),
        );
        expect(Math.sign(parsePrice(price) - parsePrice(max))).toBe(
          Math.sign(position.currentTick - position.tickUpper),
        );
      }),
      parameters,
    );
  });

  test('the side agrees with the status', () => {
    fc.assert(
      fc.property(positionArbitrary, fc.boolean(), (position, isFlipped) => {
        const status = getPositionStatus(
          { ...position, liquidity: 1n },
          position.currentTick,
        );
        const { side } = getRangeView(position, { isFlipped });
        expect(side === 'inside').toBe(status === 'in_range');
      }),
      parameters,
    );
  });

  test('flipping swaps above and below', () => {
    const oppositeSides = { above: 'below', inside: 'inside', below: 'above' };
    fc.assert(
      fc.property(positionArbitrary, position => {
        expect(getRangeView(position, { isFlipped: true }).side).toBe(
          oppositeSides[getRangeView(position).side],
        );
      }),
      parameters,
    );
  });
});
