import type { AerodromeDeployment } from '@rangebell/core';
import { WORD_SIZE } from '../batch/defineView';
import type { Snapshot } from '../batch/Snapshot';
import {
  AERO_GAUGE,
  AERODROME_POOL,
  GAUGE,
  SLIPSTREAM_GAUGE,
} from './aerodromeViews';
import type { Reward, Stake, StakingAdapter } from './StakingAdapter';

type Emissions = Pick<Reward, 'accruedAmount' | 'creditedAmount'>;

/** In older gauges, earned() omits the part that was already credited to rewards(). In newer ones, rewards() stays zero. */
async function readSlipstreamEmissions(
  snapshot: Snapshot,
  { stakingAddress, owner, tokenId }: Stake,
): Promise<Emissions | null> {
  const [earned, credited] = await Promise.all([
    snapshot.read(SLIPSTREAM_GAUGE.earned, stakingAddress, owner, tokenId),
    snapshot.read(SLIPSTREAM_GAUGE.rewards, stakingAddress, tokenId),
  ]);
  return (
    earned &&
    credited && {
      accruedAmount: earned.amount,
      creditedAmount: credited.amount,
    }
  );
}

/** earned() adds the wallet's deferred emissions, which belong to no position. */
async function readAeroEmissions(
  snapshot: Snapshot,
  { stakingAddress, owner, tokenId }: Stake,
): Promise<Emissions | null> {
  // The ABI encoding of [tokenId] as the second argument: offset, length, item.
  const tokenIdArray = [2 * WORD_SIZE, 1, tokenId];
  const [earned, deferred] = await Promise.all([
    snapshot.read(AERO_GAUGE.earned, stakingAddress, owner, ...tokenIdArray),
    snapshot.read(AERO_GAUGE.deferredEmissions, stakingAddress, owner),
  ]);
  return (
    earned &&
    deferred && {
      accruedAmount: earned.amount - deferred.amount,
      creditedAmount: 0n,
    }
  );
}

const EMISSION_READERS = {
  slipstream: readSlipstreamEmissions,
  aero: readAeroEmissions,
};

export function createGaugeAdapter(
  snapshot: Snapshot,
  { protocol, rewardToken }: AerodromeDeployment,
): StakingAdapter {
  return {
    async readStakingAddress(poolAddress) {
      const result = await snapshot.read(AERODROME_POOL.gauge, poolAddress);
      return result && result.gauge;
    },

    async hasStake({ stakingAddress, owner, tokenId }) {
      const result = await snapshot.read(
        GAUGE.stakedContains,
        stakingAddress,
        owner,
        tokenId,
      );
      return result && result.isStaked;
    },

    async readReward(stake) {
      const [emissions, growth] = await Promise.all([
        EMISSION_READERS[protocol](snapshot, stake),
        snapshot.read(
          GAUGE.rewardGrowthInside,
          stake.stakingAddress,
          stake.tokenId,
        ),
      ]);
      return (
        emissions &&
        growth && { tokenAddress: rewardToken, ...emissions, ...growth }
      );
    },
  };
}
