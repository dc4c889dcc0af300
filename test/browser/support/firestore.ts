import { Firestore } from 'firebase-admin/firestore';
import { HOST, PORTS, PROJECT_ID } from '../../../dev/stack/settings';

process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${PORTS.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

/** Admin access to the dev stack's database. */
export const db = new Firestore({ projectId: PROJECT_ID });
