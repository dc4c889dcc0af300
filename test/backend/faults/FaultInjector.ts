import { createHash } from 'node:crypto';
import { once } from 'node:events';
import type { ChainReader, PushSender, ReadOptions } from '@rangebell/core';
import type { BackendContext } from '../../../backend/src/context';
import type { TestContext } from '../support';
import type { QueuedTask } from '../../../dev/functions/InProcessTaskQueue';
import { runKilledAfter } from './killableWorker';

export const FAULT_RATES = {
  rpcError: 0.08,
  rpcHang: 0.04,
  frozenNode: 0.08,
  pushFailure: 0.1,
  duplicateTask: 0.25,
  workerKill: 0.3,
};
type Fault = keyof typeof FAULT_RATES;

const MAX_STEPS_BEFORE_KILL = 100;

/** Each draw depends on the seed and its own key, so that the order of concurrent calls does not matter. */
export class FaultInjector {
  readonly injectedFaults = new Set<Fault>();
  /** The test context with a faulty chain reader and push sender. */
  readonly faultyContext: BackendContext;

  private readonly drawCountByKey = new Map<string, number>();
  private readonly lastResponseByKey = new Map<string, unknown>();

  constructor(
    private readonly context: TestContext,
    private readonly seed: number,
  ) {
    this.faultyContext = {
      ...context,
      chainReader: this.wrapReader(context.chainReader),
      pushSender: this.wrapSender(context.pushSender),
    };
  }

  /** Uniform in [0, 1). */
  drawRandom(key: string): number {
    const drawIndex = this.drawCountByKey.get(key) ?? 0;
    this.drawCountByKey.set(key, drawIndex + 1);
    const hash = createHash('sha256').update(
      `${this.seed}/${key}/${drawIndex}`,
    );
    return hash.digest().readUInt32BE() / 2 ** 32;
  }

  /** Runs the pending tasks. Some are delivered twice, and some deliveries are killed. */
  async drainTasks(): Promise<void> {
    const { pendingTasks } = this.context.taskQueue;
    for (let task = pendingTasks.shift(); task; task = pendingTasks.shift()) {
      await this.deliverTask(task);
      if (this.shouldInject('duplicateTask', task.name)) {
        await this.deliverTask(task);
      }
    }
  }

  private async deliverTask({ name, run }: QueuedTask): Promise<void> {
    const stepCount = this.shouldInject('workerKill', name)
      ? Math.floor(this.drawRandom(name) * MAX_STEPS_BEFORE_KILL)
      : Infinity;
    await runKilledAfter(stepCount, () => run(this.faultyContext));
  }

  private shouldInject(fault: Fault, key: string): boolean {
    const isInjected = this.drawRandom(`${fault}/${key}`) < FAULT_RATES[fault];
    if (isInjected) {
      this.injectedFaults.add(fault);
    }
    return isInjected;
  }

  private async readWithFaults<Response>(
    key: string,
    { signal }: ReadOptions = {},
    read: () => Promise<Response>,
  ): Promise<Response> {
    if (this.shouldInject('rpcError', key)) {
      throw new Error('HTTP 429');
    }
    if (signal && this.shouldInject('rpcHang', key)) {
      await once(signal, 'abort');
      throw signal.reason;
    }
    const isFrozen =
      this.lastResponseByKey.has(key) && this.shouldInject('frozenNode', key);
    if (!isFrozen) {
      this.lastResponseByKey.set(key, await read());
    }
    return this.lastResponseByKey.get(key) as Response;
  }

  private wrapReader(reader: ChainReader): ChainReader {
    return {
      readWallet: (network, wallet, options) =>
        this.readWithFaults(`${network}/${wallet.owner}`, options, () =>
          reader.readWallet(network, wallet),
        ),
      checkWallets: (network, wallets, options) =>
        this.readWithFaults(`${network}/check`, options, () =>
          reader.checkWallets(network, wallets),
        ),
      readPoolTicks: (network, pools, options) =>
        this.readWithFaults(`${network}/ticks`, options, () =>
          reader.readPoolTicks(network, pools),
        ),
      resolveEnsName: name => reader.resolveEnsName(name),
    };
  }

  private wrapSender(sender: PushSender): PushSender {
    return {
      send: async (token, ...message) =>
        this.shouldInject('pushFailure', token)
          ? 'failed'
          : sender.send(token, ...message),
    };
  }
}
