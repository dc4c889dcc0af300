import { z } from 'zod';
import type { KeyValueStorage } from '../device';
import { readStoredJson, STORAGE_KEYS } from './storage';

const savedAccountSchema = z.object({
  userId: z.string(),
  deviceId: z.string(),
});
export type SavedAccount = z.output<typeof savedAccountSchema>;

/** Null until onboarding completes, and after a reset, even an interrupted one. */
export async function loadAccount(
  storage: KeyValueStorage,
): Promise<SavedAccount | null> {
  const [account, authUser] = await Promise.all([
    readStoredJson(storage, STORAGE_KEYS.account, savedAccountSchema),
    storage.getItem(STORAGE_KEYS.authUser),
  ]);
  return authUser === null ? null : account;
}

export function saveAccount(
  storage: KeyValueStorage,
  account: SavedAccount,
): Promise<void> {
  return storage.setItem(STORAGE_KEYS.account, JSON.stringify(account));
}

/** Removes everything but the Auth user, which only AuthClient.signOut removes. */
export async function removeAccountData(
  storage: KeyValueStorage,
): Promise<void> {
  await Promise.all([
    storage.removeItem(STORAGE_KEYS.account),
    storage.removeItem(STORAGE_KEYS.preferences),
    storage.removeItem(STORAGE_KEYS.queryCache),
  ]);
}
