import type { Position } from '../documents';

/** False while statusChangedAt is only the time of first sight, not of a real change. */
export function hasObservedStatusChange(position: Position): boolean {
  return position.statusChangedAt !== position.firstSeenAt;
}
