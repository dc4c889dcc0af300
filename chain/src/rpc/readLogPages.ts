import type { Address, BlockRange, Hex } from '@rangebell/core';
import { numberToHex } from 'viem';
import { z } from 'zod';
import type { RpcClient } from './RpcClient';
import { hasErrorKind, isSplittableError } from './RpcError';
import { logSchema, type Log } from './schemas';

/** Providers' limits are round numbers, so stepping down these finds a limit exactly. */
const PAGE_BLOCK_COUNTS = [
  1_000_000, 100_000, 50_000, 10_000, 5000, 2000, 1000, 500, 100, 50, 10, 5, 1,
];

const logsSchema = z.array(logSchema);

export type LogQuery = BlockRange & {
  address?: Address | Address[];
  /** A list at one index matches any of its topics; null matches all. */
  topics: (Hex | Hex[] | null)[];
  order: 'oldestFirst' | 'newestFirst';
  /** Bounds the memory of one page on a provider that has no limit. */
  maxPageBlockCount?: number;
  /** Pages to request at once after the provider has accepted their size. Defaults to 1. */
  concurrency?: number;
  signal?: AbortSignal;
};

export type LogPage = BlockRange & { logs: Log[] };

/** Returns up to pageCount ranges, skipping the first blockOffset blocks in the query's order. */
function planPages(
  { fromBlock, toBlock, order }: LogQuery,
  blockOffset: number,
  pageBlockCount: number,
  pageCount: number,
): BlockRange[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const firstOffset = blockOffset + pageIndex * pageBlockCount;
    const lastOffset = Math.min(
      firstOffset + pageBlockCount - 1,
      toBlock - fromBlock,
    );
    return order === 'oldestFirst'
      ? { fromBlock: fromBlock + firstOffset, toBlock: fromBlock + lastOffset }
      : { fromBlock: toBlock - lastOffset, toBlock: toBlock - firstOffset };
  }).filter(range => countBlocks(range) > 0);
}

function countBlocks({ fromBlock, toBlock }: BlockRange): number {
  return toBlock - fromBlock + 1;
}

async function readLogPage(
  client: RpcClient,
  { address, topics, signal }: LogQuery,
  range: BlockRange,
): Promise<LogPage> {
  const fromBlock = numberToHex(range.fromBlock);
  const toBlock = numberToHex(range.toBlock);
  const logs = await client.request({
    method: 'eth_getLogs',
    params: [{ address, topics, fromBlock, toBlock }],
    resultSchema: logsSchema,
    signal,
  });
  return { ...range, logs };
}

/** Yields adjacent pages that cover the query's range, shrinking them until the provider accepts them. */
export async function* readLogPages(
  client: RpcClient,
  query: LogQuery,
): AsyncGenerator<LogPage> {
  const blockCount = countBlocks(query);
  let pageBlockCount = query.maxPageBlockCount ?? blockCount;
  let pageCount = 1;
  let blockOffset = 0;
  while (blockOffset < blockCount) {
    const ranges = planPages(query, blockOffset, pageBlockCount, pageCount);
    try {
      yield* await Promise.all(
        ranges.map(range => readLogPage(client, query, range)),
      );
      blockOffset += pageBlockCount * pageCount;
      pageCount = query.concurrency ?? 1;
    } catch (error) {
      const refusedCount = Math.min(pageBlockCount, blockCount - blockOffset);
      const smallerCount = PAGE_BLOCK_COUNTS.find(
        count => count < refusedCount,
      );
      const isTooLarge =
        isSplittableError(error) || hasErrorKind(error, 'timeout');
      if (!isTooLarge || smallerCount === undefined) {
        throw error;
      }
      pageBlockCount = smallerCount;
      pageCount = 1;
    }
  }
}
