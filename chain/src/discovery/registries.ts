import {
  NETWORKS,
  type Address,
  type KnownPosition,
  type NetworkId,
} from '@rangebell/core';
import type { Call, CallResult } from '../batch/Batch';
import { findMasterChef, isSingleton } from '../protocols/deployments';
import { NFT } from '../protocols/nftViews';
import { GAUGE } from '../staking/aerodromeViews';

type RegistryRef = Pick<KnownPosition, 'managerAddress' | 'stakingAddress'>;

/** A contract that counts a wallet's positions: the position manager, or the staking contract that holds its NFTs. */
export type Registry = RegistryRef & {
  /** Decides how its token ids are listed. */
  kind: 'enumerable' | 'gauge' | 'singleton';
};

/** Also takes a position, and then returns the address of the registry that counts it. */
export function getRegistryAddress({
  managerAddress,
  stakingAddress,
}: RegistryRef): Address {
  return stakingAddress ?? managerAddress;
}

/** Returns the managers and MasterChefs. Gauges come from the gauge list. */
export function getFixedRegistries(network: NetworkId): Registry[] {
  return NETWORKS[network].deployments.flatMap(deployment => {
    const manager: Registry = {
      managerAddress: deployment.positionManager,
      stakingAddress: null,
      kind: isSingleton(deployment) ? 'singleton' : 'enumerable',
    };
    const masterChef = findMasterChef(deployment);
    return masterChef
      ? [manager, { ...manager, stakingAddress: masterChef }]
      : [manager];
  });
}

export function createCountCall(
  registry: Registry,
  owner: Address,
): Call<{ count: number }> {
  return {
    view: registry.kind === 'gauge' ? GAUGE.stakedCount : NFT.balanceOf,
    target: getRegistryAddress(registry),
    args: [owner],
  };
}

/** Returns null when the count is unknown. */
export function toPositionCount({
  status,
  value,
}: CallResult<{ count: number }>): number | null {
  // A contract that is not deployed yet holds nothing, and balanceOf reverts for the zero address.
  return status === 'failed' ? null : (value?.count ?? 0);
}
