import type { Page } from '@playwright/test';

/** Blocks or restores the network, and tells the connectivity stand-in. It lasts across reloads. */
export async function setAirplaneMode(page: Page, isEnabled: boolean) {
  await page.context().setOffline(isEnabled);
  await page.evaluate(isOffline => {
    localStorage.setItem('dev.airplaneMode', String(isOffline));
    dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
  }, isEnabled);
}
