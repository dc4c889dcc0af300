import { onSchedule } from 'firebase-functions/scheduler';
import type { GetContext } from '../context';
import { reviewAccountPageTask } from '../tasks/reviewAccountPage';

export function defineReviewAccounts(getContext: GetContext) {
  return onSchedule({ schedule: 'every day 03:00', maxInstances: 1 }, () =>
    getContext().taskQueue.enqueue(reviewAccountPageTask, {
      afterUserId: null,
    }),
  );
}
