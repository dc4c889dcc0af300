import type { ZodType } from 'zod';
import type { KeyValueStorage } from '../device';

export const STORAGE_KEYS = {
  authUser: 'rangebell.authUser',
  account: 'rangebell.account',
  preferences: 'rangebell.preferences',
  queryCache: 'rangebell.queryCache',
} as const;

/** Null when the value is missing or corrupt. A failure of the storage itself rejects. */
export async function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
