import {
  formatCompact,
  formatDecimal,
  formatExponential,
  formatInteger,
  MIN_DECIMAL_VALUE,
  UNKNOWN_VALUE,
} from './numbers';

/** "$184,320.55", for headline figures. */
export function formatUsd(value: number | null): string {
  if (value === null) {
    return UNKNOWN_VALUE;
  }
  if (value >= 1e9) {
    return `$${formatCompact(value, 2)}`;
  }
  if (value >= 1e6 || value === 0) {
    return `$${formatInteger(value)}`;
  }
  return value < 0.01 ? '<$0.01' : `$${formatDecimal(value, 2)}`;
}

/** "$18,240", for rows and tiles. */
export function formatUsdRounded(value: number | null): string {
  if (value === null || value < 100) {
    return formatUsd(value);
  }
  return `$${value >= 1e7 ? formatCompact(value, 2) : formatInteger(value)}`;
}

/** "$128.4M", for pool figures. */
export function formatUsdCompact(value: number | null): string {
  return value === null || value < 1000
    ? formatUsdRounded(value)
    : `$${formatCompact(value, 1)}`;
}

/** "+$212" or "−$212". */
export function formatUsdChange(value: number | null): string {
  if (value === null || value === 0) {
    return formatUsd(value);
  }
  return (value > 0 ? '+' : '−') + formatUsdRounded(Math.abs(value));
}

/** Shortens an exact decimal string in whole tokens for display. */
export function formatTokenAmount(amount: string | null): string {
  if (amount === null) {
    return UNKNOWN_VALUE;
  }
  const value = Number(amount);
  if (value >= 1e6) {
    return formatCompact(value, 2);
  }
  if (value >= 10) {
    return formatDecimal(value, Number.isInteger(value) ? 0 : 2);
  }
  if (value > 0 && value < MIN_DECIMAL_VALUE) {
    return formatExponential(value, 2);
  }
  return String(Number(value.toPrecision(value >= 1 ? 5 : 4)));
}
