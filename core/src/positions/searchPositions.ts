import type { Position, Wallet } from '../documents';
import { DEX_NAMES, NETWORKS } from '../networks';

/** The number of trailing digits that a shortened address shows. */
const ADDRESS_SUFFIX_LENGTH = 4;

/** Matches only the ends of an address, because symbols such as ADA are valid hex. */
function matchesAddress(address: string, term: string): boolean {
  return term.startsWith('0x')
    ? address.startsWith(term)
    : term.length >= ADDRESS_SUFFIX_LENGTH && address.endsWith(term);
}

/** Keeps the positions that match every term by token, network, exchange, wallet or token id. */
export function searchPositions(
  positions: Position[],
  query: string,
  wallets: readonly Pick<Wallet, 'id' | 'label'>[],
): Position[] {
  const terms = query.toLowerCase().match(/[^\s/#…]+/g);
  if (!terms) {
    return positions;
  }
  const labelByWalletId = new Map(wallets.map(({ id, label }) => [id, label]));

  return positions.filter(position => {
    const names = [
      position.token0Symbol,
      position.token1Symbol,
      NETWORKS[position.network].name,
      DEX_NAMES[position.dex],
      labelByWalletId.get(position.walletId),
    ]
      .join(' ')
      .toLowerCase();
    return terms.every(
      term =>
        names.includes(term) ||
        term === position.positionKey ||
        matchesAddress(position.walletId, term),
    );
  });
}
