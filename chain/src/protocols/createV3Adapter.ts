import type { AerodromeDeployment, V3Deployment } from '@rangebell/core';
import type { Snapshot } from '../batch/Snapshot';
import type { ProtocolAdapter } from './ProtocolAdapter';
import { V3_FORKS, V3_MANAGER, V3_POOL } from './v3Views';

/** Uniswap v3 and its forks, in which each pool is a contract. */
export function createV3Adapter(
  snapshot: Snapshot,
  { protocol, positionManager, factory }: V3Deployment | AerodromeDeployment,
): ProtocolAdapter {
  const fork = V3_FORKS[protocol];
  return {
    liquidityView: V3_MANAGER.liquidity,

    async readPositionSummary(tokenId) {
      const { value } = await snapshot.call(
        V3_MANAGER.summary,
        positionManager,
        tokenId,
      );
      if (!value) {
        return null;
      }
      const { token0, token1, tier, tickLower, tickUpper, liquidity } = value;
      const pool = await snapshot.read(
        fork.getPool,
        factory,
        token0,
        token1,
        tier,
      );
      return (
        pool && {
          poolAddress: pool.poolAddress,
          tickLower,
          tickUpper,
          liquidity,
        }
      );
    },

    readPositionState(tokenId) {
      return snapshot.read(V3_MANAGER.state, positionManager, tokenId);
    },

    async readCurrentTick(pool) {
      const slot0 = await snapshot.read(V3_POOL.slot0, pool);
      return slot0 && slot0.currentTick;
    },

    async readPoolState(pool) {
      const [slot0, liquidity, token0, token1, fee, tickSpacing] =
        await Promise.all([
          snapshot.read(V3_POOL.slot0, pool),
          snapshot.read(V3_POOL.liquidity, pool),
          snapshot.read(V3_POOL.token0, pool),
          snapshot.read(V3_POOL.token1, pool),
          snapshot.read(V3_POOL.fee, pool),
          snapshot.read(V3_POOL.tickSpacing, pool),
        ]);
      if (!slot0 || !liquidity || !token0 || !token1 || !fee || !tickSpacing) {
        return null;
      }
      return {
        ...slot0,
        ...liquidity,
        ...token0,
        ...token1,
        ...fee,
        ...tickSpacing,
        dynamicFee: false,
      };
    },

    async readFeeGrowthGlobal(pool) {
      const [global0, global1] = await Promise.all([
        snapshot.read(V3_POOL.feeGrowthGlobal0, pool),
        snapshot.read(V3_POOL.feeGrowthGlobal1, pool),
      ]);
      return global0 && global1 && { ...global0, ...global1 };
    },

    readFeeGrowthOutside(pool, tick) {
      return snapshot.read(fork.ticks, pool, tick);
    },
  };
}
