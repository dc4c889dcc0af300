import { parseArgs } from 'node:util';
import {
  MINUTE_MS,
  NETWORK_IDS,
  NETWORKS,
  parseAddressInput,
  WALLET_IMPORT_MESSAGES,
  type Address,
  type ChainReader,
  type NetworkId,
} from '@rangebell/core';
import { attempt, compact, without } from 'es-toolkit';
import {
  createChainReader,
  createMemoryChainCache,
  createRpcClients,
  getRpcUrlVariable,
  parseRpcUrls,
} from '../src';
import { formatPositionLine } from './formatPositionLine';
import { scanNetwork } from './scanNetwork';

const USAGE = 'Usage: npm run scan -- ADDRESS [--json]';
const EXIT_CODES = { complete: 0, incomplete: 1, notStarted: 2 };

type Output = Pick<Console, 'log' | 'error'>;

/** Errors never quote the arguments, which could hold a private key pasted by mistake. */
function parseArguments(args: string[]): {
  addressInput: string;
  isJson: boolean;
} {
  const [, parsed] = attempt(() =>
    parseArgs({
      args,
      allowPositionals: true,
      options: { json: { type: 'boolean', default: false } },
    }),
  );
  if (!parsed || parsed.positionals.length === 0) {
    throw new Error(USAGE);
  }
  return {
    addressInput: parsed.positionals.join(' '),
    isJson: parsed.values.json,
  };
}

async function resolveOwner(
  reader: ChainReader,
  addressInput: string,
): Promise<Address> {
  const input = parseAddressInput(addressInput);
  if (input.kind === 'address') {
    return input.address;
  }
  if (input.kind !== 'ens_name') {
    throw new Error(WALLET_IMPORT_MESSAGES.invalid);
  }
  const address = await reader.resolveEnsName(input.name);
  if (!address) {
    throw new Error('That ENS name has no address on chain');
  }
  return address;
}

function formatFaults(
  network: NetworkId,
  failure: string | null,
  endpointFaults: string[],
): string[] {
  return compact([
    failure &&
      `${NETWORKS[network].name} scan is incomplete (${getRpcUrlVariable(network)}): ${failure}`,
    ...without(endpointFaults, failure).map(fault => `Warning: ${fault}`),
  ]);
}

/** Returns whether every network's scan was complete. */
async function scanWallet(
  args: string[],
  env: NodeJS.ProcessEnv,
  output: Output,
): Promise<boolean> {
  const { addressInput, isJson } = parseArguments(args);
  const urls = parseRpcUrls(env);
  const rpcClients = createRpcClients(urls);
  const reader = createChainReader({
    rpcClients,
    cache: createMemoryChainCache(),
    sweepTimeoutMs: MINUTE_MS,
  });
  const owner = await resolveOwner(reader, addressInput);
  const networks = NETWORK_IDS.filter(network => urls[network]);
  if (networks.length === 0) {
    throw new Error(
      `Set at least one of ${NETWORK_IDS.map(getRpcUrlVariable).join(', ')}`,
    );
  }

  const scans = await Promise.all(
    networks.map(async network => {
      const [scan, endpointFaults] = await Promise.all([
        scanNetwork(reader, network, owner),
        rpcClients[network].diagnoseEndpoints(),
      ]);
      if (!isJson) {
        scan.positions
          .map(formatPositionLine)
          .forEach(line => output.log(line));
      }
      formatFaults(network, scan.failure, endpointFaults).forEach(line =>
        output.error(line),
      );
      return scan;
    }),
  );

  const positions = scans.flatMap(scan => scan.positions);
  const isComplete = scans.every(scan => scan.failure === null);
  if (isJson) {
    output.log(JSON.stringify(positions, null, 2));
  } else if (isComplete && positions.length === 0) {
    output.log('No positions found on supported exchanges');
  }
  return isComplete;
}

/** Scans a wallet on each network that has an RPC URL, and returns the exit code. */
export async function runScanCommand(
  args: string[],
  env: NodeJS.ProcessEnv,
  output: Output,
): Promise<number> {
  try {
    const isComplete = await scanWallet(args, env, output);
    return isComplete ? EXIT_CODES.complete : EXIT_CODES.incomplete;
  } catch (error) {
    output.error(error instanceof Error ? error.message : error);
    return EXIT_CODES.notStarted;
  }
}
