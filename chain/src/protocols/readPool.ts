import {
  DEX_BY_PROTOCOL,
  type PoolReading,
  type PoolRef,
} from '@rangebell/core';
import type { Snapshot } from '../batch/Snapshot';
import type { TokenReader } from '../tokens/createTokenReader';
import { createAdapter } from './createAdapter';
import { getDeployment } from './deployments';

/** Returns null when the pool does not answer. */
export async function readPool(
  snapshot: Snapshot,
  readToken: TokenReader,
  { managerAddress, poolAddress }: PoolRef,
): Promise<PoolReading | null> {
  const deployment = getDeployment(snapshot.network, managerAddress);
  const state = await createAdapter(snapshot, deployment).readPoolState(
    poolAddress,
  );
  if (!state) {
    return null;
  }
  const [token0, token1] = await Promise.all([
    readToken(snapshot, state.token0),
    readToken(snapshot, state.token1),
  ]);
  const dex = DEX_BY_PROTOCOL[deployment.protocol];
  return { ...state, managerAddress, poolAddress, dex, token0, token1 };
}
