import {
  DEX_NAMES,
  formatFeeTier,
  getPairName,
  getRangeView,
  hasUnverifiedToken,
  NETWORKS,
  STATUS_LABELS,
} from '@rangebell/core';
import { compact } from 'es-toolkit';
import type { ScannedPosition } from './scanNetwork';

export function formatPositionLine(position: ScannedPosition): string {
  const { price, min, max, isFullRange } = getRangeView(position);
  return compact([
    NETWORKS[position.network].name.padEnd(9),
    DEX_NAMES[position.dex].padEnd(11),
    `#${position.positionKey}`.padEnd(9),
    getPairName(position).padEnd(14),
    formatFeeTier(position).padEnd(7),
    STATUS_LABELS[position.status].padEnd(12),
    `${price} (${isFullRange ? 'full range' : `${min}–${max}`})`,
    position.staked && 'Staked',
    hasUnverifiedToken(position) && 'Unverified',
  ]).join('  ');
}
