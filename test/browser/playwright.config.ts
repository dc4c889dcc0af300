import { defineConfig } from '@playwright/test';
import {
  CHROMIUM_LAUNCH_OPTIONS,
  PHONE_CONTEXT_OPTIONS,
} from './support/chromium';
import { DEV_API_URL } from '../../dev/stack/settings';

export default defineConfig({
  outputDir: '../../test-results',
  globalSetup: './support/globalSetup.ts',
  reporter: 'list',
  // The tests share the local chains and the scheduled jobs.
  workers: 1,
  timeout: 90_000,
  // The emulator starts a process for the first call of each function.
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev -- --manual --bundle development',
    cwd: '../..',
    url: `${DEV_API_URL}/dev/pushes`,
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
});
