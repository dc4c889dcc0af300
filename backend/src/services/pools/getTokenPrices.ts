import { HOUR_MS, type NetworkId, type TokenPrices } from '@rangebell/core';
import type { BackendContext } from '../../context';
import { findTokenPrices } from '../../db/tokenPrices';

const MAX_PRICE_AGE_MS = 6 * HOUR_MS;

/** Returns no prices once they are outdated, so that values become unknown instead of wrong. */
export async function getTokenPrices(
  { db, getNow }: BackendContext,
  network: NetworkId,
): Promise<TokenPrices> {
  const stored = await findTokenPrices(db, network);
  return stored && getNow() - stored.updatedAt <= MAX_PRICE_AGE_MS
    ? stored.prices
    : new Map();
}
