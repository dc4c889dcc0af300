import type { CallableName } from '@rangebell/core';
import type { CallableRequest } from 'firebase-functions/https';
import { createFunctions } from '../../../backend/src/createFunctions';
import { USER_ID } from '../../fixtures';
import type { TestContext } from '../support';

type CallOptions = { data?: unknown; userId?: string | null };

/** Runs a deployed callable in this process. A null userId is a signed-out caller. */
export async function callFunction(
  context: TestContext,
  name: CallableName,
  { data = {}, userId = USER_ID }: CallOptions = {},
): Promise<unknown> {
  const auth = userId === null ? undefined : { uid: userId };
  return createFunctions(() => context)[name].run({
    auth,
    data,
  } as CallableRequest);
}
