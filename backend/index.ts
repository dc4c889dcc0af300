import {
  createChainReader,
  createPoolReader,
  createRpcClients,
  getRpcUrlVariable,
  parseRpcUrls,
} from '@rangebell/chain';
import { NETWORK_IDS } from '@rangebell/core';
import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { setGlobalOptions } from 'firebase-functions/options';
import {
  APNS_SETTING_NAMES,
  createPushSender,
} from './platform/createPushSender';
import type { BackendContext } from './src/context';
import { createFunctions } from './src/createFunctions';
import { createFirestoreChainCache } from './src/db/chainCache';
import { createCloudTaskQueue } from './src/taskQueue';

initializeApp();
setGlobalOptions({
  secrets: [...NETWORK_IDS.map(getRpcUrlVariable), ...APNS_SETTING_NAMES],
});

const getContext = once((): BackendContext => {
  const db = getFirestore();
  const rpcClients = createRpcClients(parseRpcUrls(process.env));
  return {
    db,
    auth: getAuth(),
    chainReader: createChainReader({
      rpcClients,
      cache: createFirestoreChainCache(db),
    }),
    poolReader: createPoolReader({ rpcClients }),
    pushSender: createPushSender(process.env),
    taskQueue: createCloudTaskQueue(getFunctions()),
    getNow: Date.now,
  };
});

module.exports = createFunctions(getContext);
