import {
  networkCheckSchema,
  type NetworkCheck,
  type NetworkId,
} from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import { createConverter } from './converter';

const networkCheckConverter = createConverter(networkCheckSchema);

function getNetworkChecksCollection(db: Firestore) {
  return db.collection('networkChecks').withConverter(networkCheckConverter);
}

export function getNetworkCheckRef(db: Firestore, network: NetworkId) {
  return getNetworkChecksCollection(db).doc(network);
}

export async function listNetworkChecks(
  db: Firestore,
): Promise<NetworkCheck[]> {
  const snapshot = await getNetworkChecksCollection(db).get();
  return snapshot.docs.map(document => document.data());
}
