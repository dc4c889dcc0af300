import type { PushSender } from '@rangebell/core';
import type { RecordedPush } from '../stack/devApiTypes';
import { DEV_API_URL } from '../stack/settings';

/** Records pushes in the dev API, which streams them to the preview. */
export const devPushSender: PushSender = {
  async send(token, title, body, options) {
    const push: RecordedPush = {
      token,
      title,
      body,
      ...options,
      sentAt: Date.now(),
    };
    const response = await fetch(`${DEV_API_URL}/dev/pushes`, {
      method: 'POST',
      body: JSON.stringify(push),
    });
    return response.ok ? 'accepted' : 'failed';
  },
};
