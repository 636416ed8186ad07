import { openScene, SCENES } from '../scenes';
import { test } from '../support/fixtures';
import { switchToLargeText } from '../support/large-text';
import { DESK_VIEWPORT, PHONE_VIEWPORT } from '../support/viewports';

// Lets map tiles, pictures and a theme change finish painting.
const PAINT_DELAY_MS = 600;

for (const viewport of [PHONE_VIEWPORT, DESK_VIEWPORT]) {
  for (const scene of SCENES) {
    test(`${scene.name} at ${viewport.width}`, async ({ page, server }) => {
      await page.setViewportSize({
        ...viewport,
        height: Number(process.env.SCREENSHOT_HEIGHT ?? viewport.height),
      });
      await openScene(page, server, scene);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(PAINT_DELAY_MS);
        await page.screenshot({ path: `screenshots/${scene.name}-${viewport.width}-${colorScheme}.png` });
      }
      if (viewport !== PHONE_VIEWPORT) return;
      await page.emulateMedia({ colorScheme: 'light' });
      await switchToLargeText(page, page.viewportSize().height);
      await page.waitForTimeout(PAINT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${scene.name}-320-large-text.png` });
    });
  }
}
