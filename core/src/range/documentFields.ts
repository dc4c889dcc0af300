import { getPositionId, type PoolDescriptor } from '../documents';
import type { NetworkId } from '../networks';
import type { PoolReading, PositionReading } from '../ports';
import { formatTokenUnits } from '../tokens';
import { isPriceReliable } from './priceReliability';
import { getPositionStatus } from './status';

const PIPS_PER_BASIS_POINT = 100;

export function toPoolDescriptor(
  network: NetworkId,
  pool: PoolReading,
): PoolDescriptor {
  return {
    network,
    dex: pool.dex,
    token0Address: pool.token0.address,
    token0Symbol: pool.token0.symbol,
    token0Decimals: pool.token0.decimals,
    token1Address: pool.token1.address,
    token1Symbol: pool.token1.symbol,
    token1Decimals: pool.token1.decimals,
    feeTierBps: Math.round(pool.feePips / PIPS_PER_BASIS_POINT),
    feePips: pool.feePips,
    dynamicFee: pool.dynamicFee,
    tickSpacing: pool.tickSpacing,
    currentTick: pool.currentTick,
    priceReliable: isPriceReliable(pool),
  };
}

/** Returns the fields of a position document that follow from the chain alone. */
export function toPositionFields(network: NetworkId, reading: PositionReading) {
  const { token0, token1, reward } = reading;
  return {
    id: getPositionId(network, reading),
    ...toPoolDescriptor(network, reading),
    managerAddress: reading.managerAddress,
    positionKey: reading.positionKey,
    poolAddress: reading.poolAddress,
    tickLower: reading.tickLower,
    tickUpper: reading.tickUpper,
    liquidity: reading.liquidity.toString(),
    amount0: formatTokenUnits(reading.amount0, token0.decimals),
    amount1: formatTokenUnits(reading.amount1, token1.decimals),
    feesUncollected0: formatTokenUnits(
      reading.feesUncollected0,
      token0.decimals,
    ),
    feesUncollected1: formatTokenUnits(
      reading.feesUncollected1,
      token1.decimals,
    ),
    staked: reading.stakingAddress !== null,
    reward: reward && {
      symbol: reward.token.symbol,
      amount: formatTokenUnits(reward.amount, reward.token.decimals),
    },
    status: getPositionStatus(reading, reading.currentTick),
  };
}
