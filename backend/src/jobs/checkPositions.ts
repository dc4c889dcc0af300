import { CHECK_PERIOD_MS, MINUTE_MS } from '@rangebell/core';
import { onSchedule } from 'firebase-functions/scheduler';
import type { GetContext } from '../context';
import { startCheckPass } from '../services/checks/startPass';

export function defineCheckPositions(getContext: GetContext) {
  return onSchedule(
    {
      schedule: `*/${CHECK_PERIOD_MS / MINUTE_MS} * * * *`,
      maxInstances: 2,
      memory: '512MiB',
      timeoutSeconds: 120,
    },
    () => startCheckPass(getContext()),
  );
}
