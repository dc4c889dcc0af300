import type { Address, Block, PoolReading, PoolRef } from '@rangebell/core';
import { memoize } from 'es-toolkit';
import type { Snapshot } from './batch/Snapshot';
import type { JsonCache } from './cache/JsonCache';
import { createAdapter } from './protocols/createAdapter';
import { getDeployment } from './protocols/deployments';
import type { ProtocolAdapter } from './protocols/ProtocolAdapter';
import { readPool } from './protocols/readPool';
import { createStakingAdapter } from './staking/createStakingAdapter';
import type { StakingAdapter } from './staking/StakingAdapter';
import type { TokenReader } from './tokens/createTokenReader';

/** State and settings that outlive one read. */
type ReaderState = {
  cache: JsonCache;
  readToken: TokenReader;
  sweepTimeoutMs: number;
};

type Adapters = { protocol: ProtocolAdapter; staking: StakingAdapter | null };

/** Everything that one read of one network at one block needs. */
export type ReadContext = ReaderState & {
  snapshot: Snapshot;
  block: Block;
  getAdapters(managerAddress: Address): Adapters;
  readPool(pool: PoolRef): Promise<PoolReading | null>;
};

export function createReadContext(
  state: ReaderState,
  snapshot: Snapshot,
  block: Block,
): ReadContext {
  return {
    ...state,
    snapshot,
    block,
    getAdapters: memoize((managerAddress: Address) => {
      const deployment = getDeployment(snapshot.network, managerAddress);
      return {
        protocol: createAdapter(snapshot, deployment),
        staking: createStakingAdapter(snapshot, deployment),
      };
    }),
    readPool: memoize(
      (pool: PoolRef) => readPool(snapshot, state.readToken, pool),
      {
        getCacheKey: pool => pool.managerAddress + pool.poolAddress,
      },
    ),
  };
}
