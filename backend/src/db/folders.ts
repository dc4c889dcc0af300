import { folderSchema } from '@rangebell/core';
import {
  FieldPath,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { createConverter } from './converter';
import { queryByValues } from './queryByValues';
import { getUserRef } from './users';
import type { WalletKey } from './wallets';

const folderConverter = createConverter(folderSchema);

export function getFoldersCollection(db: Firestore, userId: string) {
  return getUserRef(db, userId)
    .collection('folders')
    .withConverter(folderConverter);
}

export async function readExistingFolderIds(
  db: Firestore,
  transaction: Transaction,
  userId: string,
  folderIds: string[],
): Promise<Set<string>> {
  const documents = await queryByValues(
    transaction,
    getFoldersCollection(db, userId),
    FieldPath.documentId(),
    folderIds,
  );
  return new Set(documents.map(document => document.id));
}

export function queryWalletRuleFolders(db: Firestore, key: WalletKey) {
  return getFoldersCollection(db, key.userId).where(
    'ruleValue',
    '==',
    key.address,
  );
}
