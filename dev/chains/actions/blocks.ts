import { SECOND_MS } from '@rangebell/core';
import type { RpcLog } from 'viem';
import {
  BLOCK_GAS_LIMIT,
  type LocalClient,
  type Transaction,
} from '../node/client';

const BULK_GAS_LIMIT = 10_000_000_000n;

export async function mineBlocks(client: LocalClient, blockCount: number) {
  await client.mine({ blocks: blockCount });
}

/** Moves the chain's clock forward and mines a block at the new time. */
export async function advanceTime(client: LocalClient, durationMs: number) {
  await client.increaseTime({ seconds: Math.round(durationMs / SECOND_MS) });
  await mineBlocks(client, 1);
}

/** Mines a block at `time`, in epoch milliseconds. The chain's clock runs on from there. */
export async function setTime(client: LocalClient, time: number) {
  const timestamp = BigInt(Math.floor(time / SECOND_MS));
  await client.setNextBlockTimestamp({ timestamp });
  await mineBlocks(client, 1);
}

/** Returns a function that restores the current state, any number of times. */
export async function takeSnapshot(client: LocalClient) {
  let id = await client.snapshot();
  return async function restoreSnapshot() {
    await client.revert({ id });
    id = await client.snapshot();
  };
}

/** Mines a transaction that exceeds the block gas limit, then a block with the usual limit. */
export async function mineBulkTransaction(
  client: LocalClient,
  transaction: Transaction,
): Promise<RpcLog[]> {
  await client.setBlockGasLimit({ gasLimit: BULK_GAS_LIMIT });
  try {
    return await client.mineTransaction({
      ...transaction,
      gas: BULK_GAS_LIMIT,
    });
  } finally {
    await client.setBlockGasLimit({ gasLimit: BLOCK_GAS_LIMIT });
    await mineBlocks(client, 1);
  }
}
