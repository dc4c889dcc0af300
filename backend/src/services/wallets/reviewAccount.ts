import { logger } from 'firebase-functions/logger';
import type { BackendContext } from '../../context';
import { describeError } from '../../describeError';
import { reviewSchedules } from '../budget/idleAccounts';
import { copyNearEdgePercent } from './copyNearEdgePercent';

/** Brings a user's watch records up to date. A failure is logged, so that it stops no other review. */
export async function reviewAccount(
  context: BackendContext,
  userId: string,
): Promise<void> {
  try {
    await reviewSchedules(context, userId);
    await copyNearEdgePercent(context, userId);
  } catch (error) {
    logger.error('Account review failed', { error: describeError(error) });
  }
}
