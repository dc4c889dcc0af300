import { NETWORKS, SECOND_MS, type Block } from '@rangebell/core';
import type { RpcClient } from '../rpc/RpcClient';
import { hasErrorKind } from '../rpc/RpcError';

type BlockSource = Pick<RpcClient, 'network' | 'readBlock'>;

/** Searches by timestamp, because block times change. The network's block time only sizes the first step. */
export async function findFirstBlockAt(
  client: BlockSource,
  time: number,
  head: Block,
): Promise<number> {
  async function isBeforeTime(blockNumber: number): Promise<boolean> {
    try {
      return (
        blockNumber < 0 || (await client.readBlock(blockNumber)).time < time
      );
    } catch (error) {
      // The block precedes the history that the node keeps.
      if (hasErrorKind(error, 'missing_block')) {
        return true;
      }
      throw error;
    }
  }

  const blockTimeMs = NETWORKS[client.network].blockTimeSeconds * SECOND_MS;
  let step = Math.ceil((head.time - time) / blockTimeMs) + 1;
  let upperBound = head.number;
  while (!(await isBeforeTime(upperBound - step))) {
    upperBound -= step;
    step *= 2;
  }

  let lowerBound = upperBound - step;
  while (upperBound - lowerBound > 1) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2);
    if (await isBeforeTime(midpoint)) {
      lowerBound = midpoint;
    } else {
      upperBound = midpoint;
    }
  }
  return upperBound;
}
