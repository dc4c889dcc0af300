import type { Hex } from '@rangebell/core';
import { toEventSelector } from 'viem';
import { WORD_SIZE } from '../batch/defineView';
import type { Log } from '../rpc/schemas';

/** Emitted by a pool: Uniswap v3 and Aerodrome, then PancakeSwap v3. */
export const POOL_SWAP_TOPICS = [
  'Swap(address,address,int256,int256,uint160,uint128,int24)',
  'Swap(address,address,int256,int256,uint160,uint128,int24,uint128,uint128)',
].map(toEventSelector);

/** Emitted by a pool manager: Uniswap v4, then Infinity. */
export const SINGLETON_SWAP_TOPICS = [
  'Swap(bytes32,address,int128,int128,uint160,uint128,int24,uint24)',
  'Swap(bytes32,address,int128,int128,uint160,uint128,int24,uint24,uint16)',
].map(toEventSelector);

/** All four events share these data words. Only the singletons have fee. */
const WORD_INDEXES = { amount0: 0, amount1: 1, liquidity: 3, tick: 4, fee: 5 };

export type Swap = {
  /** Raw units. Positive when paid into the pool. */
  amount0: number;
  amount1: number;
  activeLiquidity: bigint;
  currentTick: number;
  /** The rate charged, protocol fee included. Null when the event has none. */
  feePips: number | null;
};

function isSingletonSwap({ topics: [eventTopic] }: Log): boolean {
  return SINGLETON_SWAP_TOPICS.some(topic => topic === eventTopic);
}

export function getSwapPoolAddress(log: Log): Hex {
  const [, poolId] = log.topics;
  return isSingletonSwap(log) && poolId ? poolId : log.address;
}

/** Slices fixed words, because a general ABI decoder is too slow for millions of logs a day. */
export function decodeSwap(log: Log): Swap {
  function readWord(name: keyof typeof WORD_INDEXES): bigint {
    const start = '0x'.length + WORD_INDEXES[name] * WORD_SIZE * 2;
    const digits = log.data.slice(start, start + WORD_SIZE * 2);
    return BigInt.asIntN(256, BigInt(`0x${digits}`));
  }

  const isSingleton = isSingletonSwap(log);
  // A singleton reports the trader's balance change instead of the pool's.
  const sign = isSingleton ? -1 : 1;
  return {
    amount0: sign * Number(readWord('amount0')),
    amount1: sign * Number(readWord('amount1')),
    activeLiquidity: readWord('liquidity'),
    currentTick: Number(readWord('tick')),
    feePips: isSingleton ? Number(readWord('fee')) : null,
  };
}
