import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import type { BackendContext } from '../../backend/src/context';
import { createFunctions } from '../../backend/src/createFunctions';
import { InProcessTaskQueue } from './InProcessTaskQueue';
import { JOB_NAMES } from '../stack/jobs';

/**
 * The emulator never fires schedules and does not report when tasks finish,
 * so this endpoint runs a schedule and drains its tasks in one request.
 */
export function defineRunJob(context: BackendContext) {
  return onRequest(
    { cors: true, timeoutSeconds: 540 },
    async (request, response) => {
      const name = z.enum(JOB_NAMES).parse(request.query.name);
      const getJobContext = (): BackendContext => ({ ...context, taskQueue });
      const taskQueue = new InProcessTaskQueue(getJobContext);

      await createFunctions(getJobContext)[name].run({
        scheduleTime: new Date().toISOString(),
      });
      await taskQueue.drain();
      response.sendStatus(204);
    },
  );
}
