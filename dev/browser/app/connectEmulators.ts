import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { ConnectFirebase } from '../../../mobile/src/api/firebase';
import { HOST, PORTS, PROJECT_ID } from '../../stack/settings';
import { createAuthPersistence } from './createAuthPersistence';

export const connectEmulators: ConnectFirebase = authStorage => {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo-key' });
  const auth = initializeAuth(app, {
    persistence: createAuthPersistence(authStorage),
  });
  connectAuthEmulator(auth, `http://${HOST}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, HOST, PORTS.functions);
  return { auth, firestore, functions };
};
