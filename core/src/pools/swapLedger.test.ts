import { HOUR_MS } from '../durations';
import { appendSegment, EMPTY_SWAP_LEDGER, sumTrailingDay } from './swapLedger';

/** Appends one block with $100 of volume per listed hour. */
function buildLedger(hours: number[]) {
  return hours.reduce(
    (ledger, hour, index) =>
      appendSegment(
        ledger,
        { hourStart: hour * HOUR_MS, fromBlock: index, toBlock: index },
        { volumeUsd: 100, feesUsd: 1 },
      ),
    EMPTY_SWAP_LEDGER,
  );
}

describe('appendSegment', () => {
  it('merges segments of the same hour', () => {
    expect(buildLedger([0, 0]).buckets).toEqual([
      { hourStart: 0, volumeUsd: 200, feesUsd: 2 },
    ]);
  });

  it('moves the cursor past a segment without swaps', () => {
    const segment = { hourStart: 0, fromBlock: 0, toBlock: 9 };
    expect(appendSegment(EMPTY_SWAP_LEDGER, segment, null)).toEqual({
      cursorBlock: 10,
      buckets: [],
    });
  });

  it('drops buckets that no longer overlap the last day', () => {
    const hours = buildLedger([0, 1, 25]).buckets.map(
      bucket => bucket.hourStart / HOUR_MS,
    );
    expect(hours).toEqual([1, 25]);
  });
});

describe('sumTrailingDay', () => {
  it('prorates the bucket in which the day starts', () => {
    const head = { number: 2, time: 24.25 * HOUR_MS };
    expect(sumTrailingDay(buildLedger([0, 12, 24]), head)).toEqual({
      volumeUsd: 275,
      feesUsd: 2.75,
    });
  });

  it('is unknown while the head block is not counted', () => {
    expect(
      sumTrailingDay(buildLedger([0]), { number: 1, time: HOUR_MS }),
    ).toBeNull();
  });

  it('is zero after a counted day without swaps', () => {
    const ledger = { cursorBlock: 6, buckets: [] };
    expect(sumTrailingDay(ledger, { number: 5, time: 0 })).toEqual({
      volumeUsd: 0,
      feesUsd: 0,
    });
  });
});
