import { getAmountsForLiquidity, type TickRange } from '@rangebell/core';
import { maxUint128, maxUint256 } from 'viem';
import type { LocalClient } from '../node/client';
import {
  getContract,
  ROUTER_ADDRESS,
  type LocalContract,
} from '../node/contracts';
import type { PositionAdapter, ProtocolAdapter } from './ProtocolAdapter';
import { parseV3Swap } from './swapLogs';

const NO_LIMITS = { amount0Min: 0n, amount1Min: 0n, deadline: maxUint256 };
const LIQUIDITY_WORD_INDEX = 7;

/** Pool calls that Uniswap v3, PancakeSwap v3 and Aerodrome share. */
export function createV3PoolCalls(
  client: LocalClient,
  poolContractName: string,
): Pick<ProtocolAdapter, 'getSlot0' | 'buildSwap' | 'parseSwap'> {
  const router = getContract(client, 'TestRouter', ROUTER_ADDRESS);
  return {
    getSlot0: pool =>
      getContract(client, poolContractName, pool.poolAddress).read('slot0'),

    buildSwap: (
      { poolAddress },
      { zeroForOne, amountIn, sqrtPriceLimitX96 },
    ) => ({
      to: router.address,
      data: router.encode('swapV3', [
        poolAddress,
        zeroForOne,
        amountIn,
        sqrtPriceLimitX96,
      ]),
    }),

    parseSwap: parseV3Swap,
  };
}

function getDepositParameters(
  deposit: TickRange & { liquidity: bigint },
  sqrtPriceX96: bigint,
) {
  const { amount0, amount1 } = getAmountsForLiquidity(deposit, sqrtPriceX96);
  return {
    ...NO_LIMITS,
    amount0Desired: amount0 + 1n,
    amount1Desired: amount1 + 1n,
  };
}

function createV3Positions(manager: LocalContract): PositionAdapter {
  return {
    hasTokensOwed: true,

    async getLiquidity({ positionKey }) {
      const words = await manager.read<{ [LIQUIDITY_WORD_INDEX]: bigint }>(
        'positions',
        [positionKey],
      );
      return words[LIQUIDITY_WORD_INDEX];
    },

    encodeMint: (pool, request, sqrtPriceX96) =>
      manager.encode('mint', [
        {
          ...getDepositParameters(request, sqrtPriceX96),
          token0: pool.token0.address,
          token1: pool.token1.address,
          fee: pool.feePips,
          tickLower: request.tickLower,
          tickUpper: request.tickUpper,
          recipient: request.owner,
        },
      ]),

    encodeIncrease: (position, liquidity, sqrtPriceX96) =>
      manager.encode('increaseLiquidity', [
        {
          ...getDepositParameters({ ...position, liquidity }, sqrtPriceX96),
          tokenId: position.positionKey,
        },
      ]),

    encodeDecrease: ({ positionKey }, liquidity) =>
      manager.encode('decreaseLiquidity', [
        { ...NO_LIMITS, tokenId: positionKey, liquidity },
      ]),

    encodeCollect: ({ positionKey, owner }) =>
      manager.encode('collect', [[positionKey, owner, maxUint128, maxUint128]]),

    encodeBurn: ({ positionKey }) => manager.encode('burn', [positionKey]),
  };
}

/** Position manager calls that Uniswap v3 and PancakeSwap v3 share. */
export function createV3ManagerCalls(
  manager: LocalContract,
): Pick<ProtocolAdapter, 'createPool' | 'positions'> {
  return {
    createPool: ({ token0, token1, feePips }, sqrtPriceX96) =>
      manager.write('createAndInitializePoolIfNecessary', [
        token0.address,
        token1.address,
        feePips,
        sqrtPriceX96,
      ]),
    positions: createV3Positions(manager),
  };
}
