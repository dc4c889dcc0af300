import { test as base, expect, type ConsoleMessage } from '@playwright/test';

const THIRD_PARTY_MESSAGE_PATTERNS = [
  // Chromium and Firestore, when a test cuts the network or a request is refused.
  /^Failed to load resource/,
  /WebChannelConnection RPC .* transport errored/,
  /Could not reach Cloud Firestore backend/,
  // bottom-sheet and draggable-flatlist, about their own code.
  /^could not find scrollable ref/,
  /^\[Reanimated] Reading from `value` during component render/,
];

function isUnexpected(message: ConsoleMessage): boolean {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !THIRD_PARTY_MESSAGE_PATTERNS.some(pattern => pattern.test(message.text()))
  );
}

/** Fails a test whose page throws, or logs an error or a warning. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    // Disconnects Vite's hot reloading, so that an edit cannot reload a running test.
    await page.routeWebSocket(/\?token=/, () => {});
    const unexpectedMessages: string[] = [];
    page.on('pageerror', error => unexpectedMessages.push(error.message));
    page.on('console', message => {
      if (isUnexpected(message)) {
        unexpectedMessages.push(message.text());
      }
    });

    await runTest(page);

    expect(unexpectedMessages).toEqual([]);
  },
});
