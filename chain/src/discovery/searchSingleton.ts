import { CHECK_PERIOD_MS, type Address } from '@rangebell/core';
import { pad, toEventSelector } from 'viem';
import type { Snapshot } from '../batch/Snapshot';
import { getDeployment } from '../protocols/deployments';
import { NFT } from '../protocols/nftViews';
import type { ReadContext } from '../ReadContext';
import { estimateBlockCount } from '../rpc/estimateBlockCount';
import { RpcError } from '../rpc/RpcError';
import { readAvailableLogs } from './readAvailableLogs';
import { searchOwnerIndex } from './searchOwnerIndex';

const TRANSFER_TOPIC = toEventSelector('Transfer(address,address,uint256)');
/** Past this many pages, the owner index is the cheaper way. */
const MAX_LOG_PAGE_COUNT = 32;
const RECENT_TRANSFER_MS = 2 * CHECK_PERIOD_MS;

/** Yields the ids of NFTs that were sent to owner, newest first. */
async function* searchTransferLogs(
  snapshot: Snapshot,
  managerAddress: Address,
  owner: Address,
  { fromBlock, maxPageCount }: { fromBlock: number; maxPageCount: number },
): AsyncGenerator<number[]> {
  const pages = readAvailableLogs(snapshot, {
    address: managerAddress,
    topics: [TRANSFER_TOPIC, null, pad(owner)],
    fromBlock,
    order: 'newestFirst',
  });
  let pageCount = 0;
  for await (const { logs } of pages) {
    yield logs.map(({ topics }) => Number(topics[3]));
    pageCount += 1;
    if (pageCount > maxPageCount) {
      return;
    }
  }
}

async function filterHeldIds(
  snapshot: Snapshot,
  managerAddress: Address,
  owner: Address,
  tokenIds: number[],
): Promise<number[]> {
  const results = await Promise.all(
    tokenIds.map(tokenId =>
      snapshot.read(NFT.ownerOf, managerAddress, tokenId),
    ),
  );
  return tokenIds.filter((_, index) => results[index]?.holder === owner);
}

/** Yields ids that owner holds on a manager that cannot enumerate them. It may end before it has found all. */
export async function* searchSingleton(
  context: ReadContext,
  managerAddress: Address,
  owner: Address,
): AsyncGenerator<number[]> {
  const { snapshot } = context;
  const { startBlock } = getDeployment(snapshot.network, managerAddress);
  const recentBlock =
    snapshot.blockNumber -
    estimateBlockCount(snapshot.network, RECENT_TRANSFER_MS);
  const searches = [
    searchTransferLogs(snapshot, managerAddress, owner, {
      fromBlock: startBlock,
      maxPageCount: MAX_LOG_PAGE_COUNT,
    }),
    searchOwnerIndex(context, managerAddress, owner),
    // With millions of ids, the index takes hours to notice that an old one changed owner.
    searchTransferLogs(snapshot, managerAddress, owner, {
      fromBlock: Math.max(startBlock, recentBlock),
      maxPageCount: Infinity,
    }),
  ];
  try {
    for (const search of searches) {
      for await (const candidateIds of search) {
        yield await filterHeldIds(
          snapshot,
          managerAddress,
          owner,
          candidateIds,
        );
      }
    }
  } catch (error) {
    // A sweep that exhausts the provider leaves a shortfall and keeps the wallet's other positions.
    if (!(error instanceof RpcError) || error.kind === 'missing_block') {
      throw error;
    }
  }
}
