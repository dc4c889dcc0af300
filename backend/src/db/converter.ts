import type {
  DocumentData,
  FirestoreDataConverter,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

/** Validates whole-document reads and writes. Firestore's update() bypasses converters. */
export function createConverter<Model, Stored extends DocumentData>(
  schema: z.ZodType<Model, Stored>,
): FirestoreDataConverter<Model> {
  return {
    toFirestore: model => schema.encode(model as Model),
    fromFirestore: snapshot => schema.parse(snapshot.data()),
  };
}
