import {
  SECOND_MS,
  type ChainCache,
  type ChainReader,
  type NetworkId,
  type ReadOptions,
} from '@rangebell/core';
import { withSnapshot } from './batch/withSnapshot';
import { JsonCache } from './cache/JsonCache';
import { resolveEnsName } from './ens/resolveEnsName';
import { readCurrentTicks } from './protocols/readCurrentTicks';
import { createReadContext, type ReadContext } from './ReadContext';
import type { RpcClients } from './rpc/RpcClient';
import { createTokenReader } from './tokens/createTokenReader';
import { checkWallets } from './wallets/checkWallets';
import { readWallet } from './wallets/readWallet';

const DEFAULT_SWEEP_TIMEOUT_MS = 6 * SECOND_MS;

type ChainReaderOptions = {
  rpcClients: RpcClients;
  cache: ChainCache;
  /** How long one read sweeps ownerOf before it reports a shortfall. */
  sweepTimeoutMs?: number;
};

export function createChainReader({
  rpcClients,
  cache,
  sweepTimeoutMs = DEFAULT_SWEEP_TIMEOUT_MS,
}: ChainReaderOptions): ChainReader {
  const state = {
    cache: new JsonCache(cache),
    readToken: createTokenReader(),
    sweepTimeoutMs,
  };

  function readAtHead<Result>(
    network: NetworkId,
    options: ReadOptions | undefined,
    read: (context: ReadContext) => Promise<Result>,
  ): Promise<Result> {
    return withSnapshot(
      rpcClients[network],
      options?.signal,
      (snapshot, block) => read(createReadContext(state, snapshot, block)),
    );
  }

  return {
    readWallet: (network, wallet, options) =>
      readAtHead(network, options, context => readWallet(context, wallet)),

    checkWallets: (network, wallets, options) =>
      readAtHead(network, options, context => checkWallets(context, wallets)),

    readPoolTicks: (network, pools, options) =>
      readAtHead(network, options, async ({ snapshot, block }) => ({
        block,
        tickByPoolAddress: await readCurrentTicks(snapshot, pools),
      })),

    resolveEnsName: name => resolveEnsName(rpcClients.ethereum, name),
  };
}
