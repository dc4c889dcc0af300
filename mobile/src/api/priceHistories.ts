import { priceHistorySchema, type PriceHistory } from '@rangebell/core';
import { doc, getDocFromServer } from 'firebase/firestore';
import type { Session } from './firebase';

export async function fetchPriceHistory(
  { firestore }: Session,
  poolId: string,
): Promise<PriceHistory['points']> {
  const snapshot = await getDocFromServer(
    doc(firestore, 'priceHistories', poolId),
  );
  return snapshot.exists()
    ? priceHistorySchema.parse(snapshot.data()).points
    : [];
}
