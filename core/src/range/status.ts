import type { PositionStatus } from '../documents';

export type TickRange = { tickLower: number; tickUpper: number };

export function getPositionStatus(
  position: TickRange & { liquidity: bigint },
  currentTick: number,
): PositionStatus {
  if (position.liquidity === 0n) {
    return 'closed';
  }
  const isInRange =
    position.tickLower <= currentTick && currentTick < position.tickUpper;
  return isInRange ? 'in_range' : 'out_of_range';
}
