import type { Address, KnownPosition } from '@rangebell/core';
import { NFT } from '../protocols/nftViews';
import type { ReadContext } from '../ReadContext';
import type { Stake, StakingAdapter } from '../staking/StakingAdapter';

/** Whether a position still belongs to its wallet, directly or through a staking contract. */
export type Custody =
  | { status: 'owned'; stakingAddress: Address | null }
  | { status: 'burned' | 'transferred' | 'unreadable' };

async function readStakedCustody(
  staking: StakingAdapter,
  stake: Stake,
): Promise<Custody> {
  const hasStake = await staking.hasStake(stake);
  if (hasStake === null) {
    return { status: 'unreadable' };
  }
  return hasStake
    ? { status: 'owned', stakingAddress: stake.stakingAddress }
    : { status: 'transferred' };
}

export async function readCustody(
  { snapshot, getAdapters }: ReadContext,
  owner: Address,
  { managerAddress, positionKey, poolAddress, stakingAddress }: KnownPosition,
): Promise<Custody> {
  const { staking } = getAdapters(managerAddress);
  const tokenId = Number(positionKey);
  const [ownerResult, custodyIfStillStaked] = await Promise.all([
    snapshot.call(NFT.ownerOf, managerAddress, tokenId),
    staking &&
      stakingAddress &&
      readStakedCustody(staking, { stakingAddress, owner, tokenId }),
  ]);

  if (ownerResult.status !== 'success') {
    // Only a revert with a reason proves a burn. Running out of gas gives none.
    return {
      status: ownerResult.status === 'reverted' ? 'burned' : 'unreadable',
    };
  }
  const { holder } = ownerResult.value;
  if (holder === owner) {
    return { status: 'owned', stakingAddress: null };
  }
  if (custodyIfStillStaked && holder === stakingAddress) {
    return custodyIfStillStaked;
  }
  if (!staking) {
    return { status: 'transferred' };
  }

  const poolStakingAddress = await staking.readStakingAddress(poolAddress);
  if (poolStakingAddress === null) {
    return { status: 'unreadable' };
  }
  return holder === poolStakingAddress
    ? readStakedCustody(staking, { stakingAddress: holder, owner, tokenId })
    : { status: 'transferred' };
}
