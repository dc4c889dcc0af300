import { datetimeSchema, DAY_MS, type ChainCache } from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createConverter } from './converter';

const RETENTION_MS = 30 * DAY_MS;

const entryConverter = createConverter(
  z.object({ value: z.string(), expiresAt: datetimeSchema }),
);

/** `chainCache/{key}`. Server only. */
export function createFirestoreChainCache(db: Firestore): ChainCache {
  const collection = db.collection('chainCache').withConverter(entryConverter);
  return {
    async get(key) {
      const snapshot = await collection.doc(key).get();
      return snapshot.data()?.value ?? null;
    },
    async set(key, value) {
      const expiresAt = Date.now() + RETENTION_MS;
      await collection.doc(key).set({ value, expiresAt });
    },
  };
}
