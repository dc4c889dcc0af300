import {
  createChainReader,
  createPoolReader,
  createRpcClients,
  parseRpcUrls,
} from '@rangebell/chain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import type { BackendContext } from '../../backend/src/context';
import { createFunctions } from '../../backend/src/createFunctions';
import { createFirestoreChainCache } from '../../backend/src/db/chainCache';
import { createCloudTaskQueue } from '../../backend/src/taskQueue';
import { PROJECT_ID } from '../stack/settings';
import { defineRunJob } from './defineRunJob';
import { devPushSender } from './devPushSender';

// Without serviceAccountId, enqueue() queries the cloud metadata server.
initializeApp({
  projectId: PROJECT_ID,
  serviceAccountId: `dev@${PROJECT_ID}.iam.gserviceaccount.com`,
});

const db = getFirestore();
const rpcClients = createRpcClients(parseRpcUrls(process.env));
const cache = createFirestoreChainCache(db);

const context: BackendContext = {
  db,
  auth: getAuth(),
  chainReader: createChainReader({ rpcClients, cache }),
  poolReader: createPoolReader({ rpcClients }),
  pushSender: devPushSender,
  taskQueue: createCloudTaskQueue(getFunctions()),
  getNow: Date.now,
};

module.exports = {
  ...createFunctions(() => context),
  runJob: defineRunJob(context),
};
