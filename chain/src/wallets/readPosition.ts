import {
  getAccruedFees,
  getAmountsForLiquidity,
  getFeeGrowthInside,
  isEarningFees,
  type Address,
  type KnownPosition,
  type PositionReading,
  type RewardReading,
  type Token,
} from '@rangebell/core';
import { mapValues } from 'es-toolkit';
import type {
  FeeGrowth,
  PositionLocation,
  ProtocolAdapter,
} from '../protocols/ProtocolAdapter';
import type { ReadContext } from '../ReadContext';
import type { Reward } from '../staking/StakingAdapter';

type TokenReward = Reward & { token: Token };

async function readFeeGrowthInside(
  protocol: ProtocolAdapter,
  location: PositionLocation,
): Promise<FeeGrowth | null> {
  const { poolAddress, tickLower, tickUpper } = location;
  const [currentTick, global, lower, upper] = await Promise.all([
    protocol.readCurrentTick(poolAddress),
    protocol.readFeeGrowthGlobal(poolAddress),
    protocol.readFeeGrowthOutside(poolAddress, tickLower),
    protocol.readFeeGrowthOutside(poolAddress, tickUpper),
  ]);
  if (currentTick === null || !global || !lower || !upper) {
    return null;
  }
  return mapValues(global, (globalX128, counter) =>
    getFeeGrowthInside(location, currentTick, {
      globalX128,
      lowerOutsideX128: lower[counter],
      upperOutsideX128: upper[counter],
    }),
  );
}

/** A position that was closed skips its tick reads, and takes another round trip only if it was refilled. */
async function readFeeState(
  protocol: ProtocolAdapter,
  position: KnownPosition,
) {
  const [state, prefetchedInside] = await Promise.all([
    protocol.readPositionState(Number(position.positionKey), position),
    position.liquidity > 0n ? readFeeGrowthInside(protocol, position) : null,
  ]);
  if (!state) {
    return null;
  }
  if (state.liquidity === 0n) {
    return { state, inside: state };
  }
  const inside =
    prefetchedInside ?? (await readFeeGrowthInside(protocol, position));
  return inside && { state, inside };
}

async function readReward(
  { snapshot, getAdapters, readToken }: ReadContext,
  owner: Address,
  { managerAddress, positionKey, stakingAddress }: KnownPosition,
): Promise<TokenReward | null> {
  const { staking } = getAdapters(managerAddress);
  if (!staking || !stakingAddress) {
    return null;
  }
  const reward = await staking.readReward({
    stakingAddress,
    owner,
    tokenId: Number(positionKey),
  });
  return (
    reward && {
      ...reward,
      token: await readToken(snapshot, reward.tokenAddress),
    }
  );
}

/** Staking contracts report no current growth, so it is derived from the accrued amount. */
function toRewardReading(
  reward: TokenReward,
  positionLiquidity: bigint,
): RewardReading {
  const liquidity = reward.boostedLiquidity ?? positionLiquidity;
  const accruedGrowthX128 =
    liquidity > 0n ? (reward.accruedAmount << 128n) / liquidity : 0n;
  return {
    token: reward.token,
    amount: reward.creditedAmount + reward.accruedAmount,
    liquidity,
    growthX128: BigInt.asUintN(256, reward.growthLastX128 + accruedGrowthX128),
  };
}

/** Reads amounts, fees and rewards, taking position.stakingAddress as given. Returns null when a contract does not answer. */
export async function readPosition(
  context: ReadContext,
  owner: Address,
  position: KnownPosition,
): Promise<PositionReading | null> {
  const { managerAddress, positionKey, tickLower, tickUpper, stakingAddress } =
    position;
  const { protocol } = context.getAdapters(managerAddress);
  const [pool, feeState, reward] = await Promise.all([
    context.readPool(position),
    readFeeState(protocol, position),
    readReward(context, owner, position),
  ]);
  if (!pool || !feeState) {
    return null;
  }

  const { state, inside } = feeState;
  const { liquidity } = state;
  const earningLiquidity = isEarningFees({ dex: pool.dex, stakingAddress })
    ? liquidity
    : 0n;
  return {
    positionKey,
    tickLower,
    tickUpper,
    liquidity,
    stakingAddress,
    feesUncollected0:
      state.tokensOwed0 +
      getAccruedFees(earningLiquidity, state.growth0X128, inside.growth0X128),
    feesUncollected1:
      state.tokensOwed1 +
      getAccruedFees(earningLiquidity, state.growth1X128, inside.growth1X128),
    feeGrowthInside0X128: inside.growth0X128,
    feeGrowthInside1X128: inside.growth1X128,
    feeGrowthInside0LastX128: state.growth0X128,
    feeGrowthInside1LastX128: state.growth1X128,
    reward: reward && toRewardReading(reward, liquidity),
    ...getAmountsForLiquidity(
      { tickLower, tickUpper, liquidity },
      pool.sqrtPriceX96,
    ),
    ...pool,
  };
}
