import { range } from 'es-toolkit';
import { getSqrtPriceAtTick, MAX_TICK, MIN_TICK } from './tickMath';

test.each([
  [MIN_TICK, 4295128739n],
  [0, 2n ** 96n],
  [MAX_TICK, 1461446703485210103287273052203988822378723970342n],
])("tick %i gives the contracts' constant", (tick, expectedSqrtPriceX96) => {
  expect(getSqrtPriceAtTick(tick)).toBe(expectedSqrtPriceX96);
});

test.each(range(20))(
  'the factor of bit %i agrees with floating point',
  bitIndex => {
    const tick = 2 ** bitIndex;
    const expectedSqrtPriceX96 = 1.0001 ** (tick / 2) * 2 ** 96;

    expect(Number(getSqrtPriceAtTick(tick)) / expectedSqrtPriceX96).toBeCloseTo(
      1,
      9,
    );
  },
);

test.each([MIN_TICK - 1, MAX_TICK + 1, 0.5])('rejects tick %d', tick => {
  expect(() => getSqrtPriceAtTick(tick)).toThrow(RangeError);
});
