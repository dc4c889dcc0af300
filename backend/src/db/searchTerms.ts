import { datetimeSchema, DAY_MS } from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createConverter } from './converter';

const RETENTION_MS = 30 * DAY_MS;

/** `searchTerms/{randomId}`. Server only, and never linked to a user or device. */
const searchTermConverter = createConverter(
  z.object({
    term: z.string(),
    searchedAt: datetimeSchema,
    expiresAt: datetimeSchema,
  }),
);

export async function addSearchTerm(
  db: Firestore,
  term: string,
  searchedAt: number,
): Promise<void> {
  await db
    .collection('searchTerms')
    .withConverter(searchTermConverter)
    .doc()
    .create({ term, searchedAt, expiresAt: searchedAt + RETENTION_MS });
}
