import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseServices } from '../src/api/firebase';
import type { KeyValueStorage } from '../src/device';

export function connectFirebase(
  options: FirebaseOptions,
  authStorage: KeyValueStorage,
): FirebaseServices {
  const app = initializeApp(options);
  const persistence = getReactNativePersistence(authStorage);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
