import type { Deployment, Hex } from '@rangebell/core';
import { defineView, field } from '../batch/defineView';
import type { Snapshot } from '../batch/Snapshot';
import { isSingleton } from '../protocols/deployments';

function defineTickViews(bitmapSignature: string, tickSignature: string) {
  return {
    bitmap: defineView(bitmapSignature, { bitmap: field.uint256(0) }),
    tick: defineView(
      tickSignature,
      { liquidityNet: field.int128(1) },
      { typicalGas: 15_000 },
    ),
  };
}

const POOL_VIEWS = defineTickViews('tickBitmap(int16)', 'ticks(int24)');
const SINGLETON_VIEWS = {
  uniswap_v4: defineTickViews(
    'getTickBitmap(bytes32,int16)',
    'getTickLiquidity(bytes32,int24)',
  ),
  infinity: defineTickViews(
    'getPoolBitmapInfo(bytes32,int16)',
    'getPoolTickInfo(bytes32,int24)',
  ),
};

/** Each method returns null when its call fails. */
export type TickReader = {
  readBitmap(wordIndex: number): Promise<{ bitmap: bigint } | null>;
  readTick(tick: number): Promise<{ liquidityNet: bigint } | null>;
};

export function createTickReader(
  snapshot: Snapshot,
  deployment: Deployment,
  poolAddress: Hex,
): TickReader {
  if (!isSingleton(deployment)) {
    return {
      readBitmap: wordIndex =>
        snapshot.read(POOL_VIEWS.bitmap, poolAddress, wordIndex),
      readTick: tick => snapshot.read(POOL_VIEWS.tick, poolAddress, tick),
    };
  }
  const { protocol, stateView } = deployment;
  const views = SINGLETON_VIEWS[protocol];
  return {
    readBitmap: wordIndex =>
      snapshot.read(views.bitmap, stateView, poolAddress, wordIndex),
    readTick: tick => snapshot.read(views.tick, stateView, poolAddress, tick),
  };
}
