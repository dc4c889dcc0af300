import { positionSchema, type Position } from '@rangebell/core';
import {
  doc,
  getDocFromServer,
  query,
  updateDoc,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { fetchDocuments } from './fetchDocuments';
import type { Session } from './firebase';
import { listenToDocument, listenToQuery, type Observer } from './listeners';
import { getUserCollection } from './paths';

function getPositionDocument(session: Session, positionId: string) {
  return doc(getUserCollection(session, 'positions'), positionId);
}

export function listenToActivePositions(
  session: Session,
  observer: Observer<Position[]>,
) {
  return listenToQuery(
    query(
      getUserCollection(session, 'positions'),
      where('archived', '==', false),
    ),
    positionSchema,
    observer,
  );
}

export function listenToPosition(
  session: Session,
  positionId: string,
  observer: Observer<Position | null>,
) {
  return listenToDocument(
    getPositionDocument(session, positionId),
    positionSchema,
    observer,
  );
}

export function fetchPositions(
  session: Session,
  constraints: QueryConstraint[] = [],
): Promise<Position[]> {
  return fetchDocuments(
    query(getUserCollection(session, 'positions'), ...constraints),
    positionSchema,
  );
}

export async function fetchPositionExists(
  session: Session,
  positionId: string,
): Promise<boolean> {
  const snapshot = await getDocFromServer(
    getPositionDocument(session, positionId),
  );
  return snapshot.exists();
}

export function updatePositionAlert(
  session: Session,
  { id, alertEnabled }: Pick<Position, 'id' | 'alertEnabled'>,
): Promise<void> {
  return updateDoc(getPositionDocument(session, id), { alertEnabled });
}
