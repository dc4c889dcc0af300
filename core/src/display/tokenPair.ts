import type { PoolDescriptor } from '../documents';
import { findListedToken, type Token, type TokenKind } from '../networks';
import { isUnverifiedToken, isWebAddressSymbol } from '../tokens';
import { shortenAddress } from './addresses';

export type PoolTokens = Pick<
  PoolDescriptor,
  'network' | `token${0 | 1}${'Address' | 'Symbol' | 'Decimals'}`
>;

/** Prices are displayed as quote per base. */
export type TokenPair = {
  base: Token;
  quote: Token;
  /** True when token0 is the quote, so the displayed price falls as the tick rises. */
  isInverted: boolean;
};

const QUOTE_PRIORITY: Record<TokenKind, number> = {
  stablecoin: 4,
  bitcoin: 3,
  ether: 2,
  native: 1,
  other: 0,
};

function getPoolTokens(pool: PoolTokens): [Token, Token] {
  return [
    {
      address: pool.token0Address,
      symbol: pool.token0Symbol,
      decimals: pool.token0Decimals,
    },
    {
      address: pool.token1Address,
      symbol: pool.token1Symbol,
      decimals: pool.token1Decimals,
    },
  ];
}

function isQuotedInToken0(pool: PoolTokens): boolean {
  const listed0 = findListedToken(pool.network, pool.token0Address);
  const listed1 = findListedToken(pool.network, pool.token1Address);
  if (!listed0 || !listed1) {
    return listed0 !== undefined;
  }
  if (listed0.kind === listed1.kind) {
    // Address order differs between networks; symbol order does not.
    return listed0.symbol > listed1.symbol;
  }
  return QUOTE_PRIORITY[listed0.kind] > QUOTE_PRIORITY[listed1.kind];
}

export function getTokenPair(pool: PoolTokens, isFlipped = false): TokenPair {
  const [token0, token1] = getPoolTokens(pool);
  const isInverted = isQuotedInToken0(pool) !== isFlipped;
  return isInverted
    ? { base: token1, quote: token0, isInverted }
    : { base: token0, quote: token1, isInverted };
}

export function getPairName(pool: PoolTokens): string {
  const { base, quote } = getTokenPair(pool);
  return `${base.symbol}/${quote.symbol}`;
}

function getSafeSymbol(token: Token): string {
  return isWebAddressSymbol(token.symbol)
    ? shortenAddress(token.address)
    : token.symbol;
}

/** The pair name for pushes and widgets, which must never carry a web address. */
export function getSafePairName(pool: PoolTokens): string {
  const { base, quote } = getTokenPair(pool);
  return `${getSafeSymbol(base)}/${getSafeSymbol(quote)}`;
}

export function hasUnverifiedToken(pool: PoolTokens): boolean {
  return getPoolTokens(pool).some(token =>
    isUnverifiedToken(pool.network, token),
  );
}
