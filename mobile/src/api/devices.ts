import { deviceSchema } from '@rangebell/core';
import { doc, setDoc } from 'firebase/firestore';
import type { Session } from './firebase';
import { getUserCollection } from './paths';

export function createDeviceId(session: Session): string {
  return doc(getUserCollection(session, 'devices')).id;
}

/** One document per installation, so a new pushToken replaces the previous one. */
export function saveDevice(
  session: Session,
  deviceId: string,
  pushToken: string | null,
): Promise<void> {
  const device = deviceSchema.encode({
    id: deviceId,
    userId: session.userId,
    pushToken,
    platform: 'ios',
    lastSeen: Date.now(),
  });
  return setDoc(doc(getUserCollection(session, 'devices'), deviceId), device);
}
