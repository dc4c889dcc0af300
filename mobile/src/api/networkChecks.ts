import { networkCheckSchema, type NetworkCheck } from '@rangebell/core';
import { collection } from 'firebase/firestore';
import { fetchDocuments } from './fetchDocuments';
import type { Session } from './firebase';

export function fetchNetworkChecks({
  firestore,
}: Session): Promise<NetworkCheck[]> {
  return fetchDocuments(
    collection(firestore, 'networkChecks'),
    networkCheckSchema,
  );
}
