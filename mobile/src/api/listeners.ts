import {
  onSnapshot,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import type { ZodType } from 'zod';
import type { Unsubscribe } from '../device';
import { UNREACHABLE_MESSAGE, UserFacingError } from './errors';

export type Observer<Data> = {
  next: (data: Data) => void;
  error: (error: Error) => void;
};

// Without metadata changes, the server's confirmation of a cached result never arrives.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/**
 * Reports only results that the server has confirmed: without a connection, Firestore
 * delivers an empty snapshot instead of an error. Unchanged documents keep their identity.
 */
export function listenToQuery<Data>(
  query: Query,
  schema: ZodType<Data>,
  observer: Observer<Data[]>,
): Unsubscribe {
  let documents: Data[] = [];

  return onSnapshot(query, LISTEN_OPTIONS, {
    error: observer.error,
    next(snapshot) {
      const changes = snapshot.docChanges();
      if (changes.length > 0) {
        documents = [...documents];
      }
      for (const { type, doc, oldIndex, newIndex } of changes) {
        if (type !== 'added') {
          documents.splice(oldIndex, 1);
        }
        if (type !== 'removed') {
          const result = schema.safeParse(
            doc.data({ serverTimestamps: 'estimate' }),
          );
          if (!result.success) {
            return observer.error(result.error);
          }
          documents.splice(newIndex, 0, result.data);
        }
      }

      if (!snapshot.metadata.fromCache) {
        observer.next(documents);
      } else if (snapshot.empty) {
        observer.error(new UserFacingError(UNREACHABLE_MESSAGE));
      }
    },
  });
}

/** Like listenToQuery, for one document. Reports null when it does not exist. */
export function listenToDocument<Data>(
  reference: DocumentReference,
  schema: ZodType<Data>,
  observer: Observer<Data | null>,
): Unsubscribe {
  const nullableSchema = schema.nullable();

  return onSnapshot(reference, LISTEN_OPTIONS, {
    error: observer.error,
    next(snapshot) {
      const result = nullableSchema.safeParse(snapshot.data() ?? null);
      if (!result.success) {
        observer.error(result.error);
      } else if (!snapshot.metadata.fromCache) {
        observer.next(result.data);
      } else if (result.data === null) {
        observer.error(new UserFacingError(UNREACHABLE_MESSAGE));
      }
    },
  });
}
