import {
  MAX_TICK,
  MIN_TICK,
  sumLiquidityAmounts,
  type PoolReading,
  type SingletonDeployment,
  type TickRange,
  type TokenAmounts,
} from '@rangebell/core';
import { isNotNil, range } from 'es-toolkit';
import { defineView, field } from '../batch/defineView';
import type { Snapshot } from '../batch/Snapshot';

const BITS_PER_WORD = 256;

/**
 * Liquidity further from the price than this, a factor of 4.7 million, is left
 * out. That loses 0.05% of a full-range position and saves five sixths of the reads.
 */
const WINDOW_RADIUS_TICKS = 153_600;

function defineTickViews(bitmapFunctionName: string, tickFunctionName: string) {
  return {
    bitmap: defineView(`${bitmapFunctionName}(bytes32,int16)`, {
      bitmap: field.uint256(0),
    }),
    tick: defineView(`${tickFunctionName}(bytes32,int24)`, {
      liquidityNet: field.int128(1),
    }),
  };
}

const TICK_VIEWS = {
  uniswap_v4: defineTickViews('getTickBitmap', 'getTickLiquidity'),
  infinity: defineTickViews('getPoolBitmapInfo', 'getPoolTickInfo'),
};

function listSetBits(bitmap: bigint): number[] {
  return bitmap === 0n
    ? []
    : range(BITS_PER_WORD).filter(bit => (bitmap >> BigInt(bit)) & 1n);
}

/** Returns the initialized ticks inside tickWindow in ascending order, or null when a read fails. */
async function readInitializedTicks(
  snapshot: Snapshot,
  { protocol, stateView }: SingletonDeployment,
  { poolAddress, tickSpacing }: PoolReading,
  { tickLower, tickUpper }: TickRange,
): Promise<number[] | null> {
  const ticksPerWord = tickSpacing * BITS_PER_WORD;
  const wordIndexes = range(
    Math.floor(tickLower / ticksPerWord),
    Math.ceil(tickUpper / ticksPerWord),
  );
  const ticksByWord = await Promise.all(
    wordIndexes.map(async wordIndex => {
      const { value } = await snapshot.call(
        TICK_VIEWS[protocol].bitmap,
        stateView,
        poolAddress,
        wordIndex,
      );
      return (
        value &&
        listSetBits(value.bitmap).map(
          bit => wordIndex * ticksPerWord + bit * tickSpacing,
        )
      );
    }),
  );
  return ticksByWord.every(isNotNil)
    ? ticksByWord.flat().filter(tick => tick > tickLower && tick < tickUpper)
    : null;
}

/** A singleton holds the tokens of all its pools together, so one pool's share is summed from its ticks. */
export async function readSingletonReserves(
  snapshot: Snapshot,
  deployment: SingletonDeployment,
  pool: PoolReading,
): Promise<TokenAmounts | null> {
  const tickWindow = {
    tickLower: Math.max(pool.currentTick - WINDOW_RADIUS_TICKS, MIN_TICK),
    tickUpper: Math.min(pool.currentTick + WINDOW_RADIUS_TICKS, MAX_TICK),
  };
  const ticks = await readInitializedTicks(
    snapshot,
    deployment,
    pool,
    tickWindow,
  );
  if (!ticks) {
    return null;
  }
  const liquidityChanges = await Promise.all(
    ticks.map(async tick => {
      const { value } = await snapshot.call(
        TICK_VIEWS[deployment.protocol].tick,
        deployment.stateView,
        pool.poolAddress,
        tick,
      );
      return value && { tick, liquidityNet: value.liquidityNet };
    }),
  );
  return liquidityChanges.every(isNotNil)
    ? sumLiquidityAmounts(pool, tickWindow, liquidityChanges)
    : null;
}
