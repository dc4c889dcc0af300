import { createHash } from 'node:crypto';
import type { Address } from '@rangebell/core';
import { range } from 'es-toolkit';
import { z } from 'zod';

const WALLETS_PER_SHARD = 250;
const POSITIONS_PER_SHARD = 5000;

export const shardSchema = z.object({
  shardIndex: z.int(),
  shardCount: z.int(),
  scheduledAt: z.number(),
});
export type Shard = z.output<typeof shardSchema>;

/** Uniform in [0, 1). It ignores the user, so that all watchers of an address share a shard. */
export function getShardKey(address: Address): number {
  return createHash('sha256').update(address).digest().readUInt32BE() / 2 ** 32;
}

export function getShardCount(load: {
  walletCount: number;
  positionCount: number;
}): number {
  return Math.max(
    1,
    Math.ceil(load.walletCount / WALLETS_PER_SHARD),
    Math.ceil(load.positionCount / POSITIONS_PER_SHARD),
  );
}

export function getShardIndex(shardKey: number, shardCount: number): number {
  return Math.floor(shardKey * shardCount);
}

export function getShardKeyRange({ shardIndex, shardCount }: Shard) {
  return {
    startKey: shardIndex / shardCount,
    endKey: (shardIndex + 1) / shardCount,
  };
}

export function listShards(shardCount: number, scheduledAt: number): Shard[] {
  return range(shardCount).map(shardIndex => ({
    shardIndex,
    shardCount,
    scheduledAt,
  }));
}
