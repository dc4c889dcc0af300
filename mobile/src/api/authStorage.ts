import type { KeyValueStorage } from '../device';
import { STORAGE_KEYS } from '../store/storage';

function isUserKey(key: string): boolean {
  return key.startsWith('firebase:authUser:');
}

/** Auth's own key contains the API key, so rotating that would lose the user. */
function toStorageKey(key: string): string {
  return isUserKey(key) ? STORAGE_KEYS.authUser : key;
}

/**
 * The storage for Firebase Auth. Auth removes its stored user when its lookup at launch
 * gets any server error, and an anonymous user cannot sign in again. So this storage
 * ignores that removal.
 */
export function createAuthStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: key => storage.getItem(toStorageKey(key)),
    setItem: (key, value) => storage.setItem(toStorageKey(key), value),
    async removeItem(key) {
      if (!isUserKey(key)) {
        await storage.removeItem(key);
      }
    },
  };
}
