import {
  isSingletonPoolId,
  NETWORKS,
  type BlockRange,
  type Hex,
  type NetworkId,
  type PoolSnapshot,
  type SwapTotals,
} from '@rangebell/core';
import { chunk, keyBy, partition } from 'es-toolkit';
import { readLogPages, type LogQuery } from '../rpc/readLogPages';
import type { RpcClient } from '../rpc/RpcClient';
import type { Log } from '../rpc/schemas';
import { addSwapToTotals } from './addSwapToTotals';
import { listSingletonDeployments } from './poolDeployments';
import {
  decodeSwap,
  getSwapPoolAddress,
  POOL_SWAP_TOPICS,
  SINGLETON_SWAP_TOPICS,
} from './swapLogs';

/** geth's limit on the addresses or topics at one position of a filter. */
const MAX_FILTER_LENGTH = 1000;

/** A page's size sets the peak memory. It spans an hour for 20 pools, and 90 seconds for 800. */
const POOL_SECONDS_PER_PAGE = 72_000;

type LogFilter = Pick<LogQuery, 'address' | 'topics'>;

function buildLogFilters(
  network: NetworkId,
  pools: PoolSnapshot[],
): LogFilter[] {
  const [poolIds, poolContracts] = partition(
    pools.map(pool => pool.poolAddress),
    isSingletonPoolId,
  );
  const poolManagers = listSingletonDeployments(network).map(
    deployment => deployment.poolManager,
  );
  return [
    ...chunk(poolContracts, MAX_FILTER_LENGTH).map(address => ({
      address,
      topics: [POOL_SWAP_TOPICS],
    })),
    ...chunk(poolIds, MAX_FILTER_LENGTH).map(ids => ({
      address: poolManagers,
      topics: [SINGLETON_SWAP_TOPICS, ids],
    })),
  ];
}

/** Holds one page of logs at a time, so memory does not grow with the number of swaps. */
export async function readSwapTotals(
  client: RpcClient,
  pools: PoolSnapshot[],
  { fromBlock, toBlock }: BlockRange,
  signal?: AbortSignal,
): Promise<Map<Hex, SwapTotals>> {
  const poolsByAddress = keyBy(pools, pool => pool.poolAddress);
  const { blockTimeSeconds } = NETWORKS[client.network];
  const maxPageBlockCount = Math.ceil(
    POOL_SECONDS_PER_PAGE / pools.length / blockTimeSeconds,
  );

  const totalsByPool = new Map<Hex, SwapTotals>();
  function addLog(log: Log) {
    const pool = poolsByAddress[getSwapPoolAddress(log)];
    if (pool) {
      const totals = totalsByPool.get(pool.poolAddress);
      totalsByPool.set(
        pool.poolAddress,
        addSwapToTotals(totals, pool, decodeSwap(log)),
      );
    }
  }

  for (const filter of buildLogFilters(client.network, pools)) {
    const pages = readLogPages(client, {
      ...filter,
      fromBlock,
      toBlock,
      order: 'oldestFirst',
      maxPageBlockCount,
      signal,
    });
    for await (const { logs } of pages) {
      logs.forEach(addLog);
    }
  }
  return totalsByPool;
}
