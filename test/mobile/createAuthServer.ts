import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { ConnectFirebase } from '../../mobile/src/api/firebase';

type AuthServer = {
  signUpCount: number;
  /** The error that every request gets, or 'hang' for no answer. */
  failure: { status: number; message: string } | 'hang' | null;
  connectFirebase: ConnectFirebase;
};

function createIdToken(userId: string): string {
  const payload = Buffer.from(JSON.stringify({ sub: userId })).toString(
    'base64url',
  );
  return `header.${payload}.signature`;
}

/** Runs the real React Native build of Firebase Auth against a mocked fetch. */
export function createAuthServer(): AuthServer {
  const server: AuthServer = {
    signUpCount: 0,
    failure: null,
    connectFirebase(authStorage) {
      const app = initializeApp(
        { projectId: 'demo-auth-tests', apiKey: 'demo-key' },
        crypto.randomUUID(),
      );
      const auth = initializeAuth(app, {
        persistence: getReactNativePersistence(authStorage),
      });
      connectAuthEmulator(auth, 'http://127.0.0.1:9099', {
        disableWarnings: true,
      });
      return {
        auth,
        firestore: getFirestore(app),
        functions: getFunctions(app),
      };
    },
  };

  jest.spyOn(globalThis, 'fetch').mockImplementation(async url => {
    if (server.failure === 'hang') {
      return new Promise(() => {});
    }
    if (server.failure) {
      return Response.json(
        { error: server.failure },
        { status: server.failure.status },
      );
    }
    if (String(url).includes('accounts:signUp')) {
      server.signUpCount += 1;
    }
    const localId = `user-${server.signUpCount}`;
    return Response.json({
      localId,
      idToken: createIdToken(localId),
      refreshToken: 'refresh',
      expiresIn: '3600',
      users: [{ localId }],
    });
  });
  return server;
}
