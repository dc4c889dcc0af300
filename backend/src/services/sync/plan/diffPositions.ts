import {
  getPositionId,
  type NetworkId,
  type PositionReading,
  type PositionRef,
  type WalletReading,
} from '@rangebell/core';
import { isEqual, partition } from 'es-toolkit';
import type { WatchEntry } from '../../../db/networkWatch';
import { isExpired, toWatchEntry } from '../watchEntries';

export type ReadDiff = {
  kind: 'read';
  positionId: string;
  /** Undefined when the wallet did not hold the position before. */
  previous: WatchEntry | undefined;
  current: WatchEntry;
  reading: PositionReading;
};

/** A known position that has no reading. */
export type MissingDiff = {
  kind: 'burned' | 'transferred' | 'unreadable' | 'expired';
  positionId: string;
  previous: WatchEntry;
};

export type PositionDiff = ReadDiff | MissingDiff;

type DiffOptions = {
  network: NetworkId;
  nearEdgePercent: number | null;
  rewriteFigures: boolean;
  now: number;
};

/** Lists the positions whose documents must be written or removed. Real changes come first. */
export function diffPositions(
  entries: WatchEntry[],
  wallet: WalletReading,
  { network, nearEdgePercent, rewriteFigures, now }: DiffOptions,
): PositionDiff[] {
  const getId = (position: PositionRef) => getPositionId(network, position);
  const entryById = new Map(entries.map(entry => [getId(entry), entry]));

  function toReadDiff(reading: PositionReading): ReadDiff {
    const positionId = getId(reading);
    const previous = entryById.get(positionId);
    const current = toWatchEntry(reading, previous, nearEdgePercent);
    return { kind: 'read', positionId, previous, current, reading };
  }

  function toMissingDiffs(kind: MissingDiff['kind'], refs: PositionRef[]) {
    return refs.map(getId).flatMap((positionId): MissingDiff[] => {
      const previous = entryById.get(positionId);
      return previous ? [{ kind, positionId, previous }] : [];
    });
  }

  const [unchanged, changed] = partition(
    wallet.positions.map(toReadDiff),
    diff => isEqual(diff.previous, diff.current),
  );
  return [
    ...changed,
    ...toMissingDiffs('transferred', wallet.transferred),
    ...toMissingDiffs('burned', wallet.burned).filter(
      ({ previous }) => previous.burnedAt === null,
    ),
    ...toMissingDiffs('unreadable', wallet.unreadable).filter(
      ({ previous }) => !previous.stale && !previous.archived,
    ),
    ...toMissingDiffs(
      'expired',
      entries.filter(entry => isExpired(entry, now)),
    ),
    ...unchanged.filter(({ current }) => rewriteFigures && !current.archived),
  ];
}
