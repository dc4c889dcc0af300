import {
  findDeployment,
  type Address,
  type AerodromeDeployment,
  type Deployment,
  type NetworkId,
  type SingletonDeployment,
} from '@rangebell/core';

export function isSingleton(
  deployment: Deployment,
): deployment is SingletonDeployment {
  return (
    deployment.protocol === 'uniswap_v4' || deployment.protocol === 'infinity'
  );
}

export function isAerodrome(
  deployment: Deployment,
): deployment is AerodromeDeployment {
  return deployment.protocol === 'slipstream' || deployment.protocol === 'aero';
}

export function findMasterChef(deployment: Deployment): Address | undefined {
  return deployment.protocol === 'pancakeswap_v3'
    ? deployment.masterChef
    : undefined;
}

export function getDeployment(
  network: NetworkId,
  managerAddress: Address,
): Deployment {
  const deployment = findDeployment(network, managerAddress);
  if (!deployment) {
    throw new Error(
      `managerAddress ${managerAddress} is not deployed on ${network}`,
    );
  }
  return deployment;
}
