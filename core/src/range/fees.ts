import type { PositionReading } from '../ports';
import type { TickRange } from './status';

/** One token's fee growth counters, all read at the same block. */
type FeeGrowthCounters = {
  globalX128: bigint;
  lowerOutsideX128: bigint;
  upperOutsideX128: bigint;
};

/** Fee growth counters overflow by design, so every difference is modulo 2^256. */
function wrapUint256(value: bigint): bigint {
  return BigInt.asUintN(256, value);
}

export function getFeeGrowthInside(
  { tickLower, tickUpper }: TickRange,
  currentTick: number,
  { globalX128, lowerOutsideX128, upperOutsideX128 }: FeeGrowthCounters,
): bigint {
  const belowX128 =
    currentTick >= tickLower ? lowerOutsideX128 : globalX128 - lowerOutsideX128;
  const aboveX128 =
    currentTick < tickUpper ? upperOutsideX128 : globalX128 - upperOutsideX128;
  return wrapUint256(globalX128 - belowX128 - aboveX128);
}

/** Returns the raw fees that liquidity earned between two readings of the fee growth inside its range. */
export function getAccruedFees(
  liquidity: bigint,
  previousInsideX128: bigint,
  currentInsideX128: bigint,
): bigint {
  return (
    (wrapUint256(currentInsideX128 - previousInsideX128) * liquidity) >> 128n
  );
}

/** Aerodrome pays the swap fees of staked liquidity to its voters. */
export function isEarningFees({
  dex,
  stakingAddress,
}: Pick<PositionReading, 'dex' | 'stakingAddress'>): boolean {
  return dex !== 'aerodrome' || stakingAddress === null;
}
