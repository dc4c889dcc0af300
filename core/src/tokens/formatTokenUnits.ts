/** Converts a non-negative raw amount to an exact decimal string in whole tokens. Returns null when decimals is unknown. */
export function formatTokenUnits(
  rawAmount: bigint,
  decimals: number | null,
): string | null {
  if (decimals === null) {
    return null;
  }
  const digits = rawAmount.toString().padStart(decimals + 1, '0');
  const pointIndex = digits.length - decimals;
  const integerPart = digits.slice(0, pointIndex);
  const fractionPart = digits.slice(pointIndex).replace(/0+$/, '');
  return fractionPart ? `${integerPart}.${fractionPart}` : integerPart;
}
