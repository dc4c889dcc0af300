import { chunk } from 'es-toolkit';
import type { CollectionReference } from 'firebase-admin/firestore';

const DOCUMENTS_PER_READ = 1000;

/** Reads documents by id without locking them, and leaves out those that do not exist. */
export async function readDocuments<Model>(
  collection: CollectionReference<Model>,
  ids: string[],
): Promise<Model[]> {
  const models: Model[] = [];
  for (const pageIds of chunk(ids, DOCUMENTS_PER_READ)) {
    const snapshots = await collection.firestore.runTransaction(
      transaction =>
        transaction.getAll(...pageIds.map(id => collection.doc(id))),
      { readOnly: true },
    );
    models.push(...snapshots.flatMap(snapshot => snapshot.data() ?? []));
  }
  return models;
}
