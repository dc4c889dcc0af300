import apn, {
  type ProviderOptions,
  type ResponseFailure,
} from '@parse/node-apn';
import {
  DAY_MS,
  SECOND_MS,
  type PushOptions,
  type PushResult,
  type PushSender,
} from '@rangebell/core';
import { logger } from 'firebase-functions/logger';

/** The token becomes part of the request path, and a client supplies it. */
const DEVICE_TOKEN_PATTERN = /^[0-9a-f]+$/i;
const HTTP_GONE = 410;

/** How long APNs stores a push for an offline phone. */
const PUSH_TTL_MS = DAY_MS;

function buildNotification(
  bundleId: string,
  alert: { title: string; body: string },
  { link, collapseId }: PushOptions,
) {
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    alert,
    sound: 'default',
    payload: { link },
    collapseId,
    expiry: Math.floor((Date.now() + PUSH_TTL_MS) / SECOND_MS),
  });
}

function toPushResult(failure: ResponseFailure | undefined): PushResult {
  if (!failure) {
    return 'accepted';
  }
  if (failure.status === HTTP_GONE) {
    return 'unregistered';
  }
  logger.warn('APNs did not accept a push', {
    status: failure.status,
    reason: failure.response?.reason ?? failure.error?.message,
  });
  return 'failed';
}

export function createApnsPushSender(
  bundleId: string,
  providerOptions: ProviderOptions,
): PushSender {
  let provider = new apn.Provider(providerOptions);

  /** node-apn keeps using a connection that has stopped answering, as one can on an idle instance. */
  function replaceProvider(unresponsiveProvider: apn.Provider) {
    if (provider === unresponsiveProvider) {
      provider = new apn.Provider(providerOptions);
      // Not awaited: closing a dead connection can take as long as the TCP timeout.
      unresponsiveProvider.shutdown();
    }
  }

  return {
    async send(token, title, body, options = {}) {
      if (!DEVICE_TOKEN_PATTERN.test(token)) {
        return 'failed';
      }
      const notification = buildNotification(
        bundleId,
        { title, body },
        options,
      );
      const firstProvider = provider;
      const [failure] = (await firstProvider.send(notification, token)).failed;
      if (!failure || typeof failure.status === 'number') {
        return toPushResult(failure);
      }
      replaceProvider(firstProvider);
      const [retryFailure] = (await provider.send(notification, token)).failed;
      return toPushResult(retryFailure);
    },
  };
}
