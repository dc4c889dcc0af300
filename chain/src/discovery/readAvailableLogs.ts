import { SECOND_MS } from '@rangebell/core';
import { compact } from 'es-toolkit';
import type { Snapshot } from '../batch/Snapshot';
import { readLogPages, type LogPage, type LogQuery } from '../rpc/readLogPages';
import { RpcError } from '../rpc/RpcError';

const TIMEOUT_MS = 8 * SECOND_MS;
const PAGE_CONCURRENCY = 8;

/**
 * Yields the pages up to the snapshot's block that the provider serves in time.
 * Discovery treats logs as hints and has a sweep behind them, so a refusal just ends the pages.
 */
export async function* readAvailableLogs(
  snapshot: Snapshot,
  query: Pick<LogQuery, 'address' | 'topics' | 'fromBlock' | 'order'>,
): AsyncGenerator<LogPage> {
  const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
  try {
    yield* readLogPages(snapshot.client, {
      ...query,
      toBlock: snapshot.blockNumber,
      concurrency: PAGE_CONCURRENCY,
      signal: AbortSignal.any(compact([snapshot.signal, timeoutSignal])),
    });
  } catch (error) {
    if (!(error instanceof RpcError) && !timeoutSignal.aborted) {
      throw error;
    }
  }
}
