import { NETWORKS, SECOND_MS, type Block } from '@rangebell/core';
import type { RpcClient } from '../rpc/RpcClient';

type BlockSource = Pick<RpcClient, 'network' | 'readBlock'>;

/** Searches by timestamp, because block times change. The network's block time only sizes the first step. */
export async function findFirstBlockAt(
  client: BlockSource,
  time: number,
  head: Block,
): Promise<number> {
  async function isBeforeTime(blockNumber: number): Promise<boolean> {
    const block = blockNumber < 0 ? null : await client.readBlock(blockNumber);
    // A missing block precedes the history that the node keeps.
    return block === null || block.time < time;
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
