import {
  MAX_TICK,
  MIN_TICK,
  sumLiquidityAmounts,
  type PoolReading,
  type TickRange,
  type TokenAmounts,
} from '@rangebell/core';
import { isNotNil, range } from 'es-toolkit';
import type { TickReader } from './createTickReader';
import { limitTickWindow } from './limitTickWindow';

const BITS_PER_WORD = 256;

function listSetBits(bitmap: bigint): number[] {
  return bitmap === 0n
    ? []
    : range(BITS_PER_WORD).filter(bit => (bitmap >> BigInt(bit)) & 1n);
}

function selectTicksInside(
  ticks: number[],
  { tickLower, tickUpper }: TickRange,
): number[] {
  return ticks.filter(tick => tick > tickLower && tick < tickUpper);
}

/** Returns the initialized ticks inside tickWindow in ascending order, or null when a read fails. */
async function readInitializedTicks(
  tickReader: TickReader,
  tickSpacing: number,
  tickWindow: TickRange,
): Promise<number[] | null> {
  const ticksPerWord = tickSpacing * BITS_PER_WORD;
  const wordIndexes = range(
    Math.floor(tickWindow.tickLower / ticksPerWord),
    Math.ceil(tickWindow.tickUpper / ticksPerWord),
  );
  const ticksByWord = await Promise.all(
    wordIndexes.map(async wordIndex => {
      const word = await tickReader.readBitmap(wordIndex);
      return (
        word &&
        listSetBits(word.bitmap).map(
          bit => wordIndex * ticksPerWord + bit * tickSpacing,
        )
      );
    }),
  );
  return ticksByWord.every(isNotNil)
    ? selectTicksInside(ticksByWord.flat(), tickWindow)
    : null;
}

/** Sums the tokens that a pool's liquidity holds within radiusTicks of its price. Returns null when a read fails. */
export async function readReservesAroundPrice(
  tickReader: TickReader,
  pool: PoolReading,
  radiusTicks: number,
): Promise<TokenAmounts | null> {
  const fullWindow = {
    tickLower: Math.max(pool.currentTick - radiusTicks, MIN_TICK),
    tickUpper: Math.min(pool.currentTick + radiusTicks, MAX_TICK),
  };
  const ticks = await readInitializedTicks(
    tickReader,
    pool.tickSpacing,
    fullWindow,
  );
  if (!ticks) {
    return null;
  }
  const tickWindow = limitTickWindow(fullWindow, ticks, pool.currentTick);
  const liquidityChanges = await Promise.all(
    selectTicksInside(ticks, tickWindow).map(async tick => {
      const tickState = await tickReader.readTick(tick);
      return tickState && { tick, liquidityNet: tickState.liquidityNet };
    }),
  );
  return liquidityChanges.every(isNotNil)
    ? sumLiquidityAmounts(pool, tickWindow, liquidityChanges)
    : null;
}
