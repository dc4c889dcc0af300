import type { Address, Hex, NetworkId } from '@rangebell/core';
import { flatMap, groupBy, invariant } from 'es-toolkit';
import type { RpcClient } from '../rpc/RpcClient';
import type { Call, CallResult, Word } from './Batch';
import { CallExecutor, type CallOptions } from './CallExecutor';
import type { View } from './defineView';

type QueueEntry<Value = unknown> = {
  calls: Call<Value>[];
  resolve(results: CallResult<Value>[]): void;
  reject(error: unknown): void;
};

/**
 * Contract state at one block. Calls made in the same turn of the event loop
 * share a round trip, so start independent calls together and await them with
 * Promise.all. A provider failure rejects; it never becomes a call's result.
 */
export class Snapshot {
  readonly client: RpcClient;
  readonly network: NetworkId;
  readonly blockNumber: number;
  readonly signal?: AbortSignal;
  private readonly executor: CallExecutor;
  private readonly readsByView = new Map<
    View<unknown>,
    Map<string, Promise<unknown>>
  >();
  private queue: QueueEntry[] = [];

  constructor(client: RpcClient, blockNumber: number, options: CallOptions) {
    this.client = client;
    this.network = client.network;
    this.blockNumber = blockNumber;
    this.signal = options.signal;
    this.executor = new CallExecutor(client, blockNumber, options);
  }

  /** Returns the same block with a queue of its own, whose calls neither delay nor fail this one's. */
  fork(options: Omit<CallOptions, 'signal'> = {}): Snapshot {
    const { client, blockNumber, signal } = this;
    return new Snapshot(client, blockNumber, { ...options, signal });
  }

  /** Returns each call's status and value. For thousands of calls, one promise costs far less than one each. */
  callAll<Value>(calls: Call<Value>[]): Promise<CallResult<Value>[]> {
    if (this.queue.length === 0) {
      setImmediate(() => this.flushQueue());
    }
    return new Promise((resolve, reject) => {
      const entry: QueueEntry<Value> = { calls, resolve, reject };
      this.queue.push(entry);
    });
  }

  async call<Value>(
    view: View<Value>,
    target: Address,
    ...args: Word[]
  ): Promise<CallResult<Value>> {
    const [result] = await this.callAll([{ view, target, args }]);
    invariant(result, 'callAll returned no result');
    return result;
  }

  /** Returns null unless the call succeeds. Identical reads are sent once. */
  read<Value>(
    view: View<Value>,
    target: Address,
    ...args: Word[]
  ): Promise<Value | null> {
    const reads = this.readsByView.get(view) ?? new Map();
    this.readsByView.set(view, reads);
    const key = `${target}:${args.join()}`;
    if (!reads.has(key)) {
      reads.set(
        key,
        this.callAll([{ view, target, args }]).then(
          ([result]) => result?.value,
        ),
      );
    }
    return reads.get(key);
  }

  /** Sends a plain eth_call, for return data of unknown length. Rejects when it reverts. */
  callDirectly(target: Address, data: Hex): Promise<Hex> {
    return this.executor.executeDirectCall(target, data);
  }

  /** Settles all calls together, so that their follow-up calls share the next round trip. */
  private async flushQueue(): Promise<void> {
    // Adjacent calls to one view share a group header.
    const entries = Object.values(
      groupBy(this.queue, ({ calls }) => calls[0]?.view.selector ?? ''),
    ).flat();
    this.queue = [];
    try {
      const results = await this.executor.executeCalls(
        flatMap(entries, ({ calls }) => calls),
      );
      let offset = 0;
      for (const { calls, resolve } of entries) {
        resolve(results.slice(offset, offset + calls.length));
        offset += calls.length;
      }
    } catch (error) {
      entries.forEach(({ reject }) => reject(error));
    }
  }
}
