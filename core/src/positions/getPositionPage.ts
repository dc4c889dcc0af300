import type { Position } from '../documents';
import { findDeployment, NETWORKS, type NetworkId } from '../networks';

type PositionPage = { siteName: string; url: string };

const PANCAKESWAP_CHAIN_SLUGS: Partial<Record<NetworkId, string>> = {
  ethereum: 'eth',
  bnb: 'bsc',
  base: 'base',
  arbitrum: 'arb',
};

/** Returns the position's page on its exchange, or its NFT on the explorer when there is none. */
export function getPositionPage(position: Position): PositionPage {
  const { network, managerAddress, positionKey } = position;
  const protocol = findDeployment(network, managerAddress)?.protocol;

  switch (protocol) {
    case 'uniswap_v3':
    case 'uniswap_v4': {
      const version = protocol === 'uniswap_v3' ? 'v3' : 'v4';
      return {
        siteName: 'Uniswap',
        url: `https://app.uniswap.org/positions/${version}/${network}/${positionKey}`,
      };
    }
    case 'pancakeswap_v3':
    case 'infinity': {
      const path =
        protocol === 'infinity' ? 'liquidity/position/infinityCl' : 'liquidity';
      return {
        siteName: 'PancakeSwap',
        url: `https://pancakeswap.finance/${path}/${positionKey}?chain=${PANCAKESWAP_CHAIN_SLUGS[network]}`,
      };
    }
    default:
      return {
        siteName: 'explorer',
        url: `${NETWORKS[network].explorerUrl}/nft/${managerAddress}/${positionKey}`,
      };
  }
}
