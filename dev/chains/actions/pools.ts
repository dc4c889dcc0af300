import {
  findDeployment,
  getSqrtPriceAtTick,
  type Address,
} from '@rangebell/core';
import { invariant } from 'es-toolkit';
import { describePool, type PoolOptions } from '../describePool';
import type { LocalClient } from '../node/client';
import { getContract } from '../node/contracts';
import { getAdapter } from '../protocols/getAdapter';
import { getTickAtPrice } from '../ticks';
import type { LocalPool } from '../types';
import { mineBulkTransaction } from './blocks';
import { enableStaking } from './staking';

type CreatePoolOptions = PoolOptions & {
  /** Defaults to 0. */
  tick?: number;
  /** Whole tokens[1] per whole tokens[0]. Overrides tick. */
  price?: number;
  /** False leaves the pool without a gauge or farm until enableStaking. */
  staking?: boolean;
};

/** For Aerodrome pools and dynamic-fee singleton pools. */
export async function setSwapFee(
  client: LocalClient,
  pool: LocalPool,
  feePips: number,
) {
  const adapter = getAdapter(client, pool);
  invariant(adapter.setSwapFee, `${pool.protocol} pools have a fixed fee`);
  await adapter.setSwapFee(pool, feePips);
}

/**
 * Sets the share of fees that providers do not get, in the protocol's own unit:
 * a denominator for Uniswap v3, basis points of the fee for PancakeSwap v3,
 * pips of the fee for Aerodrome, and pips of the input for the singletons.
 */
export async function setProtocolFee(
  client: LocalClient,
  pool: LocalPool,
  value: number,
) {
  await getAdapter(client, pool).setProtocolFee(pool, value);
}

export async function createPool(
  client: LocalClient,
  { tick = 0, price, staking = true, ...options }: CreatePoolOptions,
): Promise<LocalPool> {
  const pool = describePool(client.network, options);
  const adapter = getAdapter(client, pool);
  const initialTick = price ? getTickAtPrice(options.tokens, price) : tick;
  await adapter.createPool(pool, getSqrtPriceAtTick(initialTick));
  if (pool.dynamicFee) {
    await setSwapFee(client, pool, pool.feePips);
  }
  if (staking && adapter.staking) {
    await enableStaking(client, pool);
  }
  return pool;
}

export async function getPoolTick(client: LocalClient, pool: LocalPool) {
  const [, tick] = await getAdapter(client, pool).getSlot0(pool);
  return tick;
}

/** Pads a factory's pool list to a realistic length. The first gaugeCount of the pools get a gauge. */
export async function createEmptyAerodromePools(
  client: LocalClient,
  options: { managerAddress: Address; poolCount: number; gaugeCount: number },
) {
  const { managerAddress, poolCount, gaugeCount } = options;
  const deployment = findDeployment(client.network, managerAddress);
  invariant(
    deployment && 'tickSpacings' in deployment,
    `managerAddress ${managerAddress} is not an Aerodrome position manager`,
  );
  const factory = getContract(client, 'AerodromeFactory', deployment.factory);
  await mineBulkTransaction(client, {
    to: factory.address,
    data: factory.encode('createEmptyPools', [poolCount, gaugeCount]),
  });
}
