import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { Session } from '../../mobile/src/api/firebase';
import { USER_ID } from '../fixtures';

const app = initializeApp({ projectId: 'demo-component-tests' }, 'testSession');

/** Builds real references and queries. setup.ts mocks every function that would send them. */
export const testSession: Session = {
  userId: USER_ID,
  firestore: getFirestore(app),
  functions: getFunctions(app),
};
