import { once, setMaxListeners } from 'node:events';
import type { Block } from '@rangebell/core';
import { compact } from 'es-toolkit';
import type { RpcClient } from '../rpc/RpcClient';
import { hasErrorKind } from '../rpc/RpcError';
import { Snapshot } from './Snapshot';

const MAX_ATTEMPTS = 3;

/** A request in the retry queue does not notice its signal until its turn comes. */
async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  signal.throwIfAborted();
  await once(signal, 'abort');
  throw signal.reason;
}

/**
 * Runs read at the head block. Nodes keep the state of as few as 128 blocks,
 * half a minute on the fastest networks, so read restarts when its block is gone.
 */
export async function withSnapshot<Result>(
  client: RpcClient,
  signal: AbortSignal | undefined,
  read: (snapshot: Snapshot, block: Block) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const controller = new AbortController();
    const attemptSignal = AbortSignal.any(compact([signal, controller.signal]));
    setMaxListeners(Infinity, attemptSignal);
    try {
      const result = client
        .readHeadBlock(attemptSignal)
        .then(block =>
          read(
            new Snapshot(client, block.number, { signal: attemptSignal }),
            block,
          ),
        );
      return await Promise.race([result, rejectOnAbort(attemptSignal)]);
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !hasErrorKind(error, 'missing_block')) {
        throw error;
      }
    } finally {
      // Cancels the requests that are still queued or in flight.
      controller.abort();
    }
  }
}
