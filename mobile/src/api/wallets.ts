import { walletSchema, type Address, type Wallet } from '@rangebell/core';
import {
  doc,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { callFunction } from './callFunction';
import type { Session } from './firebase';
import { getFolderDocument } from './folders';
import { listenToQuery, type Observer } from './listeners';
import { getUserCollection } from './paths';

function getWalletDocument(session: Session, address: Address) {
  return doc(getUserCollection(session, 'wallets'), address);
}

export function listenToWallets(
  session: Session,
  observer: Observer<Wallet[]>,
) {
  const walletsQuery = query(
    getUserCollection(session, 'wallets'),
    orderBy('createdAt'),
  );
  return listenToQuery(walletsQuery, walletSchema, observer);
}

export function createWallet(
  session: Session,
  { address, label }: Pick<Wallet, 'address' | 'label'>,
): Promise<void> {
  return setDoc(getWalletDocument(session, address), {
    id: address,
    userId: session.userId,
    address,
    label,
    createdAt: serverTimestamp(),
    scanState: 'pending',
  });
}

export function updateWalletLabel(
  session: Session,
  { address, label }: Pick<Wallet, 'address' | 'label'>,
): Promise<void> {
  return updateDoc(getWalletDocument(session, address), { label });
}

/** The server then removes the wallet's positions and their folder items. */
export function deleteWallet(
  session: Session,
  { address, folderIds }: { address: Address; folderIds: string[] },
): Promise<void> {
  const batch = writeBatch(session.firestore);
  batch.delete(getWalletDocument(session, address));
  folderIds.forEach(folderId =>
    batch.delete(getFolderDocument(session, folderId)),
  );
  return batch.commit();
}

export function retryWalletScan(session: Session, walletId: Address) {
  return callFunction(session, 'retryWalletScan', { walletId });
}
