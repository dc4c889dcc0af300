import type { PoolDescriptor } from '../documents';
import {
  formatDecimal,
  formatExponential,
  MIN_DECIMAL_VALUE,
  UNKNOWN_VALUE,
} from './numbers';
import { getTokenPair, type TokenPair } from './tokenPair';

/** The ratio between the prices of adjacent ticks. */
export const TICK_BASE = 1.0001;

const MAX_DECIMAL_PRICE = 1e9;

/** Enough to distinguish the prices of any two ticks. */
const MAX_SIGNIFICANT_DIGITS = 6;

type Digits = { significant: number; minFraction: number };

/** 'short' gives "2,505" and 'long' gives "2,504.92". */
export type PricePrecision = 'short' | 'long';

const DIGITS_BY_PRECISION: Record<PricePrecision, Digits> = {
  short: { significant: 4, minFraction: 0 },
  long: { significant: 5, minFraction: 2 },
};

/** Returns quote per base, or null when a token's decimals are unknown. */
export function getPriceAtTick(tick: number, pair: TokenPair): number | null {
  const { base, quote } = pair;
  if (base.decimals === null || quote.decimals === null) {
    return null;
  }
  return (
    TICK_BASE ** (pair.isInverted ? -tick : tick) *
    10 ** (base.decimals - quote.decimals)
  );
}

function formatPrice(price: number | null, digits: Digits): string {
  if (price === null) {
    return UNKNOWN_VALUE;
  }
  if (price < MIN_DECIMAL_VALUE || price >= MAX_DECIMAL_PRICE) {
    return formatExponential(price, digits.significant - 1);
  }
  const exponent = Math.floor(Math.log10(price));
  // Prices on either side of a peg at 1 get the same number of decimals.
  const integerDigits = exponent === 0 ? 0 : exponent + 1;
  return formatDecimal(
    price,
    Math.max(digits.minFraction, digits.significant - integerDigits),
  );
}

/** Returns a formatter with enough digits to tell the prices at ticks apart. */
export function createTickFormatter(
  ticks: number[],
  pair: TokenPair,
  precision: PricePrecision,
): (tick: number) => string {
  const digits = { ...DIGITS_BY_PRECISION[precision] };
  const formatTick = (tick: number) =>
    formatPrice(getPriceAtTick(tick, pair), digits);
  // Compared as numbers, because "1,000.0" and "1,000" read as the same price.
  const getRoundedPrice = (tick: number) =>
    Number(formatTick(tick).replace(/,/g, ''));

  while (
    digits.significant < MAX_SIGNIFICANT_DIGITS &&
    new Set(ticks.map(getRoundedPrice)).size < new Set(ticks).size
  ) {
    digits.significant += 1;
  }
  return formatTick;
}

export function formatPoolPrice(
  pool: PoolDescriptor,
  isFlipped = false,
): string {
  const price = getPriceAtTick(pool.currentTick, getTokenPair(pool, isFlipped));
  return formatPrice(price, DIGITS_BY_PRECISION.long);
}

export function formatPriceUnit({ base, quote }: TokenPair): string {
  return `${quote.symbol} per ${base.symbol}`;
}
