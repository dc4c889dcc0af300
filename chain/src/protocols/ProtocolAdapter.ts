import type { Address, Hex, TickRange } from '@rangebell/core';
import type { View } from '../batch/defineView';

/** The facts about a position that never change. */
export type PositionLocation = TickRange & { poolAddress: Hex };

type PositionSummary = PositionLocation & { liquidity: bigint };

/** One fee growth counter per token. */
export type FeeGrowth = { growth0X128: bigint; growth1X128: bigint };

/** Its fee growth is that inside the range when the position was last modified. */
type PositionState = FeeGrowth & {
  liquidity: bigint;
  tokensOwed0: bigint;
  tokensOwed1: bigint;
};

type PoolState = {
  token0: Address;
  token1: Address;
  feePips: number;
  dynamicFee: boolean;
  tickSpacing: number;
  currentTick: number;
  sqrtPriceX96: bigint;
  activeLiquidity: bigint;
};

/** One deployment's contracts at one block. A method returns null when a contract does not answer. */
export interface ProtocolAdapter {
  /** The position manager's view of a token id's liquidity. */
  liquidityView: View<{ liquidity: bigint }>;
  readPositionSummary(tokenId: number): Promise<PositionSummary | null>;
  readPositionState(
    tokenId: number,
    location: PositionLocation,
  ): Promise<PositionState | null>;
  readCurrentTick(poolAddress: Hex): Promise<number | null>;
  readPoolState(poolAddress: Hex): Promise<PoolState | null>;
  readFeeGrowthGlobal(poolAddress: Hex): Promise<FeeGrowth | null>;
  readFeeGrowthOutside(
    poolAddress: Hex,
    tick: number,
  ): Promise<FeeGrowth | null>;
}
