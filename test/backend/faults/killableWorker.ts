import { AsyncLocalStorage } from 'node:async_hooks';
import { WriteBatch } from 'firebase-admin/firestore';
import type { TestContext } from '../support';

type Worker = { remainingStepCount: number; wasKilled: boolean };

const currentWorker = new AsyncLocalStorage<Worker>();

function takeStep(): void {
  const worker = currentWorker.getStore();
  if (worker && worker.remainingStepCount-- <= 0) {
    worker.wasKilled = true;
    throw new Error('The worker was killed');
  }
}

/** Makes every side effect a step: a Firestore commit, an enqueue or a push. */
export function installKillPoints({
  db,
  taskQueue,
  pushSender,
}: TestContext): void {
  const { commit } = WriteBatch.prototype;
  const runTransaction = db.runTransaction.bind(db);
  const enqueue = taskQueue.enqueue.bind(taskQueue);
  const send = pushSender.send.bind(pushSender);

  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async function (
    this: WriteBatch,
  ) {
    takeStep();
    return commit.call(this);
  });
  db.runTransaction = (update, options) =>
    runTransaction(async transaction => {
      const result = await update(transaction);
      takeStep();
      return result;
    }, options);
  taskQueue.enqueue = async (task, payload) => {
    takeStep();
    return enqueue(task, payload);
  };
  pushSender.send = async (...push) => {
    takeStep();
    return send(...push);
  };
}

/** Runs `work` as if its process died after stepCount steps: no later side effect happens. */
export async function runKilledAfter(
  stepCount: number,
  work: () => Promise<unknown>,
): Promise<{ wasKilled: boolean }> {
  const worker = { remainingStepCount: stepCount, wasKilled: false };
  await currentWorker.run(worker, work).catch(error => {
    if (!worker.wasKilled) {
      throw error;
    }
  });
  return worker;
}
