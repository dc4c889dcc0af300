import { clamp, last, uniq } from 'es-toolkit';
import type { PoolDescriptor, PriceHistory } from '../documents';
import { DAY_MS, HOUR_MS } from '../durations';
import type { TickRange } from '../range';
import { createTickFormatter } from './prices';
import { getTokenPair } from './tokenPair';

const CHART_WINDOW_MS = 7 * DAY_MS;

/** About a doubling of the price. A more distant bound would flatten the line. */
const MAX_BOUND_DISTANCE_TICKS = 7000;

type PricePoint = PriceHistory['points'][number];

/** Fractions of the plot, measured from its left and bottom edges. */
export type ChartPoint = { x: number; y: number };

export type ChartView = {
  /** Runs of consecutive hours. An hour without a price separates two segments. */
  segments: ChartPoint[][];
  band: { bottom: number; top: number } | null;
  /** The visible bounds, or else the lowest and highest price. */
  guides: { y: number; label: string; isBound: boolean }[];
  startTime: number;
};

type ChartOptions = {
  updatedAt: number;
  range?: TickRange;
  isFlipped?: boolean;
};

function getHourIndex(point: PricePoint): number {
  return Math.floor(point.time / HOUR_MS);
}

function splitAtGaps(points: PricePoint[]): PricePoint[][] {
  const startIndexes = points.flatMap((point, index) => {
    const previous = points[index - 1];
    return previous && getHourIndex(point) - getHourIndex(previous) <= 1
      ? []
      : [index];
  });
  return startIndexes.map((startIndex, index) =>
    points.slice(startIndex, startIndexes[index + 1]),
  );
}

/** The history up to updatedAt, ending in the pool's current price. */
function getChartPoints(
  pool: PoolDescriptor,
  history: PricePoint[],
  updatedAt: number,
): PricePoint[] {
  const points = history.filter(
    ({ time }) => time >= updatedAt - CHART_WINDOW_MS && time < updatedAt,
  );
  return pool.priceReliable
    ? [...points, { time: updatedAt, tick: pool.currentTick }]
    : points;
}

/** Maps the extent of values onto 0 to 1, clamped. A single value maps to the middle. */
function createScale(values: number[], isReversed: boolean) {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return (value: number) => {
    const fraction =
      span === 0 ? 0.5 + Math.sign(value - min) : (value - min) / span;
    return clamp(isReversed ? 1 - fraction : fraction, 0, 1);
  };
}

/** Lays out hourly prices on a logarithmic axis. Returns null until they cover two clock hours. */
export function getChartView(
  pool: PoolDescriptor,
  history: PricePoint[],
  { updatedAt, range, isFlipped }: ChartOptions,
): ChartView | null {
  const points = getChartPoints(pool, history, updatedAt);
  const [start] = points;
  const end = last(points);
  if (!start || !end || getHourIndex(start) === getHourIndex(end)) {
    return null;
  }

  const pair = getTokenPair(pool, isFlipped);
  const lowestTick = Math.min(...points.map(point => point.tick));
  const highestTick = Math.max(...points.map(point => point.tick));
  const boundTicks = range ? [range.tickLower, range.tickUpper] : [];
  const visibleBoundTicks = boundTicks.filter(
    tick =>
      Math.abs(tick - clamp(tick, lowestTick, highestTick)) <=
      MAX_BOUND_DISTANCE_TICKS,
  );
  const getY = createScale(
    [lowestTick, highestTick, ...visibleBoundTicks],
    pair.isInverted,
  );
  const getX = createScale([start.time, end.time], false);

  const isBound = visibleBoundTicks.length > 0;
  const guideTicks = isBound
    ? visibleBoundTicks
    : uniq([lowestTick, highestTick]);
  const formatTick = createTickFormatter(guideTicks, pair, 'short');
  const boundYs = boundTicks.map(getY);

  return {
    segments: splitAtGaps(points).map(segment =>
      segment.map(({ time, tick }) => ({ x: getX(time), y: getY(tick) })),
    ),
    band: range
      ? { bottom: Math.min(...boundYs), top: Math.max(...boundYs) }
      : null,
    guides: guideTicks.map(tick => ({
      y: getY(tick),
      label: formatTick(tick),
      isBound,
    })),
    startTime: start.time,
  };
}
