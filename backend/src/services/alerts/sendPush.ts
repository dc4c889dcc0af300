import type { Push, PushResult } from '@rangebell/core';
import { logger } from 'firebase-functions/logger';
import type { BackendContext } from '../../context';
import { deleteDevicesWithToken } from '../../db/devices';
import { describeError } from '../../describeError';

async function sendToToken(
  { db, pushSender }: BackendContext,
  userId: string,
  token: string,
  { title, body, options }: Push,
): Promise<PushResult> {
  try {
    const result = await pushSender.send(token, title, body, options);
    if (result === 'unregistered') {
      await deleteDevicesWithToken(db, userId, token);
    }
    return result;
  } catch (error) {
    logger.error('Push send failed', { error: describeError(error) });
    return 'failed';
  }
}

/** Sends to every token, and removes the devices that the push service reports as gone. */
export async function sendPush(
  context: BackendContext,
  userId: string,
  tokens: string[],
  push: Push,
): Promise<{ acceptedDeviceCount: number }> {
  const results = await Promise.all(
    tokens.map(token => sendToToken(context, userId, token, push)),
  );
  return {
    acceptedDeviceCount: results.filter(result => result === 'accepted').length,
  };
}
