import { sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { getAmountsForLiquidity, getSqrtPriceAtTick } from '../range';
import { sumLiquidityAmounts } from './sumLiquidityAmounts';

const TICK_WINDOW = { tickLower: -100, tickUpper: 100 };
const LIQUIDITY = 10n ** 15n;

const tickArbitrary = fc.integer({ min: -20, max: 20 });
const positionArbitrary = fc
  .tuple(tickArbitrary, fc.integer({ min: 1, max: 20 }))
  .map(([tickLower, width]) => ({
    tickLower,
    tickUpper: tickLower + width,
    liquidity: LIQUIDITY,
  }));

describe('sumLiquidityAmounts', () => {
  it('equals the sum of the positions, apart from rounding', () => {
    fc.assert(
      fc.property(
        fc.array(positionArbitrary),
        tickArbitrary,
        (positions, currentTick) => {
          const sqrtPriceX96 = getSqrtPriceAtTick(currentTick);
          const activeCount = positions.filter(
            ({ tickLower, tickUpper }) =>
              tickLower <= currentTick && currentTick < tickUpper,
          ).length;
          const pool = {
            currentTick,
            sqrtPriceX96,
            activeLiquidity: BigInt(activeCount) * LIQUIDITY,
          };
          const changes = positions.flatMap(position => [
            { tick: position.tickLower, liquidityNet: LIQUIDITY },
            { tick: position.tickUpper, liquidityNet: -LIQUIDITY },
          ]);

          const totals = sumLiquidityAmounts(
            pool,
            TICK_WINDOW,
            sortBy(changes, ['tick']),
          );

          for (const side of ['amount0', 'amount1'] as const) {
            const expected = sumBy(positions, position =>
              Number(getAmountsForLiquidity(position, sqrtPriceX96)[side]),
            );
            expect(
              Math.abs(Number(totals[side]) - expected),
            ).toBeLessThanOrEqual(changes.length);
          }
        },
      ),
      { seed: 1 },
    );
  });

  it('counts a position that spans the whole window', () => {
    const sqrtPriceX96 = getSqrtPriceAtTick(0);
    const pool = { currentTick: 0, sqrtPriceX96, activeLiquidity: LIQUIDITY };
    expect(sumLiquidityAmounts(pool, TICK_WINDOW, [])).toEqual(
      getAmountsForLiquidity(
        { ...TICK_WINDOW, liquidity: LIQUIDITY },
        sqrtPriceX96,
      ),
    );
  });
});
