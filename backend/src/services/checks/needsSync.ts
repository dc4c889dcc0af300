import {
  getRangeZone,
  type NetworkId,
  type PoolTicks,
  type WalletsCheck,
} from '@rangebell/core';
import { getNetworkWatch, type WatchRecord } from '../../db/watchRecords';
import { isExpired } from '../sync/watchEntries';

/** A pool whose tick could not be read may have changed too. */
export function mayHaveChangedZone(
  record: WatchRecord,
  network: NetworkId,
  { tickByPoolAddress }: PoolTicks,
): boolean {
  return getNetworkWatch(record, network)
    .entries.filter(entry => entry.zone !== 'closed')
    .some(entry => {
      const tick = tickByPoolAddress.get(entry.poolAddress);
      return (
        tick === undefined ||
        getRangeZone(entry, tick, record.nearEdgePercent, entry.zone) !==
          entry.zone
      );
    });
}

export function needsSync(
  record: WatchRecord,
  network: NetworkId,
  check: WalletsCheck,
  now: number,
): boolean {
  const { entries, scan } = getNetworkWatch(record, network);
  return (
    scan?.state !== 'done' ||
    // Another of the user's wallets took a position over.
    scan.positionCount !== entries.length ||
    check.changedOwners.has(record.address) ||
    check.unreadableOwners.has(record.address) ||
    entries.some(entry => isExpired(entry, now)) ||
    mayHaveChangedZone(record, network, check)
  );
}
