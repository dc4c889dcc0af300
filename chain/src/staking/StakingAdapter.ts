import type { Address, Hex } from '@rangebell/core';

export type Stake = {
  stakingAddress: Address;
  owner: Address;
  tokenId: number;
};

export type Reward = {
  tokenAddress: Address;
  /** The reward growth that the staking contract last saved for the position. */
  growthLastX128: bigint;
  /** Unclaimed rewards from before growthLastX128. */
  creditedAmount: bigint;
  /** Rewards since growthLastX128. */
  accruedAmount: bigint;
  /** Absent when rewards follow the position's own liquidity. */
  boostedLiquidity?: bigint;
};

/** The contracts that hold one deployment's staked NFTs. A method returns null when a contract does not answer. */
export interface StakingAdapter {
  readStakingAddress(poolAddress: Hex): Promise<Address | null>;
  hasStake(stake: Stake): Promise<boolean | null>;
  readReward(stake: Stake): Promise<Reward | null>;
}
