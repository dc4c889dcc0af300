import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@rangebell/core';
import type { BackendContext } from '../../context';
import { isAccountDeleted } from '../../db/deletedAccounts';
import { getDevicesCollection } from '../../db/devices';
import {
  findWidgetToken,
  getWidgetTokenRef,
  type WidgetTokenRecord,
} from '../../db/widgetTokens';

const TOKEN_BYTES = 32;
const TOKEN_LIFETIME_MS = 90 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function getValidityPeriod(now: number) {
  return { renewedAt: now, expiresAt: now + TOKEN_LIFETIME_MS };
}

/** Replaces the device's previous token. Only the hash is stored. */
export async function createWidgetToken(
  { db, getNow }: BackendContext,
  userId: string,
  { deviceId }: { deviceId: string },
): Promise<{ token: string }> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await getWidgetTokenRef(db, userId, deviceId).set({
    userId,
    deviceId,
    tokenHash: hashToken(token),
    ...getValidityPeriod(getNow()),
  });
  return { token };
}

/** Returns null for a token that is unknown, expired or revoked. */
export async function verifyWidgetToken(
  { db, getNow }: BackendContext,
  token: string,
): Promise<WidgetTokenRecord | null> {
  const record = await findWidgetToken(db, hashToken(token));
  if (!record || record.expiresAt <= getNow()) {
    return null;
  }
  return (await isAccountDeleted(db, record.userId)) ? null : record;
}

/** Extends the token and updates the device's lastSeen, which keeps the account from being paused. */
export async function recordWidgetContact(
  { db, getNow }: BackendContext,
  { userId, deviceId, renewedAt }: WidgetTokenRecord,
): Promise<void> {
  const now = getNow();
  if (now - renewedAt < RENEWAL_INTERVAL_MS) {
    return;
  }
  const tokenRef = getWidgetTokenRef(db, userId, deviceId);
  const deviceRef = getDevicesCollection(db, userId).doc(deviceId);
  await db.runTransaction(async transaction => {
    const record = (await transaction.get(tokenRef)).data();
    const device = (await transaction.get(deviceRef)).data();
    if (!record) {
      return;
    }
    transaction.set(tokenRef, { ...record, ...getValidityPeriod(now) });
    // The device document is missing if APNs reported its push token as invalid.
    transaction.set(deviceRef, {
      id: deviceId,
      userId,
      platform: 'ios',
      pushToken: device?.pushToken ?? null,
      lastSeen: now,
    });
  });
}
