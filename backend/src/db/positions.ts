import { performanceCheckpointSchema, positionSchema } from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { createConverter } from './converter';
import { getUserRef } from './users';

/** The checkpoint shares the position's document, so it costs no further read or write. */
const storedPositionSchema = positionSchema.extend({
  checkpoint: performanceCheckpointSchema.optional(),
});
export type StoredPosition = z.output<typeof storedPositionSchema>;

const positionConverter = createConverter(storedPositionSchema);

export function getPositionsCollection(db: Firestore, userId: string) {
  return getUserRef(db, userId)
    .collection('positions')
    .withConverter(positionConverter);
}
