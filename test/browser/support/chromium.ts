import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';
import { APP_URL } from '../../../dev/stack/settings';

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    // The Firestore SDK probes a Google host when its connection fails.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};

export const PHONE_CONTEXT_OPTIONS = {
  baseURL: APP_URL,
  viewport: { width: 375, height: 812 },
  locale: 'en-US',
  timezoneId: 'UTC',
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;
