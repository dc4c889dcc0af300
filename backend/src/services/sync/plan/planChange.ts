import {
  getAssumedPreviousZone,
  getZoneStatus,
  type RangeZone,
} from '@rangebell/core';
import type { WatchEntry } from '../../../db/networkWatch';
import type { StoredPosition } from '../../../db/positions';
import type { MissingDiff, PositionDiff, ReadDiff } from './diffPositions';
import {
  toBurnedPosition,
  toStoredPosition,
  type Observation,
} from './positionDocuments';
import { hasUncollectedTokens } from '../watchEntries';

export type PositionWrite = {
  action: 'write';
  positionId: string;
  position: StoredPosition;
  entry: WatchEntry;
  previousZone: RangeZone;
};

export type PositionRemoval = {
  action: 'remove';
  positionId: string;
  /** Set when the NFT was sent away, so that a receiving wallet can restore it. */
  transferredPosition?: StoredPosition;
};

type PositionChange = PositionWrite | PositionRemoval;

function getPreviousZone(
  { previous, current, reading }: ReadDiff,
  stored: StoredPosition | undefined,
  { isFirstScan }: Observation,
): RangeZone {
  if (previous) {
    return previous.zone;
  }
  if (stored) {
    // It came from another of the user's wallets, so only a new status is news.
    const hasSameStatus = stored.status === getZoneStatus(current.zone);
    return hasSameStatus ? current.zone : stored.status;
  }
  const hasEarnings = hasUncollectedTokens(reading);
  return getAssumedPreviousZone(current.zone, { isFirstScan, hasEarnings });
}

/** Stamps an entry that was seen to open or close. */
function markRebalanceCandidate(
  entry: WatchEntry,
  stored: StoredPosition | undefined,
  { isFirstScan, now }: Observation,
): WatchEntry {
  const isOpen = entry.zone !== 'closed';
  const hasOpenedOrClosed = stored
    ? isOpen !== (stored.status !== 'closed')
    : isOpen && !isFirstScan;
  return hasOpenedOrClosed ? { ...entry, rebalanceCandidateAt: now } : entry;
}

function planRead(
  diff: ReadDiff,
  stored: StoredPosition | undefined,
  observation: Observation,
): PositionWrite {
  return {
    action: 'write',
    positionId: diff.positionId,
    position: toStoredPosition(diff, stored, observation),
    entry: markRebalanceCandidate(diff.current, stored, observation),
    previousZone: getPreviousZone(diff, stored, observation),
  };
}

function planBurn(
  { positionId, previous }: MissingDiff,
  stored: StoredPosition,
  observation: Observation,
): PositionWrite {
  const entry: WatchEntry = {
    ...previous,
    liquidity: 0n,
    stakingAddress: null,
    zone: 'closed',
    archived: true,
    stale: false,
    burnedAt: observation.now,
  };
  return {
    action: 'write',
    positionId,
    position: toBurnedPosition(stored, observation),
    entry: markRebalanceCandidate(entry, stored, observation),
    previousZone: previous.zone,
  };
}

function planStaleMark(
  { positionId, previous }: MissingDiff,
  stored: StoredPosition,
): PositionWrite {
  return {
    action: 'write',
    positionId,
    position: { ...stored, stale: true },
    entry: { ...previous, stale: true },
    previousZone: previous.zone,
  };
}

/** Returns null when the document must stay as it is. */
export function planChange(
  diff: PositionDiff,
  stored: StoredPosition | undefined,
  observation: Observation,
): PositionChange | null {
  const { positionId } = diff;
  // Another of the user's wallets has stored the position from a newer block.
  if (stored && stored.blockNumber > observation.blockNumber) {
    return null;
  }
  if (diff.kind === 'read') {
    return planRead(diff, stored, observation);
  }
  if (diff.kind === 'unreadable') {
    return stored ? planStaleMark(diff, stored) : null;
  }
  if (!stored || diff.kind === 'expired') {
    return { action: 'remove', positionId };
  }
  return diff.kind === 'burned'
    ? planBurn(diff, stored, observation)
    : { action: 'remove', positionId, transferredPosition: stored };
}
