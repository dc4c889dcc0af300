import {
  addressSchema,
  CHECK_PERIOD_MS,
  NETWORKS,
  SECOND_MS,
} from '@rangebell/core';
import { compact, uniq, uniqBy } from 'es-toolkit';
import { slice, toEventSelector } from 'viem';
import { z } from 'zod';
import { isAerodrome } from '../protocols/deployments';
import type { ReadContext } from '../ReadContext';
import { estimateBlockCount } from '../rpc/estimateBlockCount';
import type { Log } from '../rpc/schemas';
import { readAvailableLogs } from './readAvailableLogs';

const RETENTION_MS = 3 * CHECK_PERIOD_MS;
/** A lagging node can omit its newest logs without an error, so those blocks are read again. */
const OVERLAP_MS = 15 * SECOND_MS;
/** Keeps the feed within one cache value. */
const MAX_DEPOSIT_COUNT = 6000;

const DEPOSIT_EVENTS = {
  slipstream: {
    topic: toEventSelector('Deposit(address,uint256,uint128)'),
    ownerTopicIndex: 1,
  },
  aero: {
    topic: toEventSelector('Deposit(address,address,uint256,uint128)'),
    ownerTopicIndex: 2,
  },
};

const depositSchema = z.object({
  owner: addressSchema,
  /** Any contract can emit the event, so this is not necessarily a gauge. */
  stakingAddress: addressSchema,
  blockNumber: z.int(),
});
type Deposit = z.output<typeof depositSchema>;

const feedSchema = z.object({
  lastBlockNumber: z.int(),
  /** Newest first. */
  deposits: z.array(depositSchema),
});

function decodeDeposit({
  address,
  topics,
  blockNumber,
}: Log): Deposit | undefined {
  const event = Object.values(DEPOSIT_EVENTS).find(
    ({ topic }) => topic === topics[0],
  );
  const ownerTopic = event && topics[event.ownerTopicIndex];
  return (
    ownerTopic && {
      owner: slice(ownerTopic, -20),
      stakingAddress: address,
      blockNumber,
    }
  );
}

function pruneDeposits(
  deposits: Deposit[],
  oldestBlockNumber: number,
): Deposit[] {
  return uniqBy(deposits, deposit => deposit.owner + deposit.stakingAddress)
    .filter(deposit => deposit.blockNumber >= oldestBlockNumber)
    .slice(0, MAX_DEPOSIT_COUNT);
}

/** Returns the network's recent gauge deposits. The cursor is shared, so each check reads only the logs since the last one. */
export async function readRecentDeposits({
  snapshot,
  cache,
}: ReadContext): Promise<Deposit[]> {
  const { network, blockNumber } = snapshot;
  const topics = NETWORKS[network].deployments
    .filter(isAerodrome)
    .map(({ protocol }) => DEPOSIT_EVENTS[protocol].topic);
  if (topics.length === 0) {
    return [];
  }

  const cacheKey = `deposits-${network}`;
  const storedFeed = (await cache.get(cacheKey, feedSchema)) ?? {
    lastBlockNumber: 0,
    deposits: [],
  };
  if (storedFeed.lastBlockNumber >= blockNumber) {
    return storedFeed.deposits;
  }

  const oldestBlockNumber =
    blockNumber - estimateBlockCount(network, RETENTION_MS);
  const resumeBlockNumber =
    storedFeed.lastBlockNumber - estimateBlockCount(network, OVERLAP_MS);
  const pages = readAvailableLogs(snapshot, {
    topics: [uniq(topics)],
    fromBlock: Math.max(oldestBlockNumber, resumeBlockNumber, 0),
    order: 'oldestFirst',
  });
  let { lastBlockNumber, deposits } = storedFeed;
  for await (const { logs, toBlock } of pages) {
    lastBlockNumber = Math.max(lastBlockNumber, toBlock);
    deposits = compact(logs.map(decodeDeposit)).reverse().concat(deposits);
  }
  deposits = pruneDeposits(deposits, oldestBlockNumber);
  if (lastBlockNumber > storedFeed.lastBlockNumber) {
    await cache.set(cacheKey, { lastBlockNumber, deposits });
  }
  return deposits;
}
