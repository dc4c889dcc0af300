import {
  NETWORKS,
  SECOND_MS,
  type NetworkId,
  type Protocol,
} from '@rangebell/core';
import { getEnsResolver } from './actions/ens';
import {
  connectLocalChain,
  type LocalChainConnection,
} from './connectLocalChain';
import { BLOCK_GAS_LIMIT, type LocalClient } from './node/client';
import {
  getContract,
  MULTICALL3_ADDRESS,
  ROUTER_ADDRESS,
} from './node/contracts';
import { startAnvil, type AnvilProcess } from './node/startAnvil';
import { getAdapter } from './protocols/getAdapter';
import { installToken } from './tokens';

/** Each retained block holds a copy of the state. */
const RETAINED_STATE_BLOCKS = 32;

type LocalChainOptions = {
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to every protocol of the network. */
  protocols?: Protocol[];
  /** The time of the first block, in epoch milliseconds. The clock runs on from there. */
  startTime?: number;
  /** Also mines empty blocks at this interval. By default only transactions are mined. */
  blockIntervalSeconds?: number;
};

export type LocalChain = LocalChainConnection & AnvilProcess;

/**
 * Discovery queries a singleton's logs from its startBlock, and anvil visits
 * every block number of a query, so the chain starts no later than it must.
 */
function getGenesisBlockNumber(network: NetworkId): number {
  const startBlocks = NETWORKS[network].deployments
    .filter(deployment => 'poolManager' in deployment)
    .map(deployment => deployment.startBlock);
  return Math.max(...startBlocks);
}

function getAnvilFlags(
  network: NetworkId,
  { port = 0, startTime = Date.now(), blockIntervalSeconds }: LocalChainOptions,
): string[] {
  return [
    '--host=127.0.0.1',
    `--port=${port}`,
    `--chain-id=${NETWORKS[network].chainId}`,
    `--number=${getGenesisBlockNumber(network)}`,
    `--timestamp=${Math.floor(startTime / SECOND_MS)}`,
    `--gas-limit=${BLOCK_GAS_LIMIT}`,
    `--prune-history=${RETAINED_STATE_BLOCKS}`,
    '--accounts=0',
    '--auto-impersonate',
    '--base-fee=0',
    '--gas-price=0',
    '--no-request-size-limit',
    ...(blockIntervalSeconds
      ? [`--block-time=${blockIntervalSeconds}`, '--mixed-mining']
      : []),
  ];
}

async function installContracts(client: LocalClient, protocols?: Protocol[]) {
  const { tokens, deployments } = NETWORKS[client.network];
  const router = getContract(client, 'TestRouter', ROUTER_ADDRESS);
  await router.install();
  await router.fund();
  await getContract(client, 'Multicall3', MULTICALL3_ADDRESS).install();
  await Promise.all(tokens.map(token => installToken(client, token)));
  if (client.network === 'ethereum') {
    await getEnsResolver(client).install();
  }
  for (const { protocol, positionManager: managerAddress } of deployments) {
    if (!protocols || protocols.includes(protocol)) {
      await getAdapter(client, { managerAddress }).installContracts();
    }
  }
  await client.mine({ blocks: 1 });
}

/** Starts anvil with a network's exchanges and listed tokens at their real addresses. */
export async function startLocalChain(
  network: NetworkId,
  options: LocalChainOptions = {},
): Promise<LocalChain> {
  const anvil = await startAnvil(getAnvilFlags(network, options));
  const connection = connectLocalChain(network, anvil.url);
  try {
    await installContracts(connection.client, options.protocols);
  } catch (error) {
    await anvil.stop();
    throw error;
  }
  return { ...connection, ...anvil };
}
