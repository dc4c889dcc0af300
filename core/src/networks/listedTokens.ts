import { mapValues } from 'es-toolkit';
import { NETWORKS } from './networks';
import type { Address, ListedToken, Network, NetworkId } from './types';

/** Uniswap v4 and Infinity use the zero address for the native coin. */
export const NATIVE_TOKEN_ADDRESS: Address =
  '0x0000000000000000000000000000000000000000';

function indexTokensByAddress(network: Network): Map<Address, ListedToken> {
  const nativeToken: ListedToken = {
    address: NATIVE_TOKEN_ADDRESS,
    symbol: network.nativeSymbol,
    decimals: 18,
    kind: network.nativeSymbol === 'ETH' ? 'ether' : 'native',
  };
  return new Map(
    [nativeToken, ...network.tokens].map(token => [token.address, token]),
  );
}

const tokensByNetwork = mapValues(NETWORKS, indexTokensByAddress);

/** Tokens are trusted by address, never by symbol. */
export function findListedToken(
  network: NetworkId,
  address: Address,
): ListedToken | undefined {
  return tokensByNetwork[network].get(address);
}
