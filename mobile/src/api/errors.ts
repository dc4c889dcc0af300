import {
  formatDuration,
  rateLimitDetailsSchema,
  SECOND_MS,
} from '@rangebell/core';
import { onlineManager } from '@tanstack/react-query';
import { TimeoutError } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import { z } from 'zod';

export const OFFLINE_MESSAGE = "You're offline";
export const UNREACHABLE_MESSAGE =
  "Can't reach the server. Check your connection and try again.";
const REFUSED_MESSAGE = 'The server refused the request.';
const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** Keyed by Firebase error code, without its service prefix. */
const MESSAGES_BY_CODE: Record<string, string> = {
  'admin-restricted-operation': 'New accounts are turned off right now.',
  'operation-not-allowed': 'New accounts are turned off right now.',
  'too-many-requests': 'Too many attempts from this network. Try again later.',
  'network-request-failed': UNREACHABLE_MESSAGE,
  'deadline-exceeded': UNREACHABLE_MESSAGE,
  unavailable: UNREACHABLE_MESSAGE,
  'permission-denied': REFUSED_MESSAGE,
  unauthenticated: REFUSED_MESSAGE,
};

const rateLimitErrorSchema = z.object({
  code: z.literal('functions/resource-exhausted'),
  details: rateLimitDetailsSchema,
});

/** An error whose message is shown to the user unchanged. */
export class UserFacingError extends Error {}

export function assertOnline(): void {
  if (!onlineManager.isOnline()) {
    throw new UserFacingError(OFFLINE_MESSAGE);
  }
}

/** The wait that a rate-limited callable asks for. Null for any other error. */
export function getRetryAfterMs(error: unknown): number | null {
  return (
    rateLimitErrorSchema.safeParse(error).data?.details.retryAfterMs ?? null
  );
}

export function getErrorMessage(error: unknown): string {
  const retryAfterMs = getRetryAfterMs(error);
  if (retryAfterMs !== null) {
    return `Too many requests. Try again in ${formatDuration(Math.max(retryAfterMs, SECOND_MS))}.`;
  }
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (error instanceof TimeoutError) {
    return UNREACHABLE_MESSAGE;
  }
  if (error instanceof FirebaseError) {
    return (
      MESSAGES_BY_CODE[error.code.replace(/^\w+\//, '')] ??
      UNKNOWN_ERROR_MESSAGE
    );
  }
  return UNKNOWN_ERROR_MESSAGE;
}
