import type { NetworkId, NetworkScan, WalletReading } from '@rangebell/core';
import { isEqual } from 'es-toolkit';
import type { NetworkWatch } from '../../../db/networkWatch';
import { appendZoneChanges } from '../../../db/outboxes';
import { POSITIONS_PER_TRANSACTION } from '../../../db/positions';
import {
  getNetworkWatch,
  updateNetworkWatch,
  type WatchRecord,
} from '../../../db/watchRecords';
import { applyPlan } from './applyPlan';
import { diffPositions, type PositionDiff } from '../plan/diffPositions';
import { planCommit } from '../plan/planCommit';
import { readStoredPositions } from './readStoredPositions';
import { runSerialTransaction, type SyncSession } from '../syncSession';
import { saveRecord, type WalletTransaction } from '../walletTransaction';

type Commit = {
  session: SyncSession;
  network: NetworkId;
  reading: WalletReading;
  rewriteFigures: boolean;
};

function getScanResult(
  { entries, hasFullScan }: NetworkWatch,
  reading: WalletReading,
): Pick<NetworkWatch, 'scan' | 'hasFullScan'> {
  const missingCount = reading.unreadable.length + reading.unlistedCount;
  const scan: NetworkScan = {
    state: missingCount === 0 ? 'done' : 'incomplete',
    positionCount: entries.length,
    missingCount,
  };
  return { scan, hasFullScan: hasFullScan || missingCount === 0 };
}

/** Most wallets hold nothing on most networks, and confirming that needs no transaction. */
function isStillEmpty(watch: NetworkWatch, reading: WalletReading): boolean {
  return (
    watch.entries.length === 0 &&
    reading.positions.length === 0 &&
    isEqual(watch.scan, getScanResult(watch, reading).scan)
  );
}

async function writeDiffs(
  locked: WalletTransaction,
  { session, network, reading }: Commit,
  diffs: PositionDiff[],
) {
  const { db, transaction, record, now } = locked;
  const [stored, { prices, unwatchedMs }] = await Promise.all([
    readStoredPositions(
      locked,
      diffs.map(diff => diff.positionId),
    ),
    session.loadFigureInputs(network),
  ]);
  const plan = planCommit(record, diffs, stored, {
    network,
    walletId: record.address,
    blockNumber: reading.block.number,
    now,
    isFirstScan: !getNetworkWatch(record, network).hasFullScan,
    prices,
    unwatchedMs: unwatchedMs + record.pausedMs,
  });
  await applyPlan(locked, plan);
  const needsDelivery = appendZoneChanges(
    db,
    transaction,
    record.userId,
    plan.zoneChanges,
    now,
  );
  return { entries: plan.entries, needsDelivery };
}

/**
 * Diffs inside the transaction, because another sync may have committed since the chain read.
 * handledIds are the positions of this commit's earlier transactions.
 */
async function commitNextBatch(
  locked: WalletTransaction,
  commit: Commit,
  handledIds: Set<string>,
) {
  const { record, now } = locked;
  const { network, reading, rewriteFigures } = commit;
  const stored = getNetworkWatch(record, network);
  if (reading.block.number < stored.blockNumber) {
    return null;
  }
  const diffs = diffPositions(stored.entries, reading, {
    network,
    nearEdgePercent: record.nearEdgePercent,
    rewriteFigures,
    now,
  }).filter(diff => !handledIds.has(diff.positionId));
  const batch = diffs.slice(0, POSITIONS_PER_TRANSACTION);
  const isLastBatch = batch.length === diffs.length;

  const { entries, needsDelivery } =
    batch.length > 0
      ? await writeDiffs(locked, commit, batch)
      : { entries: stored.entries, needsDelivery: false };
  const watch = { ...stored, entries, blockNumber: reading.block.number };
  const updated = updateNetworkWatch(record, network, {
    ...watch,
    ...(isLastBatch && getScanResult(watch, reading)),
  });
  return {
    record: saveRecord(locked, updated),
    batch,
    isLastBatch,
    needsDelivery,
  };
}

/**
 * Stores a reading and returns the newest record. Each transaction writes positions, watch record
 * and outbox together, so a crash between two of them only leaves work for the next check.
 */
export async function commitReading(
  initialRecord: WatchRecord,
  commit: Commit,
): Promise<WatchRecord> {
  const { session, network, reading } = commit;
  const handledIds = new Set<string>();
  let record = initialRecord;
  let isDone = isStillEmpty(getNetworkWatch(record, network), reading);
  while (!isDone) {
    const result = await runSerialTransaction(session, record, locked =>
      commitNextBatch(locked, commit, handledIds),
    );
    if (!result) {
      break;
    }
    result.batch.forEach(diff => handledIds.add(diff.positionId));
    session.stats.changeCount += result.batch.length;
    if (result.needsDelivery) {
      session.userIdsToAlert.add(record.userId);
    }
    record = result.record;
    isDone = result.isLastBatch;
  }
  return record;
}
