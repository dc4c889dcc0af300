import type { Functions } from 'firebase-admin/functions';
import {
  onTaskDispatched,
  type TaskQueueOptions,
} from 'firebase-functions/tasks';
import type { z } from 'zod';
import type { BackendContext, GetContext } from './context';

/** Delivery is at least once, so run must be idempotent. */
export type Task<Payload extends object> = {
  /** The name under which createFunctions exports the task. */
  name: string;
  payloadSchema: z.ZodType<Payload>;
  options: TaskQueueOptions & { timeoutSeconds: number };
  run: (context: BackendContext, payload: Payload) => Promise<unknown>;
};

export interface TaskQueue {
  enqueue<Payload extends object>(
    task: Task<Payload>,
    payload: Payload,
  ): Promise<void>;
}

export function createCloudTaskQueue(functions: Functions): TaskQueue {
  return {
    enqueue: (task, payload) =>
      functions.taskQueue(task.name).enqueue(payload, {
        // Cloud Tasks counts an attempt as failed after 10 minutes by default, even while it runs.
        dispatchDeadlineSeconds: task.options.timeoutSeconds,
      }),
  };
}

export function defineTask<Payload extends object>(
  getContext: GetContext,
  task: Task<Payload>,
) {
  return onTaskDispatched(task.options, async request => {
    await task.run(getContext(), task.payloadSchema.parse(request.data));
  });
}
