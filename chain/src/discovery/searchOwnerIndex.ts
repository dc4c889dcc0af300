import type { Address } from '@rangebell/core';
import { range, rangeRight, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { defineView, field } from '../batch/defineView';
import { NFT } from '../protocols/nftViews';
import type { ReadContext } from '../ReadContext';

const PAGE_ID_COUNT = 50_000;
const NO_OWNER = -1;

/** The last two bytes of the owner's address: a tenth of the traffic, for one false match in 65,536 ids. */
const OWNER_SUFFIX = defineView(
  'ownerOf(uint256)',
  { suffix: field.uint16(0) },
  { typicalGas: 4000 },
);

const pageSchema = z.object({
  firstTokenId: z.int(),
  /** Transfers after this block may be missing. */
  blockNumber: z.int(),
  ownerSuffixes: z.array(z.number()),
});
type Page = z.output<typeof pageSchema>;

type OwnerIndex = ReadContext & {
  managerAddress: Address;
  nextTokenId: number;
};

function getCacheKey(
  { snapshot, managerAddress }: OwnerIndex,
  firstTokenId: number,
): string {
  return `owners-${snapshot.network}-${managerAddress}-${firstTokenId}`;
}

function createEmptyPage({ block }: OwnerIndex, firstTokenId: number): Page {
  return { firstTokenId, blockNumber: block.number, ownerSuffixes: [] };
}

/** Reads the owners that page lacks and stores the result. Returns page itself when it lacks none. */
async function completePage(index: OwnerIndex, page: Page): Promise<Page> {
  const { firstTokenId, ownerSuffixes } = page;
  const tokenIds = range(
    firstTokenId + ownerSuffixes.length,
    Math.min(firstTokenId + PAGE_ID_COUNT, index.nextTokenId),
  );
  if (tokenIds.length === 0) {
    return page;
  }
  const results = await index.snapshot.fork().callAll(
    tokenIds.map(tokenId => ({
      view: OWNER_SUFFIX,
      target: index.managerAddress,
      args: [tokenId],
    })),
  );
  const newSuffixes = results.map(({ value }) => value?.suffix ?? NO_OWNER);
  const completedPage = {
    ...page,
    ownerSuffixes: ownerSuffixes.concat(newSuffixes),
  };
  await index.cache.set(getCacheKey(index, firstTokenId), completedPage);
  return completedPage;
}

/** Yields the stored pages, newest ids first. Then empties each outdated page, longest unswept first, to find transfers. */
async function* listPages(index: OwnerIndex): AsyncGenerator<Page> {
  const outdatedPages: Page[] = [];
  for (const firstTokenId of rangeRight(0, index.nextTokenId, PAGE_ID_COUNT)) {
    const page = await index.cache.get(
      getCacheKey(index, firstTokenId),
      pageSchema,
    );
    if (page && page.blockNumber < index.block.number) {
      outdatedPages.push({ ...page, ownerSuffixes: [] });
    }
    yield page ?? createEmptyPage(index, firstTokenId);
  }
  for (const { firstTokenId } of sortBy(outdatedPages, ['blockNumber'])) {
    yield createEmptyPage(index, firstTokenId);
  }
}

/**
 * Yields token ids that owner may hold, from an index of ownerOf that all wallets share.
 * Each page is stored once swept, so a search that times out resumes in the next read.
 */
export async function* searchOwnerIndex(
  context: ReadContext,
  managerAddress: Address,
  owner: Address,
): AsyncGenerator<number[]> {
  const deadline = Date.now() + context.sweepTimeoutMs;
  const next = await context.snapshot.read(NFT.nextTokenId, managerAddress);
  const index = { ...context, managerAddress, nextTokenId: next?.tokenId ?? 0 };
  const ownerSuffix = parseInt(owner.slice(-4), 16);

  for await (const page of listPages(index)) {
    const completedPage = await completePage(index, page);
    yield completedPage.ownerSuffixes.flatMap((suffix, offset) =>
      suffix === ownerSuffix ? [page.firstTokenId + offset] : [],
    );
    if (completedPage !== page && Date.now() >= deadline) {
      return;
    }
  }
}
