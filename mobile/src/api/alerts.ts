import { alertEventSchema, type AlertEvent } from '@rangebell/core';
import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore';
import { callFunction } from './callFunction';
import type { Session } from './firebase';
import { getUserCollection } from './paths';

export const ALERT_EVENTS_PAGE_SIZE = 30;

/** Returns the page that follows `after`, newest first. */
export async function fetchAlertEvents(
  session: Session,
  after: AlertEvent | null,
): Promise<AlertEvent[]> {
  const snapshot = await getDocsFromServer(
    query(
      getUserCollection(session, 'alertEvents'),
      orderBy('sentAt', 'desc'),
      // The events of one summary share their sentAt.
      orderBy(documentId(), 'desc'),
      ...(after ? [startAfter(new Date(after.sentAt), after.id)] : []),
      limit(ALERT_EVENTS_PAGE_SIZE),
    ),
  );
  return snapshot.docs.map(event => alertEventSchema.parse(event.data()));
}

export function sendTestAlert(session: Session) {
  return callFunction(session, 'sendTestAlert', {});
}
