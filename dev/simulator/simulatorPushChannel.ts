import { pushChannel } from '../../mobile/platform/pushChannel';
import type { PushChannel } from '../../mobile/src/device';
import type { RecordedPush } from '../stack/devApiTypes';
import { DEV_API_URL } from '../stack/settings';

const TOKEN = '51a0'.repeat(16);
const POLL_INTERVAL_MS = 2000;

/** The dev backend records pushes and never calls APNs, so this polls its record. */
export const simulatorPushChannel: PushChannel = {
  ...pushChannel,
  getToken: async () => TOKEN,
  onTokenChange: () => () => {},
  onReceive(listener) {
    let lastSentAt = Date.now();
    const timer = setInterval(async () => {
      const response = await fetch(`${DEV_API_URL}/dev/pushes`);
      const pushes: RecordedPush[] = await response.json();
      const newPushes = pushes.filter(
        push => push.token === TOKEN && push.sentAt > lastSentAt,
      );
      for (const { title, body, link = null, sentAt } of newPushes) {
        listener({ title, body, link });
        lastSentAt = sentAt;
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
