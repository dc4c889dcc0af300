import type {
  PushChannel,
  PushMessage,
  PushPermission,
} from '../../../mobile/src/device';
import { subscribeToWindowEvent } from './windowEvents';

const PERMISSION_KEY = 'dev.pushPermission';
const TOKEN_KEY = 'dev.pushToken';

let launchLink = new URLSearchParams(window.location.search).get('push');

function getPermission(): PushPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied'
    ? permission
    : 'undetermined';
}

export function setPushPermission(permission: PushPermission): void {
  localStorage.setItem(PERMISSION_KEY, permission);
}

function getToken(): string {
  const token =
    localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID().replaceAll('-', '');
  localStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Grants permission without a prompt and receives what the dev backend sends to its token. */
export const browserPushChannel: PushChannel = {
  async requestPermission() {
    if (getPermission() === 'undetermined') {
      setPushPermission('granted');
    }
    return getPermission();
  },
  getPermission: async () => getPermission(),
  getToken: async () => getToken(),
  onTokenChange: listener =>
    subscribeToWindowEvent('rangebell:push-token', event => {
      localStorage.setItem(TOKEN_KEY, event.detail);
      listener(event.detail);
    }),
  onReceive(listener) {
    const pushStream = new EventSource('/dev/pushes/stream');
    pushStream.onmessage = event => {
      const {
        token,
        title,
        body,
        link = null,
      }: PushMessage & { token: string } = JSON.parse(event.data);
      if (token === getToken()) {
        listener({ title, body, link });
      }
    };
    return () => pushStream.close();
  },
  onTap: listener =>
    subscribeToWindowEvent('rangebell:push-tap', event =>
      listener(event.detail),
    ),
  async takeLaunchMessage() {
    const link = launchLink;
    launchLink = null;
    return link === null ? null : { title: '', body: '', link };
  },
};
