import type { Page } from '@playwright/test';
import { test } from './fixtures';
import { openScene, SCENES, waitForLayout } from './scenes';

const OUTPUT_DIRECTORY = 'build/screenshots';
const MAX_FULL_HEIGHT = 2400;

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  tablet: { width: 820, height: 1180 },
};

/** Scrolls to the top, and returns the height that is then out of view. */
function resetScroll(page: Page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      element => getComputedStyle(element).overflowY === 'auto',
    );
    scrollViews.forEach(element => element.scrollTo(0, 0));
    return Math.max(
      0,
      ...scrollViews.map(
        element => element.scrollHeight - element.clientHeight,
      ),
    );
  });
}

for (const scene of SCENES) {
  test(scene.name, async ({ page }) => {
    const fileStem = scene.name.toLowerCase().replace(/\W+/g, '-');
    await openScene(page, scene);
    const hiddenHeight = await resetScroll(page);
    // "full" shows all of a screen that scrolls, at the narrowest width.
    const full = {
      width: VIEWPORTS.small.width,
      height: Math.min(
        VIEWPORTS.phone.height + hiddenHeight + 40,
        MAX_FULL_HEIGHT,
      ),
    };

    for (const [size, viewport] of Object.entries({ ...VIEWPORTS, full })) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitForLayout(page);
        await resetScroll(page);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${size}-${colorScheme}/${fileStem}.png`,
        });
      }
    }
  });
}
