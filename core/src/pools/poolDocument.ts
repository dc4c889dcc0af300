import { z } from 'zod';
import { getPoolId, poolSchema, type Pool } from '../documents';
import { HOUR_MS } from '../durations';
import type { NetworkId } from '../networks';
import { toPoolDescriptor } from '../range';
import { getFeeApr, type SwapValues } from './poolValues';
import type { ValuedPool } from './selectLargestPools';

const REWRITE_CHANGE_RATIO = 0.01;
/** One tick is 0.01% of the price. */
const REWRITE_CHANGE_TICKS = 100;
const REWRITE_AGE_MS = HOUR_MS;

const COMPARED_FIELDS = [
  'tvlUsd',
  'volume24hUsd',
  'feeApr',
  'feePips',
] as const;

/** The fields of a pool document that decide whether it is rewritten. */
export const poolFiguresSchema = poolSchema
  .pick({
    tvlUsd: true,
    volume24hUsd: true,
    feeApr: true,
    feePips: true,
    currentTick: true,
  })
  .extend({ updatedAt: z.number() });
type PoolFigures = z.output<typeof poolFiguresSchema>;

export function toPoolDocument(
  network: NetworkId,
  pool: ValuedPool,
  trailingDay: SwapValues | null,
  updatedAt: number,
): Pool {
  const fees24hUsd = trailingDay?.feesUsd ?? null;
  return {
    ...toPoolDescriptor(network, pool),
    id: getPoolId(network, pool.poolAddress),
    address: pool.poolAddress,
    tvlUsd: pool.tvlUsd,
    volume24hUsd: trailingDay?.volumeUsd ?? null,
    fees24hUsd,
    feeApr: getFeeApr(fees24hUsd, pool.tvlUsd),
    updatedAt,
  };
}

function hasFigureMoved(stored: number | null, current: number | null) {
  if (stored === null || current === null || stored === 0) {
    return stored !== current;
  }
  return Math.abs(current - stored) >= stored * REWRITE_CHANGE_RATIO;
}

export function shouldRewritePool(
  stored: PoolFigures,
  current: PoolFigures,
): boolean {
  return (
    current.updatedAt - stored.updatedAt >= REWRITE_AGE_MS ||
    Math.abs(current.currentTick - stored.currentTick) >=
      REWRITE_CHANGE_TICKS ||
    COMPARED_FIELDS.some(field => hasFigureMoved(stored[field], current[field]))
  );
}
