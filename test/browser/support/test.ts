import { test as base, expect } from '@playwright/test';

export const test = base.extend({
  page: async ({ page }, use) => {
    // Disconnects Vite's hot reloading, so that an edit cannot reload a running test.
    await page.routeWebSocket(/\?token=/, () => {});
    const uncaughtErrors: string[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error.message));

    await use(page);

    expect(uncaughtErrors).toEqual([]);
  },
});
