import { range } from 'es-toolkit';
import { HOUR_MS } from '../durations';
import { getTrailingHourStarts, splitIntoHourSegments } from './hours';

describe('getTrailingHourStarts', () => {
  it.each([30, 30.5])('covers the day before hour %d', hour => {
    expect(getTrailingHourStarts(hour * HOUR_MS)).toEqual(
      range(6, 31).map(index => index * HOUR_MS),
    );
  });
});

describe('splitIntoHourSegments', () => {
  const boundaries = [100, 200, 200, 300].map((blockNumber, hour) => ({
    hourStart: hour * HOUR_MS,
    blockNumber,
  }));

  it('starts at the first boundary and skips an hour without blocks', () => {
    expect(
      splitIntoHourSegments({ fromBlock: 0, toBlock: 320 }, boundaries),
    ).toEqual([
      { hourStart: 0, fromBlock: 100, toBlock: 199 },
      { hourStart: 2 * HOUR_MS, fromBlock: 200, toBlock: 299 },
      { hourStart: 3 * HOUR_MS, fromBlock: 300, toBlock: 320 },
    ]);
  });

  it('resumes within an hour', () => {
    expect(
      splitIntoHourSegments({ fromBlock: 310, toBlock: 320 }, boundaries),
    ).toEqual([{ hourStart: 3 * HOUR_MS, fromBlock: 310, toBlock: 320 }]);
  });

  it('splits an hour of more than 5,000 blocks', () => {
    expect(
      splitIntoHourSegments({ fromBlock: 300, toBlock: 5300 }, boundaries),
    ).toEqual([
      { hourStart: 3 * HOUR_MS, fromBlock: 300, toBlock: 5299 },
      { hourStart: 3 * HOUR_MS, fromBlock: 5300, toBlock: 5300 },
    ]);
  });

  it('returns nothing without new blocks', () => {
    expect(
      splitIntoHourSegments({ fromBlock: 321, toBlock: 320 }, boundaries),
    ).toEqual([]);
  });
});
