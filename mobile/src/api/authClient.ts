import { deleteApp } from 'firebase/app';
import { signInAnonymously } from 'firebase/auth';
import type { KeyValueStorage } from '../device';
import { STORAGE_KEYS } from '../store/storage';
import { shareConcurrentCalls } from '../utils/shareConcurrentCalls';
import { createAuthStorage } from './authStorage';
import { UserFacingError } from './errors';
import type { ConnectFirebase, FirebaseServices, Session } from './firebase';

const ACCOUNT_UNAVAILABLE_MESSAGE =
  "Can't sign in to your account right now. Try again later.";

export type AuthClient = {
  /** Resumes the stored user, or creates an anonymous one when none is stored. */
  signIn(): Promise<Session>;
  /** Rejects while Auth cannot restore the stored user. The next call tries again. */
  getSession(): Promise<Session>;
  /** Discards the stored user permanently. */
  signOut(): Promise<void>;
};

export function createAuthClient(
  connectFirebase: ConnectFirebase,
  storage: KeyValueStorage,
): AuthClient {
  let services: FirebaseServices | null = null;

  async function connectServices(): Promise<FirebaseServices> {
    services ??= connectFirebase(createAuthStorage(storage));
    const connectedServices = services;
    await connectedServices.auth.authStateReady();
    return connectedServices;
  }

  async function disconnectServices(): Promise<void> {
    const app = services?.auth.app;
    services = null;
    if (app) {
      await deleteApp(app);
    }
  }

  const getSession = shareConcurrentCalls(async () => {
    const { auth, firestore, functions } = await connectServices();
    if (auth.currentUser) {
      return { userId: auth.currentUser.uid, firestore, functions };
    }
    // Auth reads the stored user only while it initializes.
    await disconnectServices();
    throw new UserFacingError(ACCOUNT_UNAVAILABLE_MESSAGE);
  });

  const signIn = shareConcurrentCalls(async () => {
    if ((await storage.getItem(STORAGE_KEYS.authUser)) === null) {
      const { auth } = await connectServices();
      await signInAnonymously(auth);
    }
    return getSession();
  });

  async function signOut(): Promise<void> {
    await storage.removeItem(STORAGE_KEYS.authUser);
    await services?.auth.signOut();
    await disconnectServices();
  }

  return { signIn, getSession, signOut };
}
