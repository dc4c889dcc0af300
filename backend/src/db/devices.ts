import { deviceSchema } from '@rangebell/core';
import { uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { createConverter } from './converter';
import { getUserRef } from './users';

/** Clients create devices freely, so the sends per push need a bound. */
const MAX_DEVICES_PER_USER = 10;

const deviceConverter = createConverter(deviceSchema);

export function getDevicesCollection(db: Firestore, userId: string) {
  return getUserRef(db, userId)
    .collection('devices')
    .withConverter(deviceConverter);
}

export async function listPushTokens(
  db: Firestore,
  userId: string,
): Promise<string[]> {
  const devices = await getDevicesCollection(db, userId)
    .orderBy('lastSeen', 'desc')
    .limit(MAX_DEVICES_PER_USER)
    .get();
  return uniq(devices.docs.flatMap(device => device.data().pushToken ?? []));
}

/** A device whose token was replaced in the meantime is kept. */
export function deleteDevicesWithToken(
  db: Firestore,
  userId: string,
  pushToken: string,
): Promise<void> {
  return db.runTransaction(async transaction => {
    const devices = await transaction.get(
      getDevicesCollection(db, userId).where('pushToken', '==', pushToken),
    );
    devices.forEach(device => transaction.delete(device.ref));
  });
}

export async function hasDeviceSeenSince(
  db: Firestore,
  userId: string,
  time: number,
): Promise<boolean> {
  const devices = await getDevicesCollection(db, userId)
    .where('lastSeen', '>', new Date(time))
    .limit(1)
    .get();
  return !devices.empty;
}
