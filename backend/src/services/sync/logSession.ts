import { uniq } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';
import { describeError } from '../../describeError';
import type { SyncSession } from './syncSession';

export function listFailedNetworks({ stats }: SyncSession) {
  return uniq(stats.failures.flatMap(failure => failure.network ?? []));
}

/** Writes one structured line that contains no address, push token or RPC URL. */
export function logSession(
  session: SyncSession,
  message: string,
  fields: Record<string, number> = {},
): void {
  const { failures, ...counts } = session.stats;
  logger.write({
    severity: failures.length > 0 ? 'WARNING' : 'INFO',
    message,
    ...fields,
    ...counts,
    failureCount: failures.length,
    failedNetworks: listFailedNetworks(session),
    errors: uniq(failures.map(failure => describeError(failure.error))),
    durationMs: session.context.getNow() - session.startedAt,
  });
}
