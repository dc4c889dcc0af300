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
import { listenToQuery, type Observer } from './listeners';
import { getUserCollection } from './paths';

export const ALERT_EVENTS_PAGE_SIZE = 30;

function queryNewestFirst(session: Session) {
  return query(
    getUserCollection(session, 'alertEvents'),
    orderBy('sentAt', 'desc'),
    // The events of one summary share their sentAt.
    orderBy(documentId(), 'desc'),
    limit(ALERT_EVENTS_PAGE_SIZE),
  );
}

export function listenToLatestAlertEvents(
  session: Session,
  observer: Observer<AlertEvent[]>,
) {
  return listenToQuery(queryNewestFirst(session), alertEventSchema, observer);
}

export async function fetchOlderAlertEvents(
  session: Session,
  { sentAt, id }: AlertEvent,
): Promise<AlertEvent[]> {
  const snapshot = await getDocsFromServer(
    query(queryNewestFirst(session), startAfter(new Date(sentAt), id)),
  );
  return snapshot.docs.map(event => alertEventSchema.parse(event.data()));
}

export function sendTestAlert(session: Session) {
  return callFunction(session, 'sendTestAlert', {});
}
