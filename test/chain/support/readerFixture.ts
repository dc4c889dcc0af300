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
import { createLocalReader, type ReaderOptions } from './createLocalReader';

const MINT_REQUEST = {
  tickLower: -1200,
  tickUpper: 1200,
  liquidity: 10n ** 15n,
};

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
    return createLocalReader({ base: [proxy.url] }, options);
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
