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

/** Mines a block at `time`, in epoch milliseconds. The chain's clock runs on from there. */
export async function setTime(client: LocalClient, time: number) {
  const timestamp = BigInt(Math.floor(time / SECOND_MS));
  await client.setNextBlockTimestamp({ timestamp });
  await mineBlocks(client, 1);
}

/** Mines a block durationMs after the head block. */
export async function advanceTime(client: LocalClient, durationMs: number) {
  const { timestamp } = await client.getBlock();
  await setTime(client, Number(timestamp) * SECOND_MS + durationMs);
}

/** From now on, only setTime and advanceTime change the block timestamp. */
export async function freezeClock(client: LocalClient) {
  await client.setBlockTimestampInterval({ interval: 0 });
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
