import type { EventHandlerOptions } from 'firebase-functions/options';

/** For idempotent Firestore triggers, which are retried until they succeed. */
export const TRIGGER_OPTIONS: EventHandlerOptions = {
  maxInstances: 10,
  concurrency: 20,
  memory: '512MiB',
  timeoutSeconds: 540,
  retry: true,
};
