import type { Wallet } from '@rangebell/core';
import { sumBy } from 'es-toolkit';

/** Includes archived positions, which the app does not listen to. */
export function countStoredPositions({ networkScans }: Wallet): number {
  return sumBy(Object.values(networkScans), scan => scan.positionCount);
}
