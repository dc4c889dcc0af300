import { NETWORK_IDS, type NetworkId } from '@rangebell/core';
import { compact } from 'es-toolkit';

/** URLs in failover order. A network without a URL has no entry. */
export type RpcUrls = Partial<Record<NetworkId, string[]>>;

export function getRpcUrlVariable(network: NetworkId): string {
  return `RPC_URL_${network.toUpperCase()}`;
}

export function parseRpcUrls(env: Record<string, string | undefined>): RpcUrls {
  const urlsByNetwork: RpcUrls = {};
  for (const network of NETWORK_IDS) {
    const setting = env[getRpcUrlVariable(network)] ?? '';
    const urls = compact(setting.split(',').map(url => url.trim()));
    if (urls.length > 0) {
      urlsByNetwork[network] = urls;
    }
  }
  return urlsByNetwork;
}
