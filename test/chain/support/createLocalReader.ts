import {
  createChainReader,
  createMemoryChainCache,
  createRpcClients,
  type RpcUrls,
} from '@rangebell/chain';
import type { ChainReader } from '@rangebell/core';

export type ReaderOptions = Partial<Parameters<typeof createChainReader>[0]>;

/** Returns the production reader with an empty cache and a backoff too short to wait for. */
export function createLocalReader(
  urls: RpcUrls,
  options: ReaderOptions = {},
): ChainReader {
  return createChainReader({
    rpcClients: createRpcClients(urls, { firstBackoffMs: 1 }),
    cache: createMemoryChainCache(),
    ...options,
  });
}
