import { range } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '../durations';
import type { BlockRange } from './PoolReader';

/** Progress is stored per segment, and a slow provider cannot serve Base's 18,000 blocks an hour within one run. */
const MAX_SEGMENT_BLOCK_COUNT = 5000;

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
  return boundaries.flatMap(({ hourStart, blockNumber }, index) => {
    const nextBlockNumber = boundaries[index + 1]?.blockNumber ?? Infinity;
    const firstBlock = Math.max(blockNumber, blockRange.fromBlock);
    const lastBlock = Math.min(nextBlockNumber - 1, blockRange.toBlock);
    return range(firstBlock, lastBlock + 1, MAX_SEGMENT_BLOCK_COUNT).map(
      fromBlock => ({
        hourStart,
        fromBlock,
        toBlock: Math.min(fromBlock + MAX_SEGMENT_BLOCK_COUNT - 1, lastBlock),
      }),
    );
  });
}
