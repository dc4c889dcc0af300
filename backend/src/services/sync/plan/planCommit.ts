import { getPositionId, type ZoneChange } from '@rangebell/core';
import type { WatchEntry } from '../../../db/networkWatch';
import type { TransferredPosition } from '../../../db/transferredPositions';
import {
  getNetworkWatch,
  updateNetworkWatch,
  type WatchRecord,
} from '../../../db/watchRecords';
import type { PositionDiff } from './diffPositions';
import { matchRebalances, type Rebalance } from './matchRebalances';
import {
  planChange,
  type PositionRemoval,
  type PositionWrite,
} from './planChange';
import type { Observation } from './positionDocuments';
import type { StoredPositions } from '../commit/readStoredPositions';

export type CommitPlan = {
  /** The wallet's entries on this network after the commit. */
  entries: WatchEntry[];
  writes: PositionWrite[];
  removals: PositionRemoval[];
  zoneChanges: ZoneChange[];
  rebalances: Rebalance[];
  restored: TransferredPosition[];
  /**
   * The senders' records without the positions that this wallet took over. Each position is thus
   * in one record only, and a sender's later sync cannot remove it.
   */
  senderRecords: WatchRecord[];
};

export function planCommit(
  record: WatchRecord,
  diffs: PositionDiff[],
  stored: StoredPositions,
  observation: Observation,
): CommitPlan {
  const { network, now } = observation;
  const changes = diffs.flatMap(
    diff =>
      planChange(diff, stored.positionById.get(diff.positionId), observation) ??
      [],
  );
  const writes = changes.filter(change => change.action === 'write');
  const changedIds = new Set(changes.map(change => change.positionId));
  const listUnchangedEntries = (source: WatchRecord) =>
    getNetworkWatch(source, network).entries.filter(
      entry => !changedIds.has(getPositionId(network, entry)),
    );
  const entries = [
    ...listUnchangedEntries(record),
    ...writes.map(write => write.entry),
  ];

  return {
    ...matchRebalances(network, entries, now),
    writes,
    removals: changes.filter(change => change.action === 'remove'),
    zoneChanges: writes.map(({ positionId, previousZone, entry }) => ({
      positionId,
      from: previousZone,
      to: entry.zone,
    })),
    restored: stored.transferred.filter(copy =>
      changedIds.has(copy.position.id),
    ),
    senderRecords: stored.senderRecords.map(sender =>
      updateNetworkWatch(sender, network, {
        entries: listUnchangedEntries(sender),
      }),
    ),
  };
}
