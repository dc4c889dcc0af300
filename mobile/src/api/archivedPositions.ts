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

/** Empty for the first page. A filter by id uses offset; a filter by field uses after. */
type ArchiveCursor = { offset?: number; after?: Position };

export type ArchivePage = {
  positions: Position[];
  nextCursor: ArchiveCursor | null;
};

function getConstraints(fieldValues: FieldValues) {
  return Object.entries({ archived: true, ...fieldValues }).map(
    ([field, value]) => where(field, '==', value),
  );
}

async function fetchPageByIds(
  session: Session,
  positionIds: string[],
  { offset = 0 }: ArchiveCursor,
): Promise<ArchivePage> {
  const endOffset = offset + PAGE_SIZE;
  const pageIds = positionIds.slice(offset, endOffset);
  const positions =
    pageIds.length > 0
      ? await fetchPositions(session, [where(documentId(), 'in', pageIds)])
      : [];
  return {
    positions: sortBy(positions, [position => pageIds.indexOf(position.id)]),
    nextCursor: endOffset < positionIds.length ? { offset: endOffset } : null,
  };
}

async function fetchPageByFields(
  session: Session,
  fieldValues: FieldValues,
  { after }: ArchiveCursor,
): Promise<ArchivePage> {
  const positions = await fetchPositions(session, [
    ...getConstraints(fieldValues),
    orderBy('statusChangedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(after ? [startAfter(new Date(after.statusChangedAt), after.id)] : []),
    limit(PAGE_SIZE),
  ]);
  return {
    positions,
    nextCursor:
      positions.length === PAGE_SIZE ? { after: last(positions) } : null,
  };
}

export function fetchArchivePage(
  session: Session,
  filter: ArchiveFilter,
  cursor: ArchiveCursor,
): Promise<ArchivePage> {
  return 'positionIds' in filter
    ? fetchPageByIds(session, filter.positionIds, cursor)
    : fetchPageByFields(session, filter.fieldValues, cursor);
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
