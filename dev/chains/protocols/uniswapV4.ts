import { NETWORKS, type Hex, type SingletonDeployment } from '@rangebell/core';
import {
  concat,
  encodeAbiParameters,
  maxUint128,
  maxUint256,
  pad,
  parseAbiParameters,
  zeroAddress,
} from 'viem';
import type { LocalClient } from '../node/client';
import {
  ADMIN_ADDRESS,
  getContract,
  ROUTER_ADDRESS,
  type LocalContract,
} from '../node/contracts';
import type { LocalPool, LocalPosition } from '../types';
import { DYNAMIC_FEE_HOOK_ADDRESS, getV4PoolKey } from './poolKeys';
import type { PositionAdapter, ProtocolAdapter } from './ProtocolAdapter';
import { parseSingletonSwap } from './swapLogs';

type Action = { opcode: Hex; types: string };

const MODIFY_TYPES = 'uint256, uint256, uint128, uint128';
const INCREASE: Action = { opcode: '0x00', types: MODIFY_TYPES };
const DECREASE: Action = { opcode: '0x01', types: MODIFY_TYPES };
const MINT: Action = {
  opcode: '0x02',
  types:
    '(address, address, uint24, int24, address), int24, int24, uint256, uint128, uint128, address',
};
const BURN: Action = { opcode: '0x03', types: 'uint256, uint128, uint128' };
const CLOSE_CURRENCY_OPCODE = '0x12';
const UNSUBSCRIBE_GAS_LIMIT = 300_000;

function createV4Positions(manager: LocalContract): PositionAdapter {
  /** Encodes one action with empty hook data, followed by the settlement of both currencies. */
  function encodeAction(pool: LocalPool, action: Action, values: unknown[]) {
    const types: string = `${action.types}, bytes`;
    const unlockData = encodeAbiParameters(
      parseAbiParameters('bytes, bytes[]'),
      [
        concat([action.opcode, CLOSE_CURRENCY_OPCODE, CLOSE_CURRENCY_OPCODE]),
        [
          encodeAbiParameters(parseAbiParameters(types), [...values, '0x']),
          pad(pool.token0.address),
          pad(pool.token1.address),
        ],
      ],
    );
    return manager.encode('modifyLiquidities', [unlockData, maxUint256]);
  }

  function encodeDecrease(
    { pool, positionKey }: LocalPosition,
    liquidity: bigint,
  ) {
    return encodeAction(pool, DECREASE, [positionKey, liquidity, 0, 0]);
  }

  return {
    hasTokensOwed: false,

    getLiquidity: ({ positionKey }) =>
      manager.read('getPositionLiquidity', [positionKey]),

    encodeMint: (pool, { tickLower, tickUpper, liquidity, owner }) =>
      encodeAction(pool, MINT, [
        getV4PoolKey(pool),
        tickLower,
        tickUpper,
        liquidity,
        maxUint128,
        maxUint128,
        owner,
      ]),

    encodeIncrease: ({ pool, positionKey }, liquidity) =>
      encodeAction(pool, INCREASE, [
        positionKey,
        liquidity,
        maxUint128,
        maxUint128,
      ]),

    encodeDecrease,

    encodeCollect: position => encodeDecrease(position, 0n),

    encodeBurn: ({ pool, positionKey }) =>
      encodeAction(pool, BURN, [positionKey, 0, 0]),
  };
}

export function createUniswapV4Adapter(
  client: LocalClient,
  deployment: SingletonDeployment,
): ProtocolAdapter {
  const poolManager = getContract(
    client,
    'UniswapV4PoolManager',
    deployment.poolManager,
  );
  const stateView = getContract(
    client,
    'UniswapV4StateView',
    deployment.stateView,
  );
  const manager = getContract(
    client,
    'UniswapV4PositionManager',
    deployment.positionManager,
  );
  const hook = getContract(client, 'DynamicFeeHook', DYNAMIC_FEE_HOOK_ADDRESS);
  const router = getContract(client, 'TestRouter', ROUTER_ADDRESS);

  return {
    positions: createV4Positions(manager),

    async installContracts() {
      await poolManager.install([ADMIN_ADDRESS]);
      await poolManager.write(
        'setProtocolFeeController',
        [ADMIN_ADDRESS],
        ADMIN_ADDRESS,
      );
      await stateView.install([poolManager.address]);
      await hook.install();
      await manager.install([
        poolManager.address,
        router.address,
        UNSUBSCRIBE_GAS_LIMIT,
        zeroAddress,
        NETWORKS[client.network].wrappedNativeAddress,
      ]);
      await manager.fund();
    },

    createPool: (pool, sqrtPriceX96) =>
      poolManager.write('initialize', [getV4PoolKey(pool), sqrtPriceX96]),

    getSlot0: ({ poolAddress }) => stateView.read('getSlot0', [poolAddress]),

    buildSwap: (pool, { zeroForOne, amountIn, sqrtPriceLimitX96 }) => ({
      to: router.address,
      data: router.encode('swapV4', [
        poolManager.address,
        getV4PoolKey(pool),
        [zeroForOne, -amountIn, sqrtPriceLimitX96],
      ]),
    }),

    parseSwap: parseSingletonSwap,

    setSwapFee: ({ poolAddress }, feePips) =>
      hook.write('setSwapFee', [poolAddress, feePips]),

    setProtocolFee: (pool, feePips) =>
      poolManager.write(
        'setProtocolFee',
        [getV4PoolKey(pool), (feePips << 12) | feePips],
        ADMIN_ADDRESS,
      ),
  };
}
