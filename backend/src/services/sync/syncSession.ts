import {
  getUnwatchedMs,
  type NetworkId,
  type ReadOptions,
  type TokenPrices,
} from '@rangebell/core';
import { memoize, TimeoutError } from 'es-toolkit';
import pLimit, { type Limit } from 'p-limit';
import type { BackendContext } from '../../context';
import { getNetworkCheckRef } from '../../db/networkChecks';
import type { WalletKey } from '../../db/wallets';
import type { WatchRecord } from '../../db/watchRecords';
import { getTokenPrices } from '../pools/getTokenPrices';
import {
  runWalletTransaction,
  type WalletTransaction,
} from './walletTransaction';

export type SyncOptions = {
  /** The timeout of each chain read. */
  readTimeoutMs: number;
  /** No chain read starts later than this after the session. */
  maxDurationMs: number;
};

/** What a position's figures need besides its chain reading. */
export type FigureInputs = { prices: TokenPrices; unwatchedMs: number };

/** The state that the syncs of one function invocation share. */
export type SyncSession = SyncOptions & {
  context: BackendContext;
  startedAt: number;
  loadFigureInputs: (network: NetworkId) => Promise<FigureInputs>;
  getCommitLock: (wallet: WalletKey) => Limit;
  /** The users to whose outbox a commit has appended since their last delivery. */
  userIdsToAlert: Set<string>;
  /** The records whose new safe bands are not in their shard yet. */
  recordsToPublish: WatchRecord[];
  withPublishLock: Limit;
  stats: {
    positionCount: number;
    changeCount: number;
    pushCount: number;
    failures: { network?: NetworkId; error: unknown }[];
  };
};

async function loadFigureInputs(
  context: BackendContext,
  network: NetworkId,
): Promise<FigureInputs> {
  const [prices, lastCheck] = await Promise.all([
    getTokenPrices(context, network),
    getNetworkCheckRef(context.db, network).get(),
  ]);
  const unwatchedMs = getUnwatchedMs(
    lastCheck.data() ?? null,
    context.getNow(),
  );
  return { prices, unwatchedMs };
}

export function createSyncSession(
  context: BackendContext,
  options: SyncOptions,
): SyncSession {
  return {
    ...options,
    context,
    startedAt: context.getNow(),
    loadFigureInputs: memoize(network => loadFigureInputs(context, network)),
    getCommitLock: memoize((_wallet: WalletKey) => pLimit(1), {
      getCacheKey: wallet => `${wallet.userId}/${wallet.address}`,
    }),
    userIdsToAlert: new Set(),
    recordsToPublish: [],
    withPublishLock: pLimit(1),
    stats: { positionCount: 0, changeCount: 0, pushCount: 0, failures: [] },
  };
}

/** One at a time per wallet: its networks share a watch record, so parallel commits would abort each other. */
export function runSerialTransaction<Result>(
  session: SyncSession,
  wallet: WalletKey,
  update: (locked: WalletTransaction) => Result | Promise<Result>,
): Promise<Result | null> {
  const withLock = session.getCommitLock(wallet);
  return withLock(() => runWalletTransaction(session.context, wallet, update));
}

/** Adds a rejection to the session's stats and returns null, so that the other work continues. */
export async function catchFailure<Result>(
  { stats }: SyncSession,
  work: Promise<Result>,
  network?: NetworkId,
): Promise<Result | null> {
  try {
    return await work;
  } catch (error) {
    stats.failures.push({ network, error });
    return null;
  }
}

/** Throws once the session has run for maxDurationMs. */
export function createReadOptions(session: SyncSession): ReadOptions {
  if (session.context.getNow() - session.startedAt > session.maxDurationMs) {
    throw new TimeoutError('The session exceeded maxDurationMs');
  }
  return { signal: AbortSignal.timeout(session.readTimeoutMs) };
}
