import {
  MINUTE_MS,
  type BlockRange,
  type Hex,
  type NetworkId,
  type PoolReader,
  type PoolRef,
  type PoolSnapshot,
  type SwapTotals,
} from '@rangebell/core';
import { groupBy, intersectionBy, sumBy } from 'es-toolkit';
import { NOW } from '../../fixtures';

const BLOCK_TIME_MS = MINUTE_MS;
const RAW_UNITS_PER_USDC = 1e6;

/** A swap in a pool whose token1 is USDC. */
type Swap = {
  pool: PoolSnapshot;
  time: number;
  volumeUsd: number;
  tick?: number;
};

function sumSwaps(pool: PoolSnapshot, swaps: Swap[]): SwapTotals {
  const volume = sumBy(swaps, swap => swap.volumeUsd * RAW_UNITS_PER_USDC);
  return {
    token0: { volume: 0, providerFees: 0 },
    token1: { volume, providerFees: (volume * pool.feePips) / 1e6 },
    lastTick: swaps.at(-1)?.tick ?? pool.currentTick,
  };
}

/** An in-memory chain with one block per minute. It answers alike for every network. */
export class FakePoolReader implements PoolReader {
  headTime = NOW;
  /** The pools that findListedPairPools returns. */
  listedPairPools: PoolSnapshot[] = [];
  /** Readable pools that only a swap or a tracked position reveals. */
  otherPools: PoolSnapshot[] = [];
  /** Oldest first. */
  swaps: Swap[] = [];
  /** Log reads fail once this many have succeeded. */
  remainingLogReads = Infinity;
  readonly countedRanges: BlockRange[] = [];

  async readHeadBlock() {
    const number = Math.floor(this.headTime / BLOCK_TIME_MS);
    return { number, time: number * BLOCK_TIME_MS };
  }

  async findFirstBlockAt(_network: NetworkId, time: number) {
    return Math.ceil(time / BLOCK_TIME_MS);
  }

  async findListedPairPools() {
    return this.listedPairPools;
  }

  async findTradedPools(_network: NetworkId, range: BlockRange) {
    return this.readSwaps(range).map(swap => swap.pool);
  }

  async readPools(_network: NetworkId, pools: PoolRef[]) {
    const readablePools = [...this.listedPairPools, ...this.otherPools];
    return intersectionBy(readablePools, pools, pool => pool.poolAddress);
  }

  async readSwapTotals(
    _network: NetworkId,
    pools: PoolSnapshot[],
    { fromBlock, toBlock }: BlockRange,
  ) {
    const swapsByPool = groupBy(
      this.readSwaps({ fromBlock, toBlock }),
      swap => swap.pool.poolAddress,
    );
    this.countedRanges.push({ fromBlock, toBlock });
    const totalsByPool = new Map<Hex, SwapTotals>();
    for (const pool of pools) {
      const swaps = swapsByPool[pool.poolAddress];
      if (swaps) {
        totalsByPool.set(pool.poolAddress, sumSwaps(pool, swaps));
      }
    }
    return totalsByPool;
  }

  private readSwaps({ fromBlock, toBlock }: BlockRange): Swap[] {
    if (this.remainingLogReads <= 0) {
      throw new Error('eth_getLogs is unavailable');
    }
    this.remainingLogReads -= 1;
    return this.swaps.filter(swap => {
      const blockNumber = Math.floor(swap.time / BLOCK_TIME_MS);
      return blockNumber >= fromBlock && blockNumber <= toBlock;
    });
  }
}
