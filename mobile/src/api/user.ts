import { userSchema, type User } from '@rangebell/core';
import { getDocFromServer, setDoc, updateDoc } from 'firebase/firestore';
import type { Session } from './firebase';
import { listenToDocument, type Observer } from './listeners';
import { getUserDocument } from './paths';

type UserChanges = Partial<Omit<User, 'id' | 'createdAt'>>;

export function listenToUser(
  session: Session,
  observer: Observer<User | null>,
) {
  return listenToDocument(getUserDocument(session), userSchema, observer);
}

export async function createUserIfMissing(
  session: Session,
  timeZone: string,
): Promise<void> {
  const reference = getUserDocument(session);
  const snapshot = await getDocFromServer(reference);
  if (snapshot.exists()) {
    return;
  }
  const user = userSchema.encode({
    id: session.userId,
    createdAt: Date.now(),
    alertsEnabled: true,
    quietStart: null,
    quietEnd: null,
    timeZone,
    nearEdgePercent: null,
  });
  await setDoc(reference, user);
}

export function updateUser(
  session: Session,
  changes: UserChanges,
): Promise<void> {
  return updateDoc(getUserDocument(session), changes);
}
