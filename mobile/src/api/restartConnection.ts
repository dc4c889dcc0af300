import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { Session } from './firebase';

/**
 * Resets Firestore's reconnection backoff. enableNetwork on an enabled client registers
 * every listener twice and fails an internal assertion, so both calls are queued together.
 */
export async function restartConnection({ firestore }: Session): Promise<void> {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
