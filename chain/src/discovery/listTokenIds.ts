import type { Address } from '@rangebell/core';
import { range } from 'es-toolkit';
import { decodeFunctionResult, encodeFunctionData, parseAbi } from 'viem';
import type { Snapshot } from '../batch/Snapshot';
import { NFT } from '../protocols/nftViews';
import type { ReadContext } from '../ReadContext';
import { getRegistryAddress, type Registry } from './registries';
import { searchSingleton } from './searchSingleton';

const STAKED_VALUES_ABI = parseAbi([
  'function stakedValues(address) view returns (uint256[])',
]);

type TokenIdQuery = {
  registry: Registry;
  owner: Address;
  positionCount: number;
  /** Ids that owner is already known to have in the registry at this block. */
  confirmedIds: number[];
};

async function readIdsByIndex(
  snapshot: Snapshot,
  contract: Address,
  owner: Address,
  indexes: number[],
): Promise<number[]> {
  const results = await snapshot.callAll(
    indexes.map(index => ({
      view: NFT.tokenOfOwnerByIndex,
      target: contract,
      args: [owner, index],
    })),
  );
  return results.flatMap(({ value }) => (value ? [value.tokenId] : []));
}

async function readStakedIds(
  snapshot: Snapshot,
  gauge: Address,
  owner: Address,
): Promise<number[]> {
  const abi = STAKED_VALUES_ABI;
  const data = await snapshot.callDirectly(
    gauge,
    encodeFunctionData({ abi, args: [owner] }),
  );
  return decodeFunctionResult({ abi, data }).map(Number);
}

/** Yields ids that owner has in the registry, from the cheapest source first. */
async function* searchRegistry(
  context: ReadContext,
  { registry, owner, positionCount, confirmedIds }: TokenIdQuery,
): AsyncGenerator<number[]> {
  const { snapshot } = context;
  const contract = getRegistryAddress(registry);
  switch (registry.kind) {
    case 'enumerable':
      // New ids are appended, but a removal moves the last id into the gap.
      yield readIdsByIndex(
        snapshot,
        contract,
        owner,
        range(confirmedIds.length, positionCount),
      );
      yield readIdsByIndex(
        snapshot,
        contract,
        owner,
        range(confirmedIds.length),
      );
      break;
    case 'gauge':
      yield readStakedIds(snapshot, contract, owner);
      break;
    case 'singleton':
      yield* searchSingleton(context, contract, owner);
      break;
  }
}

/** Returns confirmedIds and the ids found besides them. Stops as soon as they add up to positionCount. */
export async function listTokenIds(
  context: ReadContext,
  query: TokenIdQuery,
): Promise<number[]> {
  if (query.confirmedIds.length >= query.positionCount) {
    return query.confirmedIds;
  }
  const tokenIds = new Set(query.confirmedIds);
  for await (const foundIds of searchRegistry(context, query)) {
    foundIds.forEach(tokenId => tokenIds.add(tokenId));
    if (tokenIds.size >= query.positionCount) {
      break;
    }
  }
  return [...tokenIds];
}
