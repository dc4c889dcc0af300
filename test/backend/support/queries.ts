import { without } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { BackendContext } from '../../../backend/src/context';
import { getFolderItemsCollection } from '../../../backend/src/db/folderItems';
import { getPositionsCollection } from '../../../backend/src/db/positions';
import { getUserRef } from '../../../backend/src/db/users';
import { getWalletRef } from '../../../backend/src/db/wallets';
import { listRegularRecordsOfUser } from '../../../backend/src/db/watchRecordQueries';
import { USER_ID } from '../../fixtures';
import { WALLET } from './actions';
import type { TestContext } from './createTestContext';

export async function listDocuments<Model>(
  query: Query<Model>,
): Promise<Model[]> {
  return (await query.get()).docs.map(document => document.data());
}

export function listPositions({ db }: BackendContext, userId = USER_ID) {
  return listDocuments(getPositionsCollection(db, userId));
}

export function listFolderItems({ db }: BackendContext, userId = USER_ID) {
  return listDocuments(getFolderItemsCollection(db, userId));
}

export async function listWatchRecords(
  { db }: BackendContext,
  userId = USER_ID,
) {
  const lazyRecords = await listRegularRecordsOfUser(db, userId);
  const records = await Promise.all(lazyRecords.map(record => record.load()));
  return records.filter(record => record !== null);
}

export async function findPosition({ db }: BackendContext, positionId: string) {
  return (
    await getPositionsCollection(db, USER_ID).doc(positionId).get()
  ).data();
}

export async function findWallet({ db }: BackendContext, key = WALLET) {
  return (await getWalletRef(db, key).get()).data();
}

/** The ids of the user's subcollections that contain a document. */
export async function listCollectionIds(
  { db }: BackendContext,
  userId = USER_ID,
): Promise<string[]> {
  const collections = await getUserRef(db, userId).listCollections();
  return collections.map(collection => collection.id);
}

/** Omits the subcollections that outlive the user's wallets. */
export async function listWalletDataCollectionIds(
  context: BackendContext,
): Promise<string[]> {
  return without(await listCollectionIds(context), 'devices', 'rateLimits');
}

export function listPushTitles({ pushSender }: TestContext): string[] {
  return pushSender.pushes.map(push => push.title);
}
