import {
  NETWORKS,
  type Address,
  type KnownPosition,
  type NetworkId,
} from '@rangebell/core';
import type { Snapshot } from '../batch/Snapshot';
import { findMasterChef, isSingleton } from '../protocols/deployments';
import { NFT } from '../protocols/nftViews';
import { GAUGE } from '../staking/aerodromeViews';

type RegistryRef = Pick<KnownPosition, 'managerAddress' | 'stakingAddress'>;

/** A contract that counts a wallet's positions: the position manager, or the staking contract that holds its NFTs. */
export type Registry = RegistryRef & {
  /** Decides how its token ids are listed. */
  kind: 'enumerable' | 'gauge' | 'singleton';
};

export function isInRegistry(
  position: RegistryRef,
  registry: RegistryRef,
): boolean {
  return (
    position.managerAddress === registry.managerAddress &&
    position.stakingAddress === registry.stakingAddress
  );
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

/** Returns null when the count is unknown. */
export async function readPositionCount(
  snapshot: Snapshot,
  { managerAddress, stakingAddress, kind }: Registry,
  owner: Address,
): Promise<number | null> {
  const view = kind === 'gauge' ? GAUGE.stakedCount : NFT.balanceOf;
  const { status, value } = await snapshot.call(
    view,
    stakingAddress ?? managerAddress,
    owner,
  );
  // A contract that is not deployed yet holds nothing, and balanceOf reverts for the zero address.
  return status === 'failed' ? null : (value?.count ?? 0);
}
