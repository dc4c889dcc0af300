import type { Address, Token } from '../networks';

/** USD per whole token on one network. An unpriced token has no entry. */
export type TokenPrices = ReadonlyMap<Address, number>;

/** Returns null when the token is unpriced or its decimals are unknown. */
export function getUsdValue(
  prices: TokenPrices,
  token: Token,
  rawAmount: bigint | number,
): number | null {
  const priceUsd = prices.get(token.address);
  if (priceUsd === undefined || token.decimals === null) {
    return null;
  }
  return (Number(rawAmount) / 10 ** token.decimals) * priceUsd;
}
