import type { Functions } from 'firebase-admin/functions';
import { z } from 'zod';
import { createCloudTaskQueue, type Task } from './taskQueue';

test("a task's dispatch deadline is its function's timeout", async () => {
  const enqueue = jest.fn();
  const functions = { taskQueue: () => ({ enqueue }) } as unknown as Functions;
  const task: Task<object> = {
    name: 'longTask',
    payloadSchema: z.object({}),
    options: { timeoutSeconds: 720 },
    run: jest.fn(),
  };

  await createCloudTaskQueue(functions).enqueue(task, {});

  expect(enqueue).toHaveBeenCalledWith({}, { dispatchDeadlineSeconds: 720 });
});
