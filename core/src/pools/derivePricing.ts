import { maxBy, orderBy, uniqBy } from 'es-toolkit';
import {
  findListedToken,
  NATIVE_TOKEN_ADDRESS,
  NETWORKS,
  type Address,
  type NetworkId,
  type Token,
} from '../networks';
import { getExchangeRates, type ExchangeRate } from './getExchangeRates';
import type { PoolSnapshot } from './PoolReader';
import { getUsdValue, type TokenPrices } from './tokenPrices';

/** A pool prices a token only if each of its sides is at least this deep. */
const MIN_DEPTH_USD = 2500;

const MAX_ARBITRAGE_FEE_PIPS = 30_000;

/** Anyone can mint an unlisted token, so all its pools together count for at most this multiple of the depth that priced it. */
const MAX_COUNTED_VALUE_PER_DEPTH = 20;
/** Above this multiple the token has no price, so that an airdropped position cannot inflate a user's totals. */
const MAX_PRICED_VALUE_PER_DEPTH = 100;

export type Pricing = {
  network: NetworkId;
  prices: TokenPrices;
  /** The share of a token's reserves that counts toward TVL. A token that counts in full has no entry. */
  countedReserveRatios: ReadonlyMap<Address, number>;
};

type UsdQuote = { address: Address; priceUsd: number; depthUsd: number };

/** A hook or a prohibitive fee can block the arbitrage that keeps a pool at the market price. */
function isOpenToArbitrage(pool: PoolSnapshot): boolean {
  return !pool.hasHooks && pool.feePips <= MAX_ARBITRAGE_FEE_PIPS;
}

/** Quotes each unpriced token against each priced one, above MIN_DEPTH_USD. */
function getUsdQuotes(rates: ExchangeRate[], prices: TokenPrices): UsdQuote[] {
  return rates
    .filter(rate => !prices.has(rate.baseAddress))
    .map(rate => {
      const quotePriceUsd = prices.get(rate.quoteAddress) ?? 0;
      return {
        address: rate.baseAddress,
        priceUsd: rate.price * quotePriceUsd,
        depthUsd: rate.depth * quotePriceUsd,
      };
    })
    .filter(quote => quote.depthUsd >= MIN_DEPTH_USD);
}

/** The native coin and its wrapped token share one price. */
function getEquivalentAddresses(network: NetworkId, address: Address) {
  const nativeAddresses = [
    NATIVE_TOKEN_ADDRESS,
    NETWORKS[network].wrappedNativeAddress,
  ];
  return nativeAddresses.includes(address) ? nativeAddresses : [address];
}

/** Anchors the stablecoins at $1, then prices each other listed token by its deepest pool against a priced one. */
function deriveListedPrices(
  network: NetworkId,
  pools: PoolSnapshot[],
): Map<Address, number> {
  const prices = new Map<Address, number>(
    NETWORKS[network].tokens
      .filter(token => token.kind === 'stablecoin')
      .map(token => [token.address, 1]),
  );
  const rates = pools
    .filter(isOpenToArbitrage)
    .flatMap(getExchangeRates)
    .filter(rate => findListedToken(network, rate.baseAddress));

  // One token at a time, because each can open a deeper pool for the next.
  const findDeepestQuote = () =>
    maxBy(getUsdQuotes(rates, prices), quote => quote.depthUsd);
  for (let quote = findDeepestQuote(); quote; quote = findDeepestQuote()) {
    for (const address of getEquivalentAddresses(network, quote.address)) {
      prices.set(address, quote.priceUsd);
    }
  }
  return prices;
}

/** Returns each unlisted token's deepest quote. Many trade only in a pool with hooks, so every pool counts. */
function getUnlistedQuotes(
  network: NetworkId,
  pools: PoolSnapshot[],
  listedPrices: TokenPrices,
): UsdQuote[] {
  const rates = pools
    .flatMap(getExchangeRates)
    .filter(rate => !findListedToken(network, rate.baseAddress));
  const quotes = orderBy(
    getUsdQuotes(rates, listedPrices),
    ['depthUsd'],
    ['desc'],
  );
  return uniqBy(quotes, quote => quote.address);
}

function sumReservesUsd(
  pools: PoolSnapshot[],
  prices: TokenPrices,
): Map<Address, number> {
  const totalsUsd = new Map<Address, number>();
  function addReserve(token: Token, reserve: bigint) {
    const valueUsd = getUsdValue(prices, token, reserve) ?? 0;
    totalsUsd.set(
      token.address,
      (totalsUsd.get(token.address) ?? 0) + valueUsd,
    );
  }
  for (const pool of pools) {
    addReserve(pool.token0, pool.reserve0);
    addReserve(pool.token1, pool.reserve1);
  }
  return totalsUsd;
}

/** Prices every token against a listed one. An unlisted token prices nothing. */
export function derivePricing(
  network: NetworkId,
  pools: PoolSnapshot[],
): Pricing {
  const prices = deriveListedPrices(network, pools);
  const unlistedQuotes = getUnlistedQuotes(network, pools, prices);
  unlistedQuotes.forEach(quote => prices.set(quote.address, quote.priceUsd));

  const reservesUsd = sumReservesUsd(pools, prices);
  const countedReserveRatios = new Map<Address, number>();
  for (const { address, depthUsd } of unlistedQuotes) {
    const valuePerDepth = (reservesUsd.get(address) ?? 0) / depthUsd;
    if (valuePerDepth > MAX_PRICED_VALUE_PER_DEPTH) {
      prices.delete(address);
    } else if (valuePerDepth > MAX_COUNTED_VALUE_PER_DEPTH) {
      countedReserveRatios.set(
        address,
        MAX_COUNTED_VALUE_PER_DEPTH / valuePerDepth,
      );
    }
  }
  return { network, prices, countedReserveRatios };
}
