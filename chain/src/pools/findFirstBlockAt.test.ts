import fc from 'fast-check';
import { findFirstBlockAt } from './findFirstBlockAt';

/** times holds each block's time, or null for a block that the node does not keep. */
function searchBlocks(times: (number | null)[], time: number) {
  async function readBlock(number: number) {
    const blockTime = times[number] ?? null;
    return blockTime === null ? null : { number, time: blockTime };
  }
  const head = { number: times.length - 1, time: times.at(-1) ?? 0 };
  return findFirstBlockAt({ network: 'ethereum', readBlock }, time, head);
}

describe('findFirstBlockAt', () => {
  it('agrees with a linear search for irregular and repeated timestamps', async () => {
    const timeArbitrary = fc.nat({ max: 60 }).map(step => step * 5000);
    await fc.assert(
      fc.asyncProperty(
        fc.array(timeArbitrary, { size: 'medium' }),
        timeArbitrary,
        async (blockTimes, time) => {
          const times = [...blockTimes, 300_000].sort(
            (first, second) => first - second,
          );

          expect(await searchBlocks(times, time)).toBe(
            times.findIndex(blockTime => blockTime >= time),
          );
        },
      ),
      { seed: 1 },
    );
  });

  it('stops at the oldest block that the node keeps', async () => {
    expect(await searchBlocks([null, null, 5000, 6000], 0)).toBe(2);
  });
});
