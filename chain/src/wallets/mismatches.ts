import type { Address, KnownPosition, WalletQuery } from '@rangebell/core';
import { compact, countBy, flatMap } from 'es-toolkit';
import type { Call, CallResult } from '../batch/Batch';
import type { Snapshot } from '../batch/Snapshot';
import {
  createCountCall,
  getRegistryAddress,
  toPositionCount,
  type Registry,
} from '../discovery/registries';
import { NFT } from '../protocols/nftViews';
import type { ReadContext } from '../ReadContext';

/** A stored fact that the chain did not confirm. */
export type Mismatch = { owner: Address; isUnreadable: boolean };

type OwnedPosition = {
  owner: Address;
  tokenId: number;
  position: KnownPosition;
};

type Expectation<Value> = Call<Value> & { owner: Address; expected: unknown };

/** getActual returns null when the read failed. */
async function findMismatches<Value>(
  snapshot: Snapshot,
  expectations: Expectation<Value>[],
  getActual: (result: CallResult<Value>) => unknown,
): Promise<Mismatch[]> {
  const actualValues = (await snapshot.callAll(expectations)).map(getActual);
  const mismatches: Mismatch[] = [];
  expectations.forEach(({ owner, expected }, index) => {
    if (actualValues[index] !== expected) {
      mismatches.push({ owner, isUnreadable: actualValues[index] === null });
    }
  });
  return mismatches;
}

/** Only a revert with a reason means that the position was burned. */
function classifyFailure({ status }: CallResult<unknown>): 'burned' | null {
  return status === 'reverted' ? 'burned' : null;
}

export function compareHolders(
  { snapshot }: ReadContext,
  positions: OwnedPosition[],
): Promise<Mismatch[]> {
  return findMismatches(
    snapshot,
    positions.map(({ owner, tokenId, position }) => ({
      view: NFT.ownerOf,
      target: position.managerAddress,
      args: [tokenId],
      owner,
      expected: position.stakingAddress ?? owner,
    })),
    result => result.value?.holder ?? classifyFailure(result),
  );
}

export function compareLiquidity(
  { snapshot, getAdapters }: ReadContext,
  positions: OwnedPosition[],
): Promise<Mismatch[]> {
  return findMismatches(
    snapshot,
    positions.map(({ owner, tokenId, position }) => ({
      view: getAdapters(position.managerAddress).protocol.liquidityView,
      target: position.managerAddress,
      args: [tokenId],
      owner,
      expected: position.liquidity,
    })),
    result => result.value?.liquidity ?? classifyFailure(result),
  );
}

/** A staked NFT keeps its holder when another wallet stakes it again. */
export async function compareStakers(
  { getAdapters }: ReadContext,
  positions: OwnedPosition[],
): Promise<Mismatch[]> {
  const stakedPositions = positions.filter(
    ({ position }) => position.stakingAddress,
  );
  const mismatches = await Promise.all(
    stakedPositions.map(async ({ owner, tokenId, position }) => {
      const { managerAddress, stakingAddress } = position;
      const { staking } = getAdapters(managerAddress);
      const hasStake =
        stakingAddress &&
        (await staking?.hasStake({ stakingAddress, owner, tokenId }));
      return hasStake ? null : { owner, isUnreadable: hasStake !== false };
    }),
  );
  return compact(mismatches);
}

/** While every known position is in place, an equal count proves that there is no new one. */
export function compareCounts(
  { snapshot }: ReadContext,
  wallets: WalletQuery[],
  getRegistries: (owner: Address) => Registry[],
): Promise<Mismatch[]> {
  const expectations = flatMap(wallets, ({ owner, knownPositions }) => {
    const knownCounts = countBy(knownPositions, getRegistryAddress);
    return getRegistries(owner).map(registry => {
      const { view, target, args } = createCountCall(registry, owner);
      return { view, target, args, owner, expected: knownCounts[target] ?? 0 };
    });
  });
  return findMismatches(snapshot, expectations, toPositionCount);
}
