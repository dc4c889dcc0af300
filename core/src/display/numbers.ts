import { memoize } from 'es-toolkit';

export const UNKNOWN_VALUE = '—';

/** Smaller values have too many leading zeros to read, so they take an exponent. */
export const MIN_DECIMAL_VALUE = 1e-6;

const MAX_COMPACT_VALUE = 1e15;
const COMPACT_UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

// Constructing an Intl.NumberFormat costs far more than using one.
const getNumberFormat = memoize(
  (fractionDigits: number) =>
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }),
);

export function formatDecimal(value: number, fractionDigits: number): string {
  return getNumberFormat(fractionDigits).format(value);
}

export function formatInteger(value: number): string {
  return formatDecimal(value, 0);
}

/** noun must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatExponential(
  value: number,
  fractionDigits: number,
): string {
  return value.toExponential(fractionDigits).replace('e+', 'e');
}

/** Formats 123456789 as "123.5M". Hermes has no compact notation in Intl. */
export function formatCompact(value: number, fractionDigits: number): string {
  // Rounding first carries 999,999 into the next unit instead of "1,000.0K".
  const rounded = Number(value.toPrecision(3 + fractionDigits));
  if (rounded >= MAX_COMPACT_VALUE) {
    return formatExponential(value, fractionDigits);
  }
  const unit = COMPACT_UNITS.find(({ size }) => rounded >= size);
  return unit
    ? formatDecimal(value / unit.size, fractionDigits) + unit.suffix
    : formatInteger(value);
}

/** Formats the ratio 0.227 as "22.7%". */
export function formatPercent(ratio: number | null): string {
  if (ratio === null) {
    return UNKNOWN_VALUE;
  }
  const percent = ratio * 100;
  if (percent >= 1e5) {
    return `${formatCompact(percent, 0)}%`;
  }
  if (percent >= 100 || percent === 0) {
    return `${formatInteger(percent)}%`;
  }
  if (percent < 0.005) {
    return '<0.01%';
  }
  return `${formatDecimal(percent, percent < 0.1 ? 2 : 1)}%`;
}
