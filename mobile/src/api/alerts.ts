import { alertEventSchema, type AlertEvent } from '@rangebell/core';
import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore';
import { callFunction } from './callFunction';
import { fetchDocuments } from './fetchDocuments';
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

export function fetchOlderAlertEvents(
  session: Session,
  { sentAt, id }: AlertEvent,
): Promise<AlertEvent[]> {
  return fetchDocuments(
    query(queryNewestFirst(session), startAfter(new Date(sentAt), id)),
    alertEventSchema,
  );
}

export function sendTestAlert(session: Session) {
  return callFunction(session, 'sendTestAlert', {});
}
