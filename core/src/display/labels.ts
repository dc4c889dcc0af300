import type { PoolDescriptor, PositionStatus } from '../documents';

const PIPS_PER_PERCENT = 10_000;

export const STATUS_LABELS: Record<PositionStatus, string> = {
  in_range: 'In range',
  out_of_range: 'Out of range',
  closed: 'Closed',
};

export function formatFeeTier(
  pool: Pick<PoolDescriptor, 'feePips' | 'dynamicFee'>,
): string {
  return pool.dynamicFee ? 'Dynamic' : `${pool.feePips / PIPS_PER_PERCENT}%`;
}
