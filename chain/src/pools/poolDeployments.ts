import {
  NETWORKS,
  type AerodromeDeployment,
  type NetworkId,
  type SingletonDeployment,
  type V3Deployment,
} from '@rangebell/core';
import { uniqBy } from 'es-toolkit';
import { isSingleton } from '../protocols/deployments';

export type FactoryDeployment = V3Deployment | AerodromeDeployment;

export function listFactoryDeployments(
  network: NetworkId,
): FactoryDeployment[] {
  return NETWORKS[network].deployments.filter(
    deployment => 'factory' in deployment,
  );
}

/** Returns one deployment per pool manager. */
export function listSingletonDeployments(
  network: NetworkId,
): SingletonDeployment[] {
  return uniqBy(
    NETWORKS[network].deployments.filter(isSingleton),
    deployment => deployment.poolManager,
  );
}
