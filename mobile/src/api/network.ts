import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { Session } from './firebase';

export function setNetworkEnabled(
  { firestore }: Session,
  isEnabled: boolean,
): Promise<void> {
  return isEnabled ? enableNetwork(firestore) : disableNetwork(firestore);
}
