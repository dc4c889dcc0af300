import { collection, doc } from 'firebase/firestore';
import type { Session } from './firebase';

type UserCollectionName =
  | 'alertEvents'
  | 'devices'
  | 'folderItems'
  | 'folders'
  | 'positions'
  | 'wallets';

export function getUserDocument({ firestore, userId }: Session) {
  return doc(firestore, 'users', userId);
}

export function getUserCollection(session: Session, name: UserCollectionName) {
  return collection(getUserDocument(session), name);
}
