import { DAY_MS, HOUR_MS } from '../durations';
import { mergePricePoints } from './mergePricePoints';

const buildPoint = (hour: number, tick = 0) => ({ time: hour * HOUR_MS, tick });

describe('mergePricePoints', () => {
  it('sorts backfilled points and leaves gaps unfilled', () => {
    expect(mergePricePoints([buildPoint(5)], [buildPoint(1)], DAY_MS)).toEqual([
      buildPoint(1),
      buildPoint(5),
    ]);
  });

  it('keeps the stored point of an hour', () => {
    expect(
      mergePricePoints([buildPoint(1, 10)], [buildPoint(1, 20)], DAY_MS),
    ).toEqual([buildPoint(1, 10)]);
  });

  it('drops points older than seven days', () => {
    expect(
      mergePricePoints([buildPoint(23), buildPoint(24)], [], 8 * DAY_MS),
    ).toEqual([buildPoint(24)]);
  });
});
