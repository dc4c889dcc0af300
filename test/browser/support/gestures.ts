import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;

/** Lets a press register before the drag, and the velocity decay before the release. */
const HOLD_DURATION_MS = 150;

/** Drags with the mouse from the center of an element. */
export async function dragBy(locator: Locator, { x = 0, y = 0 }) {
  const page = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
    steps: STEP_COUNT,
  });
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.up();
}
