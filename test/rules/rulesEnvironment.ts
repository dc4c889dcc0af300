import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { mapValues } from 'es-toolkit';
import { Firestore } from 'firebase-admin/firestore';
import { FieldValue, setLogLevel } from 'firebase/firestore';
import { USER_ID } from '../fixtures';

export type Actor = 'owner' | 'stranger' | 'signedOut';
type ClientFirestore = ReturnType<RulesTestContext['firestore']>;

/** Rethrows any error other than a denial, so that a broken request cannot pass as one. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    error => {
      if (error.code !== 'permission-denied') {
        throw error;
      }
      return false;
    },
  );
}

function resolveServerTimestamps(data: object) {
  return mapValues(data, (value: unknown) =>
    value instanceof FieldValue ? new Date() : value,
  );
}

/** Loads firestore.rules into an empty project for the current test file. */
export function setUpRulesEnvironment() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const serverDb = new Firestore({ projectId });
  let environment: RulesTestEnvironment;
  let clients: Record<Actor, ClientFirestore>;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {
        rules: readFileSync(join(__dirname, '../../firestore.rules'), 'utf8'),
      },
    });
    clients = {
      owner: environment.authenticatedContext(USER_ID).firestore(),
      stranger: environment.authenticatedContext('stranger').firestore(),
      signedOut: environment.unauthenticatedContext().firestore(),
    };
  });
  afterAll(() => Promise.all([environment.cleanup(), serverDb.terminate()]));

  return {
    serverDb,
    getClient: (actor: Actor) => clients[actor],
    /** Null deletes the document. */
    writeAsServer: (path: string, data: object | null) =>
      data
        ? serverDb.doc(path).set(resolveServerTimestamps(data))
        : serverDb.doc(path).delete(),
  };
}
