import { range } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '../durations';
import type { BlockRange } from './PoolReader';

/** The first block at or after the start of a clock hour. */
export type HourBoundary = { hourStart: number; blockNumber: number };

/** Blocks that all belong to one clock hour. */
export type HourSegment = BlockRange & { hourStart: number };

export function getHourStart(time: number): number {
  return Math.floor(time / HOUR_MS) * HOUR_MS;
}

/** Returns the starts of the 25 clock hours that overlap the day before time, oldest first. */
export function getTrailingHourStarts(time: number): number[] {
  return range(getHourStart(time - DAY_MS), time + 1, HOUR_MS);
}

/** Splits blockRange at boundaries, which are oldest first. Blocks before the first boundary are omitted. */
export function splitIntoHourSegments(
  blockRange: BlockRange,
  boundaries: HourBoundary[],
): HourSegment[] {
  return boundaries
    .map(({ hourStart, blockNumber }, index) => {
      const nextBlockNumber = boundaries[index + 1]?.blockNumber ?? Infinity;
      return {
        hourStart,
        fromBlock: Math.max(blockNumber, blockRange.fromBlock),
        toBlock: Math.min(nextBlockNumber - 1, blockRange.toBlock),
      };
    })
    .filter(segment => segment.fromBlock <= segment.toBlock);
}
