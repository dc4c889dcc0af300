import type { Deployment } from '@rangebell/core';
import type { Snapshot } from '../batch/Snapshot';
import { findMasterChef, isAerodrome } from '../protocols/deployments';
import { createGaugeAdapter } from './createGaugeAdapter';
import { createMasterChefAdapter } from './createMasterChefAdapter';
import type { StakingAdapter } from './StakingAdapter';

/** Returns null for a deployment without staking. */
export function createStakingAdapter(
  snapshot: Snapshot,
  deployment: Deployment,
): StakingAdapter | null {
  if (isAerodrome(deployment)) {
    return createGaugeAdapter(snapshot, deployment);
  }
  const masterChef = findMasterChef(deployment);
  return masterChef ? createMasterChefAdapter(snapshot, masterChef) : null;
}
