import { chunk } from 'es-toolkit';
import { writeBatch, type WriteBatch } from 'firebase/firestore';
import type { Session } from './firebase';

const MAX_BATCH_SIZE = 400;

export async function writeInBatches<Item>(
  { firestore }: Session,
  items: readonly Item[],
  addWrite: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  const commits = chunk(items, MAX_BATCH_SIZE).map(batchItems => {
    const batch = writeBatch(firestore);
    batchItems.forEach(item => addWrite(batch, item));
    return batch.commit();
  });
  await Promise.all(commits);
}
