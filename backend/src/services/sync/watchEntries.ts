import {
  DAY_MS,
  getRangeZone,
  type NetworkId,
  type PositionReading,
  type WalletQuery,
} from '@rangebell/core';
import type { WatchEntry } from '../../db/networkWatch';
import { getNetworkWatch, type WatchRecord } from '../../db/watchRecords';

const BURNED_RETENTION_MS = 7 * DAY_MS;

export function isExpired({ burnedAt }: WatchEntry, now: number): boolean {
  return burnedAt !== null && now - burnedAt >= BURNED_RETENTION_MS;
}

export function hasUncollectedTokens(reading: PositionReading): boolean {
  return (
    reading.feesUncollected0 > 0n ||
    reading.feesUncollected1 > 0n ||
    (reading.reward?.amount ?? 0n) > 0n
  );
}

export function toWatchEntry(
  reading: PositionReading,
  previous: WatchEntry | undefined,
  nearEdgePercent: number | null,
): WatchEntry {
  return {
    managerAddress: reading.managerAddress,
    positionKey: reading.positionKey,
    poolAddress: reading.poolAddress,
    tickLower: reading.tickLower,
    tickUpper: reading.tickUpper,
    liquidity: reading.liquidity,
    stakingAddress: reading.stakingAddress,
    zone: getRangeZone(
      reading,
      reading.currentTick,
      nearEdgePercent,
      previous?.zone ?? null,
    ),
    archived: reading.liquidity === 0n && !hasUncollectedTokens(reading),
    stale: false,
    burnedAt: null,
    rebalanceCandidateAt: previous?.rebalanceCandidateAt ?? null,
  };
}

export function toWalletQuery(
  record: WatchRecord,
  network: NetworkId,
): WalletQuery {
  const { entries } = getNetworkWatch(record, network);
  return {
    owner: record.address,
    knownPositions: entries.filter(entry => entry.burnedAt === null),
  };
}
