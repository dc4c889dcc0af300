import type { Address } from '@rangebell/core';
import { defineView, field } from '../batch/defineView';
import type { Snapshot } from '../batch/Snapshot';
import type { StakingAdapter } from './StakingAdapter';

const MASTER_CHEF = {
  userPositionInfos: defineView(
    'userPositionInfos(uint256)',
    { staker: field.address(6) },
    { typicalGas: 18_000 },
  ),
  rewardState: defineView(
    'userPositionInfos(uint256)',
    {
      boostedLiquidity: field.uint128(1),
      growthLastX128: field.uint256(4),
      creditedAmount: field.uint256(5),
    },
    { typicalGas: 18_000 },
  ),
  pendingCake: defineView(
    'pendingCake(uint256)',
    { amount: field.uint256(0) },
    { typicalGas: 35_000 },
  ),
  cake: defineView('CAKE()', { tokenAddress: field.address(0) }),
};

export function createMasterChefAdapter(
  snapshot: Snapshot,
  masterChef: Address,
): StakingAdapter {
  return {
    async readStakingAddress() {
      return masterChef;
    },

    async hasStake({ owner, tokenId }) {
      const info = await snapshot.read(
        MASTER_CHEF.userPositionInfos,
        masterChef,
        tokenId,
      );
      return info && info.staker === owner;
    },

    async readReward({ tokenId }) {
      const [token, pending, state] = await Promise.all([
        snapshot.read(MASTER_CHEF.cake, masterChef),
        snapshot.read(MASTER_CHEF.pendingCake, masterChef, tokenId),
        snapshot.read(MASTER_CHEF.rewardState, masterChef, tokenId),
      ]);
      if (!token || !pending || !state) {
        return null;
      }
      const accruedAmount = pending.amount - state.creditedAmount;
      return { ...token, ...state, accruedAmount };
    },
  };
}
