import { maxBy, sortBy } from 'es-toolkit';
import {
  findListedToken,
  NATIVE_TOKEN_ADDRESS,
  NETWORKS,
  type Address,
  type NetworkId,
} from '../networks';
import { getExchangeRates, type ExchangeRate } from './getExchangeRates';
import type { PoolSnapshot } from './PoolReader';
import type { TokenPrices } from './tokenPrices';

/** A pool prices a token only if each of its sides is at least this deep. */
const MIN_DEPTH_USD = 2500;

const MAX_ARBITRAGE_FEE_PIPS = 30_000;

export type Pricing = {
  network: NetworkId;
  prices: TokenPrices;
  /** The depth of the pool that priced each token. Infinity for a stablecoin. */
  depthsUsd: ReadonlyMap<Address, number>;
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

/**
 * Anchors listed stablecoins at $1, then prices every other token by its
 * deepest pool against a listed token. An unlisted token prices nothing.
 */
export function derivePricing(
  network: NetworkId,
  pools: PoolSnapshot[],
): Pricing {
  const prices = new Map<Address, number>();
  const depthsUsd = new Map<Address, number>();
  const applyQuote = (quote: UsdQuote) => {
    for (const address of getEquivalentAddresses(network, quote.address)) {
      prices.set(address, quote.priceUsd);
      depthsUsd.set(address, quote.depthUsd);
    }
  };

  for (const { address, kind } of NETWORKS[network].tokens) {
    if (kind === 'stablecoin') {
      applyQuote({ address, priceUsd: 1, depthUsd: Infinity });
    }
  }

  // One listed token at a time, because each can open a deeper pool for the next.
  const listedRates = pools
    .filter(isOpenToArbitrage)
    .flatMap(getExchangeRates)
    .filter(rate => findListedToken(network, rate.baseAddress));
  const findDeepestQuote = () =>
    maxBy(getUsdQuotes(listedRates, prices), quote => quote.depthUsd);
  for (let quote = findDeepestQuote(); quote; quote = findDeepestQuote()) {
    applyQuote(quote);
  }

  // Many unlisted tokens trade only in a pool with hooks, so every pool counts for them.
  const unlistedRates = pools
    .flatMap(getExchangeRates)
    .filter(rate => !findListedToken(network, rate.baseAddress));
  // In ascending order, so that each token keeps its deepest quote.
  sortBy(getUsdQuotes(unlistedRates, prices), ['depthUsd']).forEach(applyQuote);
  return { network, prices, depthsUsd };
}
