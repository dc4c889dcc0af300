import type { TickRange } from '../range';
import { formatPercent } from './numbers';
import {
  createTickFormatter,
  formatPriceUnit,
  TICK_BASE,
  type PricePrecision,
} from './prices';
import { getTokenPair, type PoolTokens, type TokenPair } from './tokenPair';

/** The outermost usable ticks of every tick spacing lie beyond this magnitude. */
const UNBOUNDED_TICK = 850_000;

type RangeState = PoolTokens & TickRange & { currentTick: number };

type RangeViewOptions = { isFlipped?: boolean; precision?: PricePrecision };

/** A range and its pool's price, in the displayed quote direction. */
export type RangeView = {
  price: string;
  min: string;
  max: string;
  unit: string;
  isFullRange: boolean;
  side: 'below' | 'inside' | 'above';
  nearestEdge: 'min' | 'max';
  /** The relative price move from the edge when outside, or to the edge when inside. */
  edgeDistanceRatio: number;
  /** The price on a logarithmic scale from 0 at min to 1 at max. Not clamped. */
  rangeFraction: number;
};

/** Returns the pool ticks of the displayed minimum and maximum price. Null is unbounded. */
export function getBoundTicks(range: TickRange, pair: TokenPair) {
  const lower = range.tickLower > -UNBOUNDED_TICK ? range.tickLower : null;
  const upper = range.tickUpper < UNBOUNDED_TICK ? range.tickUpper : null;
  return pair.isInverted
    ? { minTick: upper, maxTick: lower }
    : { minTick: lower, maxTick: upper };
}

function getSide(range: RangeState, pair: TokenPair): RangeView['side'] {
  if (range.currentTick < range.tickLower) {
    return pair.isInverted ? 'above' : 'below';
  }
  if (range.currentTick >= range.tickUpper) {
    return pair.isInverted ? 'below' : 'above';
  }
  return 'inside';
}

export function getEdgeTickDistance(
  range: TickRange & { currentTick: number },
): number {
  return Math.min(
    Math.abs(range.currentTick - range.tickLower),
    Math.abs(range.currentTick - range.tickUpper),
  );
}

export function getRangeView(
  range: RangeState,
  { isFlipped = false, precision = 'short' }: RangeViewOptions = {},
): RangeView {
  const { currentTick, tickLower, tickUpper } = range;
  const pair = getTokenPair(range, isFlipped);
  const { minTick, maxTick } = getBoundTicks(range, pair);
  const formatTick = createTickFormatter(
    [currentTick, tickLower, tickUpper],
    pair,
    precision,
  );
  const ticksAboveMin = pair.isInverted
    ? tickUpper - currentTick
    : currentTick - tickLower;
  const rangeFraction = ticksAboveMin / (tickUpper - tickLower);
  const nearestEdge = rangeFraction > 0.5 ? 'max' : 'min';
  const priceRatio = TICK_BASE ** getEdgeTickDistance(range);

  return {
    price: formatTick(currentTick),
    min: minTick === null ? '0' : formatTick(minTick),
    max: maxTick === null ? '∞' : formatTick(maxTick),
    unit: formatPriceUnit(pair),
    isFullRange: minTick === null && maxTick === null,
    side: getSide(range, pair),
    nearestEdge,
    edgeDistanceRatio:
      nearestEdge === 'max' ? priceRatio - 1 : 1 - 1 / priceRatio,
    rangeFraction,
  };
}

/** "3.8% above" or "0.8% to max". */
export function describeEdgeDistance(view: RangeView): string {
  const { side, nearestEdge, edgeDistanceRatio } = view;
  if (edgeDistanceRatio === 0) {
    return side === 'inside' ? `At ${nearestEdge}` : `Just ${side}`;
  }
  const distance = formatPercent(edgeDistanceRatio);
  return side === 'inside'
    ? `${distance} to ${nearestEdge}`
    : `${distance} ${side}`;
}
