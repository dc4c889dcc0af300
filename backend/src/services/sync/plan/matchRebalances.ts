import { DAY_MS, getPositionId, type NetworkId } from '@rangebell/core';
import { groupBy } from 'es-toolkit';
import type { WatchEntry } from '../../../db/networkWatch';

const REBALANCE_WINDOW_MS = DAY_MS;

export type Rebalance = { closedId: string; openedId: string };

function findPair(candidates: WatchEntry[]) {
  const closed = candidates.find(entry => entry.zone === 'closed');
  const opened = candidates.find(entry => entry.zone !== 'closed');
  return closed && opened && candidates.length === 2
    ? [{ closed, opened }]
    : [];
}

/**
 * Finds the pools in which exactly one position closed and exactly one opened within a day.
 * In the returned entries, the matched positions are no longer candidates.
 */
export function matchRebalances(
  network: NetworkId,
  entries: WatchEntry[],
  now: number,
): { rebalances: Rebalance[]; entries: WatchEntry[] } {
  const candidates = entries.filter(
    ({ rebalanceCandidateAt }) =>
      rebalanceCandidateAt !== null &&
      now - rebalanceCandidateAt <= REBALANCE_WINDOW_MS,
  );
  const pairs = Object.values(
    groupBy(candidates, entry => entry.poolAddress),
  ).flatMap(findPair);
  const matched = new Set(pairs.flatMap(pair => [pair.closed, pair.opened]));
  return {
    rebalances: pairs.map(({ closed, opened }) => ({
      closedId: getPositionId(network, closed),
      openedId: getPositionId(network, opened),
    })),
    entries: entries.map(entry =>
      matched.has(entry) ? { ...entry, rebalanceCandidateAt: null } : entry,
    ),
  };
}
