import { addressSchema, type Pool } from '../documents';
import { DEX_BY_PROTOCOL, NETWORKS } from '../networks';

/** A Uniswap v4 or Infinity pool has no contract of its own, so its link opens the pool manager. */
export function getPoolExplorerUrl(pool: Pool): string {
  const { explorerUrl, deployments } = NETWORKS[pool.network];
  const poolManager = deployments
    .filter(deployment => 'poolManager' in deployment)
    .find(
      ({ protocol }) => DEX_BY_PROTOCOL[protocol] === pool.dex,
    )?.poolManager;
  const contractAddress =
    addressSchema.safeParse(pool.address).data ?? poolManager;
  return `${explorerUrl}/address/${contractAddress}`;
}
