import {
  NEAR_PRICE_TICKS,
  type PoolReading,
  type PoolRef,
  type PoolSnapshot,
  type TokenAmounts,
} from '@rangebell/core';
import { chunk, compact } from 'es-toolkit';
import { defineView, field } from '../batch/defineView';
import type { Snapshot } from '../batch/Snapshot';
import { withSnapshot } from '../batch/withSnapshot';
import { getDeployment, isSingleton } from '../protocols/deployments';
import { readPool } from '../protocols/readPool';
import type { RpcClient } from '../rpc/RpcClient';
import type { TokenReader } from '../tokens/createTokenReader';
import { computePoolId } from './computePoolId';
import { createTickReader } from './createTickReader';
import { readProtocolFees } from './readProtocolFees';
import { readReservesAroundPrice } from './readReservesAroundPrice';

/** A singleton pool can take thousands of calls. This bounds the memory and the age of one snapshot. */
const POOLS_PER_SNAPSHOT = 40;

/**
 * A singleton holds the tokens of all its pools together, so one pool's share is summed from its ticks.
 * This radius, a price factor of 4.7 million, misses 0.05% of a full-range position and saves five sixths of the reads.
 */
const SINGLETON_RADIUS_TICKS = 153_600;

const TOKEN_BALANCE = defineView(
  'balanceOf(address)',
  { balance: field.uint256(0) },
  { typicalGas: 15_000, gasLimit: 300_000 },
);

async function readTokenBalances(
  snapshot: Snapshot,
  { token0, token1, poolAddress }: PoolReading,
): Promise<TokenAmounts | null> {
  const [result0, result1] = await Promise.all([
    snapshot.read(TOKEN_BALANCE, token0.address, poolAddress),
    snapshot.read(TOKEN_BALANCE, token1.address, poolAddress),
  ]);
  return (
    result0 && result1 && { amount0: result0.balance, amount1: result1.balance }
  );
}

async function readPoolSnapshot(
  snapshot: Snapshot,
  readToken: TokenReader,
  poolRef: PoolRef,
): Promise<PoolSnapshot | null> {
  const deployment = getDeployment(snapshot.network, poolRef.managerAddress);
  const [pool, protocolFees] = await Promise.all([
    readPool(snapshot, readToken, poolRef),
    readProtocolFees(snapshot, deployment, poolRef.poolAddress),
  ]);
  if (!pool || !protocolFees) {
    return null;
  }
  const tickReader = createTickReader(snapshot, deployment, pool.poolAddress);
  const [reserves, nearPriceReserves] = await Promise.all([
    isSingleton(deployment)
      ? readReservesAroundPrice(tickReader, pool, SINGLETON_RADIUS_TICKS)
      : readTokenBalances(snapshot, pool),
    readReservesAroundPrice(tickReader, pool, NEAR_PRICE_TICKS),
  ]);
  const hasHooks =
    isSingleton(deployment) &&
    pool.poolAddress !==
      computePoolId(
        deployment,
        [pool.token0.address, pool.token1.address],
        pool,
      );
  return (
    reserves && {
      ...pool,
      nearPriceReserves,
      hasHooks,
      protocolFees,
      reserve0: reserves.amount0,
      reserve1: reserves.amount1,
    }
  );
}

export async function readPoolSnapshots(
  client: RpcClient,
  readToken: TokenReader,
  poolRefs: PoolRef[],
): Promise<PoolSnapshot[]> {
  const pools: PoolSnapshot[] = [];
  for (const batchRefs of chunk(poolRefs, POOLS_PER_SNAPSHOT)) {
    const results = await withSnapshot(client, undefined, snapshot =>
      Promise.all(
        batchRefs.map(poolRef =>
          readPoolSnapshot(snapshot, readToken, poolRef),
        ),
      ),
    );
    pools.push(...compact(results));
  }
  return pools;
}
