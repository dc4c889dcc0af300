import {
  callableRequestSchemas,
  SECOND_MS,
  type CallableName,
  type CallableRequest,
  type CallableResponses,
} from '@rangebell/core';
import {
  HttpsError,
  onCall,
  type CallableOptions,
} from 'firebase-functions/https';
import { z } from 'zod';
import type { BackendContext, GetContext } from '../context';
import { isAccountDeleted } from '../db/deletedAccounts';
import {
  consumeRateLimit,
  type RateLimit,
} from '../services/account/consumeRateLimit';

const DEFAULT_MAX_INSTANCES = 10;

type CallableDefinition<Name extends CallableName> = {
  name: Name;
  rateLimit: RateLimit;
  /** Counts all users' calls together, so that no document records who called. */
  isRateLimitShared?: boolean;
  options?: CallableOptions;
  allowDeletedAccount?: boolean;
  handle: (
    context: BackendContext,
    userId: string,
    request: CallableRequest<Name>,
  ) => Promise<CallableResponses[Name]>;
};

function parseRequest<Name extends CallableName>(name: Name, data: unknown) {
  const result = callableRequestSchemas[name].safeParse(data);
  if (!result.success) {
    throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  }
  return result.data as CallableRequest<Name>;
}

/** Wraps `handle` in the checks that every callable needs. */
export function defineCallable<Name extends CallableName>(
  getContext: GetContext,
  definition: CallableDefinition<Name>,
) {
  const { name, rateLimit, allowDeletedAccount = false, handle } = definition;
  const options = {
    maxInstances: DEFAULT_MAX_INSTANCES,
    ...definition.options,
  };

  return onCall(options, async ({ auth, data }) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', `${name} requires sign-in`);
    }
    const request = parseRequest(name, data);
    const context = getContext();
    if (
      !allowDeletedAccount &&
      (await isAccountDeleted(context.db, auth.uid))
    ) {
      throw new HttpsError('permission-denied', 'The account was deleted');
    }
    const { retryAfterMs } = await consumeRateLimit(
      context,
      definition.isRateLimitShared ? null : auth.uid,
      name,
      rateLimit,
    );
    if (retryAfterMs > 0) {
      throw new HttpsError(
        'resource-exhausted',
        `${name} is rate-limited; retry in ${Math.ceil(retryAfterMs / SECOND_MS)} s`,
        { retryAfterMs },
      );
    }
    return handle(context, auth.uid, request);
  });
}
