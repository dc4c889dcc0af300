import { CHECK_PERIOD_MS, DAY_MS, MINUTE_MS } from '@rangebell/core';
import { FUNCTIONS_URL } from './settings';

export const JOB_NAMES = [
  'checkPositions',
  'watchPools',
  'refreshPools',
  'reviewAccounts',
] as const;
export type JobName = (typeof JOB_NAMES)[number];

export const JOB_INTERVALS_MS: Record<JobName, number> = {
  checkPositions: CHECK_PERIOD_MS,
  watchPools: MINUTE_MS,
  refreshPools: 15 * MINUTE_MS,
  reviewAccounts: DAY_MS,
};

/** Resolves when the job and every task that it queued have finished. */
export async function runJob(name: JobName): Promise<void> {
  const response = await fetch(`${FUNCTIONS_URL}/runJob?name=${name}`, {
    method: 'POST',
  }).catch(() => {
    throw new Error(
      'The Functions emulator is not running. Start it with "npm run dev".',
    );
  });
  if (!response.ok) {
    throw new Error(
      `Job ${name} failed with HTTP ${response.status}. See the output of "npm run dev".`,
    );
  }
}
