import type { PositionStatus } from '../documents';
import { getPositionStatus, type TickRange } from '../range';

/** A position's status, with 'in_range' split by the near-edge warning distance. */
export const RANGE_ZONES = [
  'in_range',
  'near_lower',
  'near_upper',
  'out_of_range',
  'closed',
] as const;
export type RangeZone = (typeof RANGE_ZONES)[number];

export type ZoneChange = { positionId: string; from: RangeZone; to: RangeZone };

/** Hysteresis: an edge is left at this multiple of the distance at which it is entered. */
const REARM_FACTOR = 2;

export function getZoneStatus(zone: RangeZone): PositionStatus {
  return zone === 'near_lower' || zone === 'near_upper' ? 'in_range' : zone;
}

function getEdgeWidthTicks(range: TickRange, nearEdgePercent: number | null) {
  const widthTicks = range.tickUpper - range.tickLower;
  return Math.round((widthTicks * (nearEdgePercent ?? 0)) / 100);
}

export function getRangeZone(
  position: TickRange & { liquidity: bigint },
  currentTick: number,
  nearEdgePercent: number | null,
  previousZone: RangeZone | null,
): RangeZone {
  const status = getPositionStatus(position, currentTick);
  if (status !== 'in_range') {
    return status;
  }
  const ticksToLower = currentTick - position.tickLower;
  const ticksToUpper = position.tickUpper - 1 - currentTick;
  const nearestEdge = ticksToLower < ticksToUpper ? 'near_lower' : 'near_upper';
  const wasAtEdge =
    previousZone === nearestEdge || previousZone === 'out_of_range';
  const thresholdTicks =
    getEdgeWidthTicks(position, nearEdgePercent) *
    (wasAtEdge ? REARM_FACTOR : 1);
  return Math.min(ticksToLower, ticksToUpper) < thresholdTicks
    ? nearestEdge
    : 'in_range';
}

/**
 * The ticks at which a position in `zone` causes neither an exit alert nor a warning.
 * Null when it is not in range, so that no tick can cause one.
 */
export function getSafeTickBand(
  range: TickRange,
  zone: RangeZone,
  nearEdgePercent: number | null,
): TickRange | null {
  if (getZoneStatus(zone) !== 'in_range') {
    return null;
  }
  const edgeWidthTicks = getEdgeWidthTicks(range, nearEdgePercent);
  return {
    tickLower: range.tickLower + (zone === 'near_lower' ? 0 : edgeWidthTicks),
    tickUpper: range.tickUpper - (zone === 'near_upper' ? 0 : edgeWidthTicks),
  };
}

/**
 * The zone that a newly found position is assumed to come from. One that was opened
 * after the wallet's first scan and has earned something was in range before it was seen.
 */
export function getAssumedPreviousZone(
  zone: RangeZone,
  { isFirstScan, hasEarnings }: { isFirstScan: boolean; hasEarnings: boolean },
): RangeZone {
  const hasLeftRange = zone === 'out_of_range' && hasEarnings && !isFirstScan;
  return hasLeftRange ? 'in_range' : zone;
}
