import type { Hex, NetworkId } from '../networks';
import type { Block, PoolReading, PoolRef, ReadOptions } from '../ports';
import type { TokenAmounts } from '../range';

/** A price change of about 10%. */
export const NEAR_PRICE_TICKS = 1000;

/** Both bounds are inclusive. */
export type BlockRange = { fromBlock: number; toBlock: number };

/** The part of a swap's fee that providers do not get. */
export type ProtocolFee = {
  /** As a ratio of the fee: the v3 family. */
  feeRatio: number;
  /** In millionths of the input: Uniswap v4 and Infinity. */
  inputPips: number;
};

/** A pool at one block, with the raw token amounts that it holds. */
export type PoolSnapshot = PoolReading & {
  reserve0: bigint;
  reserve1: bigint;
  /** The part of the reserves within NEAR_PRICE_TICKS of the price. Null when that read failed. */
  nearPriceReserves: TokenAmounts | null;
  hasHooks: boolean;
  /** For swaps that pay in token0, and for those that pay in token1. */
  protocolFees: [ProtocolFee, ProtocolFee];
};

/** The swaps of both directions, measured in raw units of one of the pool's tokens. */
export type SwapAmounts = {
  volume: number;
  /** Net of the protocol's share. Fees paid in the other token count at the swap's own price. */
  providerFees: number;
};

export type SwapTotals = {
  token0: SwapAmounts;
  token1: SwapAmounts;
  /** The tick after the last swap. Null when that swap drained the pool. */
  lastTick: number | null;
};

/** Every method rejects when the network is unreachable or has no endpoint. */
export interface PoolReader {
  readHeadBlock(network: NetworkId): Promise<Block>;
  /** Returns the number of the first block at or after time, which must not exceed head.time. */
  findFirstBlockAt(
    network: NetworkId,
    time: number,
    head: Block,
  ): Promise<number>;
  /** Tries every pair of listed tokens against the known tiers of every deployment. */
  findListedPairPools(network: NetworkId): Promise<PoolRef[]>;
  /** Samples the newest Swap logs of range. Each pool is confirmed with its factory or manager. */
  findTradedPools(
    network: NetworkId,
    range: BlockRange,
    options?: ReadOptions,
  ): Promise<PoolRef[]>;
  /** Reads the latest state, and omits a pool whose read failed. */
  readPools(network: NetworkId, pools: PoolRef[]): Promise<PoolSnapshot[]>;
  /** Keyed by poolAddress, with no entry for a pool without swaps. Rejects unless all of range was read. */
  readSwapTotals(
    network: NetworkId,
    pools: PoolSnapshot[],
    range: BlockRange,
    options?: ReadOptions,
  ): Promise<Map<Hex, SwapTotals>>;
}
