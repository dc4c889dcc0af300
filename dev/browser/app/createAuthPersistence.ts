import type { Persistence } from 'firebase/auth';
import type { KeyValueStorage } from '../../../mobile/src/device';

/**
 * Stands in for getReactNativePersistence, which the web build of firebase/auth lacks,
 * so that the preview stores its user through the same storage as the phone.
 */
export function createAuthPersistence(storage: KeyValueStorage): Persistence {
  return class {
    static readonly type = 'LOCAL';
    readonly type = 'LOCAL';

    async _isAvailable() {
      return true;
    }
    async _get(key: string) {
      return JSON.parse((await storage.getItem(key)) ?? 'null');
    }
    _set(key: string, value: unknown) {
      return storage.setItem(key, JSON.stringify(value));
    }
    _remove(key: string) {
      return storage.removeItem(key);
    }
    _addListener() {}
    _removeListener() {}
  };
}
