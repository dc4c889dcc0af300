import { MINUTE_MS } from '@rangebell/core';
import { callFunction } from './callFunction';
import type { Session } from './firebase';

/** The function's own timeout. A large account takes minutes to delete. */
export const DELETE_MY_DATA_TIMEOUT_MS = 9 * MINUTE_MS;

export function deleteMyData(session: Session) {
  return callFunction(session, 'deleteMyData', {}, DELETE_MY_DATA_TIMEOUT_MS);
}
