import { expect } from '@playwright/test';

/** Scrolls a virtualised list down until `target`, near its end, is in view. The list grows as its rows mount. */
export async function scrollListTo(page, target) {
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });
}
