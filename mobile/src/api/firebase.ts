import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { KeyValueStorage } from '../device';

export type FirebaseServices = {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
};

/** Initializes a Firebase app whose Auth persists its user in authStorage. */
export type ConnectFirebase = (
  authStorage: KeyValueStorage,
) => FirebaseServices;

/** A signed-in connection: the first parameter of every API function. */
export type Session = {
  userId: string;
  firestore: Firestore;
  functions: Functions;
};
