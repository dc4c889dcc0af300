import { gunzipSync } from 'node:zlib';
import { invariant } from 'es-toolkit';
import { hexToBytes, toHex, type Hex } from 'viem';
import type { LocalClient } from '../node/client';
import { mineBlocks } from './blocks';

type StateDump = {
  block: object;
  best_block_number: number;
  blocks: { header: { number: Hex } }[];
};

/**
 * Advances the head by blockCount in constant time, by loading a renumbered
 * copy of the head block. The skipped blocks do not exist, as on a pruned node.
 */
export async function skipBlocks(client: LocalClient, blockCount: number) {
  const compressedDump = hexToBytes(await client.dumpState());
  const dump: StateDump = JSON.parse(gunzipSync(compressedDump).toString());
  const head = dump.blocks.find(
    ({ header }) => Number(header.number) === dump.best_block_number,
  );
  invariant(head, 'The state dump has no head block');

  const parentNumber = dump.best_block_number + blockCount - 1;
  const number = toHex(parentNumber);
  const state = {
    block: { ...dump.block, number },
    best_block_number: parentNumber,
    blocks: [{ ...head, header: { ...head.header, number }, transactions: [] }],
    accounts: {},
  };
  await client.loadState({ state: toHex(JSON.stringify(state)) });
  await mineBlocks(client, 1);
}
