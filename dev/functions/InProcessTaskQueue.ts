import pLimit from 'p-limit';
import type { BackendContext } from '../../backend/src/context';
import type { Task, TaskQueue } from '../../backend/src/taskQueue';

const MAX_CONCURRENT_TASKS = 20;

export type QueuedTask = {
  name: string;
  payload: object;
  run: (context: BackendContext) => Promise<unknown>;
};

/** Holds tasks until a test drains the queue. */
export class InProcessTaskQueue implements TaskQueue {
  readonly pendingTasks: QueuedTask[] = [];

  constructor(private readonly getContext: () => BackendContext) {}

  async enqueue<Payload extends object>(task: Task<Payload>, payload: Payload) {
    const body = JSON.stringify(payload);
    this.pendingTasks.push({
      name: task.name,
      payload,
      run: context =>
        task.run(context, task.payloadSchema.parse(JSON.parse(body))),
    });
  }

  /** Runs the pending tasks, and those that they enqueue. */
  async drain(): Promise<void> {
    const limit = pLimit(MAX_CONCURRENT_TASKS);
    while (this.pendingTasks.length > 0) {
      await Promise.all(
        this.pendingTasks
          .splice(0)
          .map(task => limit(() => task.run(this.getContext()))),
      );
    }
  }
}
