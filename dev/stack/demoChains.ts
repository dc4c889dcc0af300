import { getRpcUrlVariable, parseRpcUrls } from '@rangebell/chain';
import { NETWORK_IDS, type NetworkId } from '@rangebell/core';
import { connectLocalChain, getDemoChainPort, startDemoChain } from '../chains';
import { HOST } from './settings';
import type { Teardown } from './teardown';

/** An RPC_URL_* variable replaces that network's local chain. */
export const LOCAL_NETWORKS = NETWORK_IDS.filter(
  network => !parseRpcUrls(process.env)[network],
);

function getDemoChainUrl(network: NetworkId): string {
  return `http://${HOST}:${getDemoChainPort(network)}`;
}

export function getDemoChainEnvironment(): Record<string, string> {
  return Object.fromEntries(
    LOCAL_NETWORKS.map(network => [
      getRpcUrlVariable(network),
      getDemoChainUrl(network),
    ]),
  );
}

export function connectDemoChain(network: NetworkId) {
  return connectLocalChain(network, getDemoChainUrl(network));
}

export async function startDemoChains(teardown: Teardown): Promise<void> {
  await Promise.all(
    LOCAL_NETWORKS.map(async network => {
      const chain = await startDemoChain(network, getDemoChainPort(network));
      teardown.add(() => chain.stop());
    }),
  );
}
