import {
  createChainReader,
  createMemoryChainCache,
  createRpcClients,
} from '@rangebell/chain';
import type {
  Address,
  KnownPosition,
  PositionRef,
  Protocol,
} from '@rangebell/core';
import {
  deriveAddress,
  startLocalChain,
  startRpcProxy,
  type LocalPool,
} from '../../../dev/chains';

export const FAST_RETRIES = { firstBackoffMs: 1 };

const MINT_REQUEST = {
  tickLower: -1200,
  tickUpper: 1200,
  liquidity: 10n ** 15n,
};

type ReaderOptions = Partial<Parameters<typeof createChainReader>[0]>;

export function toRef({
  managerAddress,
  positionKey,
}: PositionRef): PositionRef {
  return { managerAddress, positionKey };
}

/** Starts a local Base chain behind a proxy. Each test uses its own wallets, so tests can share the chain. */
export async function startReaderFixture(protocols?: Protocol[]) {
  const chain = await startLocalChain('base', { protocols });
  const proxy = await startRpcProxy(chain.url);
  let walletCount = 0;

  function createReader(options: ReaderOptions = {}) {
    return createChainReader({
      rpcClients: createRpcClients({ base: [proxy.url] }, FAST_RETRIES),
      cache: createMemoryChainCache(),
      ...options,
    });
  }

  function createWallet(reader = createReader()) {
    walletCount += 1;
    const owner: Address = deriveAddress(`wallet ${walletCount}`);
    return {
      owner,
      mintPosition: (pool: LocalPool) =>
        chain.mintPosition(pool, { ...MINT_REQUEST, owner }),
      mintPositions: (
        pool: LocalPool,
        options: { count: number; emptied?: boolean },
      ) => chain.mintPositions(pool, { ...MINT_REQUEST, owner, ...options }),
      read: (knownPositions: KnownPosition[] = []) =>
        reader.readWallet('base', { owner, knownPositions }),
      check: (knownPositions: KnownPosition[] = []) =>
        reader.checkWallets('base', [{ owner, knownPositions }]),
    };
  }

  return {
    chain,
    proxy,
    createReader,
    createWallet,
    createPool: (
      protocol: Protocol,
      options: Partial<Parameters<typeof chain.createPool>[0]> = {},
    ) =>
      chain.createPool({
        protocol,
        tokens: [chain.getToken('WETH'), chain.getToken('USDC')],
        ...options,
      }),
    resetProxy() {
      proxy.setOptions({});
      proxy.resetStats();
    },
    stop: () => Promise.all([proxy.stop(), chain.stop()]),
  };
}

export type ReaderFixture = Awaited<ReturnType<typeof startReaderFixture>>;
export type TestWallet = ReturnType<ReaderFixture['createWallet']>;
