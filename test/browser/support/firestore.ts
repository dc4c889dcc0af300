import { Firestore } from 'firebase-admin/firestore';
import { ADMIN_SDK_ENVIRONMENT, PROJECT_ID } from '../../../dev/stack/settings';

Object.assign(process.env, ADMIN_SDK_ENVIRONMENT);

/** Admin access to the dev stack's database. */
export const db = new Firestore({ projectId: PROJECT_ID });
