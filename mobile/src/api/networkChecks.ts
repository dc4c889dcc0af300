import { networkCheckSchema, type NetworkCheck } from '@rangebell/core';
import { collection, getDocsFromServer } from 'firebase/firestore';
import type { Session } from './firebase';

export async function fetchNetworkChecks({
  firestore,
}: Session): Promise<NetworkCheck[]> {
  const snapshot = await getDocsFromServer(
    collection(firestore, 'networkChecks'),
  );
  return snapshot.docs.map(document =>
    networkCheckSchema.parse(document.data()),
  );
}
