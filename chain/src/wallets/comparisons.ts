import type { Address, KnownPosition, WalletQuery } from '@rangebell/core';
import { countBy, flatMap, zipWith } from 'es-toolkit';
import type { CallResult } from '../batch/Batch';
import {
  createCountCall,
  getRegistryAddress,
  toPositionCount,
  type Registry,
} from '../discovery/registries';
import { NFT } from '../protocols/nftViews';
import type { ReadContext } from '../ReadContext';

/** One stored fact against the chain. isEqual is null when the read failed. */
export type Comparison = { owner: Address; isEqual: boolean | null };

type OwnedPosition = { owner: Address; position: KnownPosition };

/** A revert with a reason means that the position was burned. */
function compareResult<Value>(
  result: CallResult<Value>,
  key: keyof Value,
  expectedValue: Value[keyof Value],
): boolean | null {
  if (result.status === 'success') {
    return result.value[key] === expectedValue;
  }
  return result.status === 'reverted' ? false : null;
}

export async function compareHolders(
  { snapshot }: ReadContext,
  positions: OwnedPosition[],
): Promise<Comparison[]> {
  const results = await snapshot.callAll(
    positions.map(({ position }) => ({
      view: NFT.ownerOf,
      target: position.managerAddress,
      args: [Number(position.positionKey)],
    })),
  );
  return zipWith(positions, results, ({ owner, position }, result) => ({
    owner,
    isEqual: compareResult(result, 'holder', position.stakingAddress ?? owner),
  }));
}

export async function compareLiquidity(
  { snapshot, getAdapters }: ReadContext,
  positions: OwnedPosition[],
): Promise<Comparison[]> {
  const results = await snapshot.callAll(
    positions.map(({ position }) => ({
      view: getAdapters(position.managerAddress).protocol.liquidityView,
      target: position.managerAddress,
      args: [Number(position.positionKey)],
    })),
  );
  return zipWith(positions, results, ({ owner, position }, result) => ({
    owner,
    isEqual: compareResult(result, 'liquidity', position.liquidity),
  }));
}

/** A staked NFT keeps its holder when another wallet stakes it again. */
export function compareStakers(
  { getAdapters }: ReadContext,
  positions: OwnedPosition[],
): Promise<Comparison[]> {
  return Promise.all(
    positions.flatMap(({ owner, position }) => {
      const { managerAddress, positionKey, stakingAddress } = position;
      const { staking } = getAdapters(managerAddress);
      if (!staking || !stakingAddress) {
        return [];
      }
      const stake = { stakingAddress, owner, tokenId: Number(positionKey) };
      return staking.hasStake(stake).then(isEqual => ({ owner, isEqual }));
    }),
  );
}

/** While every known position is in place, an equal count proves that there is no new one. */
export async function compareCounts(
  { snapshot }: ReadContext,
  wallets: WalletQuery[],
  getRegistries: (owner: Address) => Registry[],
): Promise<Comparison[]> {
  const queries = flatMap(wallets, ({ owner, knownPositions }) => {
    const knownCounts = countBy(knownPositions, getRegistryAddress);
    return getRegistries(owner).map(registry => ({
      owner,
      call: createCountCall(registry, owner),
      knownCount: knownCounts[getRegistryAddress(registry)] ?? 0,
    }));
  });
  const results = await snapshot.callAll(queries.map(({ call }) => call));
  return zipWith(
    queries,
    results.map(toPositionCount),
    ({ owner, knownCount }, count) => ({
      owner,
      isEqual: count === null ? null : count === knownCount,
    }),
  );
}
