import { arbitrum } from './definitions/arbitrum';
import { avalanche } from './definitions/avalanche';
import { base } from './definitions/base';
import { bnb } from './definitions/bnb';
import { ethereum } from './definitions/ethereum';
import { optimism } from './definitions/optimism';
import { polygon } from './definitions/polygon';
import { unichain } from './definitions/unichain';
import type {
  Address,
  Deployment,
  DexId,
  Network,
  NetworkId,
  Protocol,
} from './types';

export const NETWORKS: Record<NetworkId, Network> = {
  ethereum,
  base,
  arbitrum,
  optimism,
  polygon,
  bnb,
  avalanche,
  unichain,
};

export const DEX_NAMES: Record<DexId, string> = {
  uniswap_v3: 'Uniswap v3',
  uniswap_v4: 'Uniswap v4',
  aerodrome: 'Aerodrome',
  pancakeswap: 'PancakeSwap',
};

export const DEX_BY_PROTOCOL: Record<Protocol, DexId> = {
  uniswap_v3: 'uniswap_v3',
  uniswap_v4: 'uniswap_v4',
  slipstream: 'aerodrome',
  aero: 'aerodrome',
  pancakeswap_v3: 'pancakeswap',
  infinity: 'pancakeswap',
};

export function findDeployment(
  network: NetworkId,
  managerAddress: Address,
): Deployment | undefined {
  return NETWORKS[network].deployments.find(
    deployment => deployment.positionManager === managerAddress,
  );
}
