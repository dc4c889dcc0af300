import type { Position } from '@rangebell/core';
import { last, sortBy } from 'es-toolkit';
import {
  documentId,
  getCountFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import type { Session } from './firebase';
import { getUserCollection } from './paths';
import { fetchPositions } from './positions';

/** The maximum number of values in a Firestore "in" filter. */
const PAGE_SIZE = 30;

type FieldValues = Record<string, string | null>;

/** Selects archived positions by id, or by equality on the given fields. */
export type ArchiveFilter =
  { positionIds: string[] } | { fieldValues: FieldValues };

export type ArchiveCursor = { offset: number; lastPosition?: Position };

type ArchivePage = { positions: Position[]; nextCursor: ArchiveCursor };

function getConstraints(fieldValues: FieldValues) {
  return Object.entries({ archived: true, ...fieldValues }).map(
    ([field, value]) => where(field, '==', value),
  );
}

async function fetchByIds(session: Session, positionIds: string[]) {
  const positions = await fetchPositions(session, [
    where(documentId(), 'in', positionIds),
  ]);
  return sortBy(positions, [position => positionIds.indexOf(position.id)]);
}

function fetchLatestClosed(
  session: Session,
  fieldValues: FieldValues,
  { lastPosition }: ArchiveCursor,
) {
  return fetchPositions(session, [
    ...getConstraints(fieldValues),
    orderBy('statusChangedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(lastPosition
      ? [startAfter(new Date(lastPosition.statusChangedAt), lastPosition.id)]
      : []),
    limit(PAGE_SIZE),
  ]);
}

export async function countArchivedPositions(
  session: Session,
  filter: ArchiveFilter,
): Promise<number> {
  if ('positionIds' in filter) {
    return filter.positionIds.length;
  }
  const snapshot = await getCountFromServer(
    query(
      getUserCollection(session, 'positions'),
      ...getConstraints(filter.fieldValues),
    ),
  );
  return snapshot.data().count;
}

/** cursor.offset must be less than the filter's count. */
export async function fetchArchivePage(
  session: Session,
  filter: ArchiveFilter,
  cursor: ArchiveCursor,
): Promise<ArchivePage> {
  const endOffset = cursor.offset + PAGE_SIZE;
  const positions =
    'positionIds' in filter
      ? await fetchByIds(
          session,
          filter.positionIds.slice(cursor.offset, endOffset),
        )
      : await fetchLatestClosed(session, filter.fieldValues, cursor);
  return {
    positions,
    nextCursor: { offset: endOffset, lastPosition: last(positions) },
  };
}
