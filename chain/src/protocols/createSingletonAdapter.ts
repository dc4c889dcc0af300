import type { Hex, SingletonDeployment } from '@rangebell/core';
import { memoize } from 'es-toolkit';
import { keccak256, pad, slice } from 'viem';
import type { Snapshot } from '../batch/Snapshot';
import type { ProtocolAdapter } from './ProtocolAdapter';
import { SINGLETON, SINGLETON_FORKS } from './singletonViews';

/** In a pool key, this fee means that a hook sets the rate. */
const DYNAMIC_FEE_FLAG = 0x800000;

/** Uniswap v4 and PancakeSwap Infinity, in which one contract holds every pool. */
export function createSingletonAdapter(
  snapshot: Snapshot,
  deployment: SingletonDeployment,
): ProtocolAdapter {
  const { positionManager, stateView } = deployment;
  const fork = SINGLETON_FORKS[deployment.protocol];
  const hashPoolKey = memoize((encodedKey: Hex) => keccak256(encodedKey));

  async function readPoolKey(poolId: Hex) {
    const { contract, idSize } = fork.keyLookup;
    const lookupId = pad(slice(poolId, 0, idSize), { dir: 'right' });
    const key = await snapshot.read(
      fork.poolKey,
      deployment[contract],
      lookupId,
    );
    // An unknown id gives a key of zeros.
    return key && key.tickSpacing !== 0 ? key : null;
  }

  return {
    liquidityView: SINGLETON.getPositionLiquidity,

    async readPositionSummary(tokenId) {
      const [location, liquidity] = await Promise.all([
        snapshot.read(fork.location, positionManager, tokenId),
        snapshot.read(SINGLETON.getPositionLiquidity, positionManager, tokenId),
      ]);
      if (!location || !liquidity) {
        return null;
      }
      const { encodedKey, ...range } = location;
      return { poolAddress: hashPoolKey(encodedKey), ...range, ...liquidity };
    },

    async readPositionState(tokenId, { poolAddress, tickLower, tickUpper }) {
      // In the pool, the owner is the position manager and the salt is the token id.
      const position = await snapshot.read(
        fork.position,
        stateView,
        poolAddress,
        positionManager,
        tickLower,
        tickUpper,
        tokenId,
      );
      // Every change of liquidity pays out, so nothing stays owed.
      return position && { ...position, tokensOwed0: 0n, tokensOwed1: 0n };
    },

    async readCurrentTick(poolId) {
      const slot0 = await snapshot.read(SINGLETON.getSlot0, stateView, poolId);
      return slot0 && slot0.sqrtPriceX96 > 0n ? slot0.currentTick : null;
    },

    async readPoolState(poolId) {
      const [key, slot0, liquidity] = await Promise.all([
        readPoolKey(poolId),
        snapshot.read(SINGLETON.getSlot0, stateView, poolId),
        snapshot.read(SINGLETON.getLiquidity, stateView, poolId),
      ]);
      if (!key || !slot0 || !liquidity) {
        return null;
      }
      const dynamicFee = key.fee === DYNAMIC_FEE_FLAG;
      return {
        token0: key.token0,
        token1: key.token1,
        feePips: dynamicFee ? slot0.lpFeePips : key.fee,
        dynamicFee,
        tickSpacing: key.tickSpacing,
        currentTick: slot0.currentTick,
        sqrtPriceX96: slot0.sqrtPriceX96,
        activeLiquidity: liquidity.activeLiquidity,
      };
    },

    readFeeGrowthGlobal(poolId) {
      return snapshot.read(SINGLETON.getFeeGrowthGlobals, stateView, poolId);
    },

    readFeeGrowthOutside(poolId, tick) {
      return snapshot.read(fork.tick, stateView, poolId, tick);
    },
  };
}
