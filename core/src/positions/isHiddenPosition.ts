import type { PoolTokens } from '../display';
import { findListedToken } from '../networks';
import { isWebAddressSymbol } from '../tokens';

/** Detects airdropped spam: two unlisted tokens, one named like a web address. */
export function isHiddenPosition(position: PoolTokens): boolean {
  return (
    !findListedToken(position.network, position.token0Address) &&
    !findListedToken(position.network, position.token1Address) &&
    (isWebAddressSymbol(position.token0Symbol) ||
      isWebAddressSymbol(position.token1Symbol))
  );
}
