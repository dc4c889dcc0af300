import { getDocsFromServer, type Query } from 'firebase/firestore';
import type { ZodType } from 'zod';

/** Rejects without a connection, where getDocs would return an empty result. */
export async function fetchDocuments<Data>(
  query: Query,
  schema: ZodType<Data>,
): Promise<Data[]> {
  const snapshot = await getDocsFromServer(query);
  return snapshot.docs.map(document => schema.parse(document.data()));
}
