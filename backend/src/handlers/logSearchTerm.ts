import { getHourStart, MINUTE_MS, toLoggableSearchTerm } from '@rangebell/core';
import type { GetContext } from '../context';
import { addSearchTerm } from '../db/searchTerms';
import { defineCallable } from './defineCallable';

export function defineLogSearchTerm(getContext: GetContext) {
  return defineCallable(getContext, {
    name: 'logSearchTerm',
    rateLimit: { maxCalls: 20, windowMs: MINUTE_MS },
    // The update time of a per-user limiter would match the term's create time.
    isRateLimitShared: true,
    async handle({ db, getNow }, _userId, request) {
      const term = toLoggableSearchTerm(request.term);
      if (term !== null) {
        // An exact time could be matched with the caller's other activity.
        await addSearchTerm(db, term, getHourStart(getNow()));
      }
      return null;
    },
  });
}
