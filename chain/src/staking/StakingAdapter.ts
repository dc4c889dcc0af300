import type { Address, Hex } from '@rangebell/core';

export type Stake = {
  stakingAddress: Address;
  owner: Address;
  tokenId: number;
};

export type Reward = { tokenAddress: Address; amount: bigint };

/** The contracts that hold one deployment's staked NFTs. A method returns null when a contract does not answer. */
export interface StakingAdapter {
  earnsSwapFees: boolean;
  readStakingAddress(poolAddress: Hex): Promise<Address | null>;
  hasStake(stake: Stake): Promise<boolean | null>;
  readReward(stake: Stake): Promise<Reward | null>;
}
