import { onSchedule } from 'firebase-functions/scheduler';
import type { GetContext } from '../context';
import { startWatchPass } from '../services/checks/startPass';

export function defineWatchPools(getContext: GetContext) {
  return onSchedule({ schedule: '* * * * *', maxInstances: 2 }, () =>
    startWatchPass(getContext()),
  );
}
