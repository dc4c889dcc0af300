import {
  FOLDER_RULE_FIELDS,
  MAX_WIDGET_ROWS,
  type FolderItem,
  type Position,
  type Wallet,
} from '@rangebell/core';
import { chunk } from 'es-toolkit';
import {
  FieldPath,
  Filter,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import { getFolderItemsCollection } from './folderItems';
import { getPositionsCollection } from './positions';
import { splitInFilter } from './queryByValues';
import { getWalletsCollection } from './wallets';

/** Firestore multiplies the lengths of a query's "in" filters and allows this product. */
const MAX_DISJUNCTIONS = 30;
const OPEN_STATUSES = ['in_range', 'out_of_range'];

async function runQuery<Model>(query: Query<Model>): Promise<Model[]> {
  const snapshot = await query.get();
  return snapshot.docs.map(document => document.data());
}

async function runQueries<Model>(queries: Query<Model>[]): Promise<Model[]> {
  return (await Promise.all(queries.map(runQuery))).flat();
}

function getOpenPositionsQuery(db: Firestore, userId: string) {
  return getPositionsCollection(db, userId).where(
    'status',
    'in',
    OPEN_STATUSES,
  );
}

function getFolderItemsQuery(db: Firestore, userId: string, folderId: string) {
  return getFolderItemsCollection(db, userId).where('folderId', '==', folderId);
}

export function listOpenPositions(
  db: Firestore,
  userId: string,
): Promise<Position[]> {
  return runQuery(getOpenPositionsQuery(db, userId));
}

export function listOpenPositionsByRule(
  db: Firestore,
  userId: string,
  kind: keyof typeof FOLDER_RULE_FIELDS,
  ruleValue: string | null,
): Promise<Position[]> {
  const query =
    kind === 'by_status'
      ? getPositionsCollection(db, userId)
      : getOpenPositionsQuery(db, userId);
  return runQuery(query.where(FOLDER_RULE_FIELDS[kind], '==', ruleValue));
}

export function listOpenPositionsById(
  db: Firestore,
  userId: string,
  positionIds: string[],
): Promise<Position[]> {
  const query = getOpenPositionsQuery(db, userId);
  return runQueries(
    chunk(positionIds, MAX_DISJUNCTIONS / OPEN_STATUSES.length).map(ids =>
      query.where(FieldPath.documentId(), 'in', ids),
    ),
  );
}

/** Reads the closed positions that still hold tokens and the latest of the rest, and counts the others. */
export async function listLatestClosedPositions(
  db: Firestore,
  userId: string,
): Promise<{ positions: Position[]; unloadedClosedCount: number }> {
  const positions = getPositionsCollection(db, userId);
  const archived = positions.where('archived', '==', true);
  const [unarchived, latestArchived, archivedCount] = await Promise.all([
    runQuery(
      positions.where('status', '==', 'closed').where('archived', '==', false),
    ),
    runQuery(
      archived.orderBy('statusChangedAt', 'desc').limit(MAX_WIDGET_ROWS),
    ),
    archived.count().get(),
  ]);
  return {
    positions: [...unarchived, ...latestArchived],
    unloadedClosedCount: archivedCount.data().count - latestArchived.length,
  };
}

export function listFolderItems(
  db: Firestore,
  userId: string,
  folderId: string,
): Promise<FolderItem[]> {
  return runQuery(getFolderItemsQuery(db, userId, folderId));
}

export function listFolderItemsByPosition(
  db: Firestore,
  userId: string,
  folderId: string,
  positionIds: string[],
): Promise<FolderItem[]> {
  const query = getFolderItemsQuery(db, userId, folderId);
  return runQueries(splitInFilter(query, 'positionId', positionIds));
}

/** Returns the wallets that a network's check may have skipped or failed to read. */
export function listUncheckedWallets(
  db: Firestore,
  userId: string,
): Promise<Wallet[]> {
  return runQuery(
    getWalletsCollection(db, userId).where(
      Filter.or(
        Filter.where('throttled', '==', true),
        Filter.where('scanState', 'in', ['pending', 'scanning', 'failed']),
      ),
    ),
  );
}
