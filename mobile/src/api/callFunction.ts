import type {
  CallableName,
  CallableRequest,
  CallableResponses,
} from '@rangebell/core';
import { httpsCallable } from 'firebase/functions';
import type { Session } from './firebase';

export async function callFunction<Name extends CallableName>(
  { functions }: Session,
  name: Name,
  request: CallableRequest<Name>,
  timeoutMs?: number,
): Promise<CallableResponses[Name]> {
  const callable = httpsCallable<
    CallableRequest<Name>,
    CallableResponses[Name]
  >(functions, name, { timeout: timeoutMs });
  const { data } = await callable(request);
  return data;
}
