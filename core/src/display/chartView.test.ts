import { buildPool } from '../../../test/fixtures';
import { HOUR_MS } from '../durations';
import { getChartView } from './chartView';

const updatedAt = Date.UTC(2027, 0, 5, 14);
const pool = buildPool({ token0Decimals: 6, currentTick: 100 });

function buildPoint(hoursAgo: number, tick: number) {
  return { time: updatedAt - hoursAgo * HOUR_MS, tick };
}

const history = [buildPoint(2, 0), buildPoint(1, 25)];

test('the line runs from the first point to the current price', () => {
  expect(getChartView(pool, history, { updatedAt })?.segments).toEqual([
    [
      { x: 0, y: 0 },
      { x: 0.5, y: 0.25 },
      { x: 1, y: 1 },
    ],
  ]);
});

test('flipping turns a rise into a fall', () => {
  const view = getChartView(pool, history, { updatedAt, isFlipped: true });
  expect(view?.segments.flat().map(point => point.y)).toEqual([1, 0.75, 0]);
});

test('a missing hour splits the line', () => {
  const view = getChartView(
    pool,
    [buildPoint(5, 0), buildPoint(4, 0), ...history],
    { updatedAt },
  );
  expect(view?.segments.map(segment => segment.length)).toEqual([2, 3]);
});

test('points older than 7 days are left out', () => {
  const view = getChartView(pool, [buildPoint(169, 0), ...history], {
    updatedAt,
  });
  expect(view?.startTime).toBe(updatedAt - 2 * HOUR_MS);
});

test('an unreliable current price is not drawn', () => {
  const drainedPool = { ...pool, currentTick: 887271, priceReliable: false };
  expect(
    getChartView(drainedPool, history, { updatedAt })?.segments.flat(),
  ).toHaveLength(2);
});

test('there is no chart within the first hour of history', () => {
  expect(
    getChartView(pool, [buildPoint(0, 0)], { updatedAt: updatedAt + 1 }),
  ).toBeNull();
});

test('the axis extends to nearby bounds and labels them', () => {
  const range = { tickLower: -100, tickUpper: 50 };
  expect(getChartView(pool, history, { updatedAt, range })).toMatchObject({
    band: { bottom: 0, top: 0.75 },
    guides: [
      { y: 0, label: '0.9901' },
      { y: 0.75, label: '1.0050' },
    ],
  });
});

test('a full range fills the plot without flattening the line', () => {
  const range = { tickLower: -887220, tickUpper: 887220 };
  expect(getChartView(pool, history, { updatedAt, range })).toMatchObject({
    band: { bottom: 0, top: 1 },
    guides: [
      { y: 0, label: '1.0000' },
      { y: 1, label: '1.0100' },
    ],
  });
});

test('a constant price is drawn in the middle', () => {
  const view = getChartView(pool, [buildPoint(1, 100)], { updatedAt });
  expect(view?.segments.flat().map(point => point.y)).toEqual([0.5, 0.5]);
});
