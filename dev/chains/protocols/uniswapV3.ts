import { NETWORKS, type V3Deployment } from '@rangebell/core';
import { zeroAddress } from 'viem';
import type { LocalClient } from '../node/client';
import { ADMIN_ADDRESS, getContract } from '../node/contracts';
import type { ProtocolAdapter } from './ProtocolAdapter';
import { createV3ManagerCalls, createV3PoolCalls } from './v3Family';

const BUILT_IN_FEE_TIERS = [500, 3000, 10_000];

export function createUniswapV3Adapter(
  client: LocalClient,
  deployment: V3Deployment,
): ProtocolAdapter {
  const factory = getContract(client, 'UniswapV3Factory', deployment.factory);
  const manager = getContract(
    client,
    'UniswapV3PositionManager',
    deployment.positionManager,
  );

  return {
    ...createV3PoolCalls(client, 'UniswapV3Pool'),
    ...createV3ManagerCalls(manager),

    async installContracts() {
      const { wrappedNativeAddress } = NETWORKS[client.network];
      await factory.install();
      await manager.install([
        factory.address,
        wrappedNativeAddress,
        zeroAddress,
      ]);
      for (const { feePips, tickSpacing } of deployment.feeTiers) {
        if (!BUILT_IN_FEE_TIERS.includes(feePips)) {
          const args = [feePips, tickSpacing];
          await factory.write('enableFeeAmount', args, ADMIN_ADDRESS);
        }
      }
    },

    setProtocolFee: ({ poolAddress }, denominator) =>
      getContract(client, 'UniswapV3Pool', poolAddress).write(
        'setFeeProtocol',
        [denominator, denominator],
        ADMIN_ADDRESS,
      ),
  };
}
