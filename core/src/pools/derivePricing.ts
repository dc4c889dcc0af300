import { maxBy, sortBy } from 'es-toolkit';
import {
  findListedToken,
  NATIVE_TOKEN_ADDRESS,
  NETWORKS,
  type Address,
  type NetworkId,
} from '../networks';
import { isPriceReliable } from '../range';
import type { PoolSnapshot } from './PoolReader';
import type { TokenPrices } from './tokenPrices';

/** A pool prices a token only if its trusted side is at least this deep. */
const MIN_DEPTH_USD = 2500;

export type Pricing = {
  network: NetworkId;
  prices: TokenPrices;
  /** The depth of the pool that priced each token. Infinity for a stablecoin. */
  depthsUsd: ReadonlyMap<Address, number>;
};

/** One direction of a pool. price and depth are in whole quote tokens. */
type ExchangeRate = {
  baseAddress: Address;
  quoteAddress: Address;
  price: number;
  depth: number;
};

type UsdQuote = { address: Address; priceUsd: number; depthUsd: number };

function getExchangeRates(pool: PoolSnapshot): ExchangeRate[] {
  const { token0, token1 } = pool;
  if (
    token0.decimals === null ||
    token1.decimals === null ||
    !isPriceReliable(pool)
  ) {
    return [];
  }
  const sqrtPrice = Number(pool.sqrtPriceX96) / 2 ** 96;
  const price = sqrtPrice ** 2 * 10 ** (token0.decimals - token1.decimals);
  // Reserves far from the price do not support it, so the virtual reserves of the active liquidity cap them.
  const liquidity = Number(pool.activeLiquidity);
  const rawDepth0 = Math.min(Number(pool.reserve0), liquidity / sqrtPrice);
  const rawDepth1 = Math.min(Number(pool.reserve1), liquidity * sqrtPrice);
  return [
    {
      baseAddress: token0.address,
      quoteAddress: token1.address,
      price,
      depth: rawDepth1 / 10 ** token1.decimals,
    },
    {
      baseAddress: token1.address,
      quoteAddress: token0.address,
      price: 1 / price,
      depth: rawDepth0 / 10 ** token0.decimals,
    },
  ];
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
  const rates = pools.flatMap(getExchangeRates);
  const listedRates = rates.filter(rate =>
    findListedToken(network, rate.baseAddress),
  );
  const findDeepestQuote = () =>
    maxBy(getUsdQuotes(listedRates, prices), quote => quote.depthUsd);
  for (let quote = findDeepestQuote(); quote; quote = findDeepestQuote()) {
    applyQuote(quote);
  }

  // In ascending order, so that each unlisted token keeps its deepest quote.
  sortBy(getUsdQuotes(rates, prices), ['depthUsd']).forEach(applyQuote);
  return { network, prices, depthsUsd };
}
