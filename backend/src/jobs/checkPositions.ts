import { onSchedule } from 'firebase-functions/scheduler';
import type { GetContext } from '../context';
import { startCheckPass } from '../services/checks/startPass';

export function defineCheckPositions(getContext: GetContext) {
  return onSchedule(
    {
      schedule: '*/5 * * * *',
      maxInstances: 2,
      memory: '512MiB',
      timeoutSeconds: 120,
    },
    () => startCheckPass(getContext()),
  );
}
