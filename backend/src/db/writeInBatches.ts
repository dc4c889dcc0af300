import { chunk } from 'es-toolkit';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

/** A commit is limited to 10 MiB, index entries included. */
const ITEMS_PER_BATCH = 20;

/** Not atomic: when a batch fails, the others may still be committed. */
export async function writeInBatches<Item>(
  db: Firestore,
  items: Item[],
  addWrite: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  for (const batchItems of chunk(items, ITEMS_PER_BATCH)) {
    const batch = db.batch();
    batchItems.forEach(item => addWrite(batch, item));
    await batch.commit();
  }
}
