import {
  NATIVE_TOKEN_ADDRESS,
  NETWORKS,
  type Address,
  type PoolRef,
  type SingletonDeployment,
} from '@rangebell/core';
import { compact } from 'es-toolkit';
import { zeroAddress } from 'viem';
import type { Snapshot } from '../batch/Snapshot';
import { isAerodrome } from '../protocols/deployments';
import { SINGLETON } from '../protocols/singletonViews';
import { V3_FORKS } from '../protocols/v3Views';
import { computePoolId } from './computePoolId';
import {
  listFactoryDeployments,
  listSingletonDeployments,
  type FactoryDeployment,
} from './poolDeployments';

/** A singleton allows any fee, spacing and hook. Swap logs reveal the pools that these guesses miss. */
const COMMON_SINGLETON_TIERS = [
  { feePips: 100, tickSpacing: 1 },
  { feePips: 500, tickSpacing: 10 },
  { feePips: 2500, tickSpacing: 50 },
  { feePips: 3000, tickSpacing: 60 },
  { feePips: 10_000, tickSpacing: 200 },
];

function listSortedPairs(addresses: Address[]): [Address, Address][] {
  return addresses.flatMap(token0 =>
    addresses
      .filter(token1 => token0 < token1)
      .map((token1): [Address, Address] => [token0, token1]),
  );
}

function findFactoryPools(
  snapshot: Snapshot,
  deployment: FactoryDeployment,
  addresses: Address[],
): Promise<PoolRef | null>[] {
  const { protocol, factory, positionManager: managerAddress } = deployment;
  const tiers = isAerodrome(deployment)
    ? deployment.tickSpacings
    : deployment.feeTiers.map(tier => tier.feePips);
  const { getPool } = V3_FORKS[protocol];
  return listSortedPairs(addresses).flatMap(pair =>
    tiers.map(async tier => {
      const pool = await snapshot.read(getPool, factory, ...pair, tier);
      return pool && pool.poolAddress !== zeroAddress
        ? { managerAddress, poolAddress: pool.poolAddress }
        : null;
    }),
  );
}

function findSingletonPools(
  snapshot: Snapshot,
  deployment: SingletonDeployment,
  addresses: Address[],
): Promise<PoolRef | null>[] {
  const { stateView, positionManager: managerAddress } = deployment;
  return listSortedPairs([NATIVE_TOKEN_ADDRESS, ...addresses]).flatMap(pair =>
    COMMON_SINGLETON_TIERS.map(async tier => {
      const poolAddress = computePoolId(deployment, pair, tier);
      const pool = await snapshot.read(
        SINGLETON.getLiquidity,
        stateView,
        poolAddress,
      );
      return pool?.activeLiquidity ? { managerAddress, poolAddress } : null;
    }),
  );
}

export async function findListedPairPools(
  snapshot: Snapshot,
): Promise<PoolRef[]> {
  const { network } = snapshot;
  const addresses = NETWORKS[network].tokens.map(token => token.address);
  const pools = await Promise.all([
    ...listFactoryDeployments(network).flatMap(deployment =>
      findFactoryPools(snapshot, deployment, addresses),
    ),
    ...listSingletonDeployments(network).flatMap(deployment =>
      findSingletonPools(snapshot, deployment, addresses),
    ),
  ]);
  return compact(pools);
}
