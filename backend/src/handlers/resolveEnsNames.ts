import { MINUTE_MS } from '@rangebell/core';
import { HttpsError } from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';
import type { GetContext } from '../context';
import { describeError } from '../describeError';
import { defineCallable } from './defineCallable';

export function defineResolveEnsNames(getContext: GetContext) {
  return defineCallable(getContext, {
    name: 'resolveEnsNames',
    rateLimit: { maxCalls: 10, windowMs: MINUTE_MS },
    async handle({ chainReader }, _userId, { names }) {
      try {
        const addresses = await Promise.all(
          names.map(name => chainReader.resolveEnsName(name)),
        );
        return { addresses };
      } catch (error) {
        logger.warn('ENS resolution failed', { error: describeError(error) });
        throw new HttpsError('unavailable', 'Ethereum is unreachable');
      }
    },
  });
}
