import type { SingletonDeployment } from '@rangebell/core';
import type { LocalClient } from '../node/client';
import { getContract } from '../node/contracts';
import { createDoubleManagerCalls } from './doubleManager';
import { getInfinityPoolKey } from './poolKeys';
import type { ProtocolAdapter } from './ProtocolAdapter';
import { parseSingletonSwap } from './swapLogs';

export function createInfinityAdapter(
  client: LocalClient,
  deployment: SingletonDeployment,
): ProtocolAdapter {
  const poolManager = getContract(
    client,
    'InfinityPoolManager',
    deployment.poolManager,
  );
  const manager = getContract(
    client,
    'InfinityPositionManager',
    deployment.positionManager,
  );

  return {
    async installContracts() {
      await poolManager.install();
      await manager.install([poolManager.address]);
      await manager.fund();
    },

    createPool: (pool, sqrtPriceX96) =>
      poolManager.write('initialize', [
        getInfinityPoolKey(deployment, pool),
        sqrtPriceX96,
      ]),

    getSlot0: ({ poolAddress }) => poolManager.read('getSlot0', [poolAddress]),

    buildSwap: (
      { poolAddress },
      { zeroForOne, amountIn, sqrtPriceLimitX96 },
    ) => ({
      to: poolManager.address,
      data: poolManager.encode('swap', [
        poolAddress,
        zeroForOne,
        amountIn,
        sqrtPriceLimitX96,
      ]),
    }),

    parseSwap: parseSingletonSwap,

    setSwapFee: ({ poolAddress }, feePips) =>
      poolManager.write('setSwapFee', [poolAddress, feePips]),

    setProtocolFee: ({ poolAddress }, feePips) =>
      poolManager.write('setProtocolFee', [
        poolAddress,
        (feePips << 12) | feePips,
      ]),

    positions: {
      ...createDoubleManagerCalls(manager),
      hasTokensOwed: false,

      getLiquidity: ({ positionKey }) =>
        manager.read('getPositionLiquidity', [positionKey]),

      encodeCollect: ({ positionKey }) =>
        manager.encode('modifyLiquidity', [positionKey, 0]),
    },
  };
}
