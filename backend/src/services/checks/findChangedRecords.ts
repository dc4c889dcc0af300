import type { Block, NetworkId, WalletQuery } from '@rangebell/core';
import { countBy, uniqBy } from 'es-toolkit';
import type { WatchRecord } from '../../db/watchRecords';
import { createReadOptions, type SyncSession } from '../sync/syncSession';
import { toWalletQuery } from '../sync/watchEntries';
import { needsSync } from './needsSync';

function getFingerprint({ owner, knownPositions }: WalletQuery): string {
  const positions = knownPositions.map(known =>
    [
      known.managerAddress,
      known.positionKey,
      known.liquidity,
      known.stakingAddress,
    ].join(),
  );
  return [owner, ...positions.sort()].join();
}

/** The owners whose watchers have different positions on record, so that one comparison cannot serve all. */
function findDivergentOwners(queries: WalletQuery[]) {
  const distinctQueries = uniqBy(queries, getFingerprint);
  const queryCountByOwner = countBy(distinctQueries, query => query.owner);
  return new Set(
    distinctQueries
      .map(query => query.owner)
      .filter(owner => queryCountByOwner[owner] !== 1),
  );
}

/** Compares records with the chain in one batch. An address that several users watch is read once. */
export async function findChangedRecords(
  session: SyncSession,
  network: NetworkId,
  records: WatchRecord[],
): Promise<{ block: Block; changedRecords: WatchRecord[] }> {
  const { chainReader, getNow } = session.context;
  const queries = records.map(record => toWalletQuery(record, network));
  const check = await chainReader.checkWallets(
    network,
    uniqBy(queries, query => query.owner),
    createReadOptions(session),
  );
  const divergentOwners = findDivergentOwners(queries);
  const changedRecords = records.filter(
    record =>
      divergentOwners.has(record.address) ||
      needsSync(record, network, check, getNow()),
  );
  return { block: check.block, changedRecords };
}
