import { isSingletonPoolId, type Pool } from '../documents';
import { DEX_BY_PROTOCOL, NETWORKS } from '../networks';

/** Links to the pool's contract, or to the pool manager that holds it. */
export function getPoolExplorerUrl(pool: Pool): string {
  const { explorerUrl, deployments } = NETWORKS[pool.network];
  const poolManager = deployments
    .filter(deployment => 'poolManager' in deployment)
    .find(
      ({ protocol }) => DEX_BY_PROTOCOL[protocol] === pool.dex,
    )?.poolManager;
  const contractAddress = isSingletonPoolId(pool.address)
    ? poolManager
    : pool.address;
  return `${explorerUrl}/address/${contractAddress}`;
}
