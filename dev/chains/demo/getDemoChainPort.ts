import { NETWORK_IDS, type NetworkId } from '@rangebell/core';

const FIRST_PORT = 8545;

export function getDemoChainPort(network: NetworkId): number {
  return FIRST_PORT + NETWORK_IDS.indexOf(network);
}
