import { clamp, partition, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { DAY_MS, HOUR_MS } from '../durations';
import type { Block } from '../ports';
import type { HourSegment } from './hours';
import type { SwapValues } from './poolValues';

/** One pool's hourly swap totals. The cursor and the buckets always change together, so no block counts twice. */
export const swapLedgerSchema = z.object({
  /** The first block that is not counted yet. */
  cursorBlock: z.int(),
  buckets: z.array(
    z.object({
      hourStart: z.number(),
      volumeUsd: z.number(),
      feesUsd: z.number(),
    }),
  ),
});
export type SwapLedger = z.output<typeof swapLedgerSchema>;

export const EMPTY_SWAP_LEDGER: SwapLedger = { cursorBlock: 0, buckets: [] };

/** Adds the swaps of segment, or only moves the cursor when values is null. Drops expired buckets. */
export function appendSegment(
  ledger: SwapLedger,
  { hourStart, toBlock }: HourSegment,
  values: SwapValues | null,
): SwapLedger {
  const cursorBlock = toBlock + 1;
  const buckets = ledger.buckets.filter(
    bucket => bucket.hourStart >= hourStart - DAY_MS,
  );
  if (values === null) {
    return { cursorBlock, buckets };
  }
  const [[openBucket], closedBuckets] = partition(
    buckets,
    bucket => bucket.hourStart === hourStart,
  );
  const volumeUsd = (openBucket?.volumeUsd ?? 0) + values.volumeUsd;
  const feesUsd = (openBucket?.feesUsd ?? 0) + values.feesUsd;
  return {
    cursorBlock,
    buckets: [...closedBuckets, { hourStart, volumeUsd, feesUsd }],
  };
}

/** Sums the 24 hours before head, prorating the oldest bucket. Returns null until the cursor has passed head. */
export function sumTrailingDay(
  ledger: SwapLedger,
  head: Block,
): SwapValues | null {
  if (ledger.cursorBlock <= head.number) {
    return null;
  }
  const windowStart = head.time - DAY_MS;
  const sumField = (field: keyof SwapValues) =>
    sumBy(ledger.buckets, bucket => {
      const overlapMs = bucket.hourStart + HOUR_MS - windowStart;
      return bucket[field] * clamp(overlapMs / HOUR_MS, 0, 1);
    });
  return { volumeUsd: sumField('volumeUsd'), feesUsd: sumField('feesUsd') };
}
