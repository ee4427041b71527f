import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';
import { test } from './fixtures';
import { openScene, SCENES, waitForLayout } from './scenes';

const MIN_TARGET_SIZE = 48;
const MIN_FONT_SIZE = 12;
/** Calendar and gear cells share their card's width, so only height applies. */
const SHARED_WIDTH_LABEL = /^(\w+day, |Gear \d+$)/;

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`,
      ),
    );
}

async function listSmallTargets(page: Page) {
  const targets = await page
    .locator(
      'button, input, textarea, [role=button], [role=radio], [role=tab], [role=switch], [role=slider]',
    )
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements
        .filter(element => !element.closest('[aria-hidden=true]'))
        .map(element => ({
          label: element.ariaLabel ?? '',
          ...element.getBoundingClientRect().toJSON(),
        })),
    );
  return targets
    .filter(
      ({ label, width, height }) =>
        Math.round(
          SHARED_WIDTH_LABEL.test(label) ? height : Math.min(width, height),
        ) < MIN_TARGET_SIZE,
    )
    .map(({ label, width, height }) => `${label}: ${width} × ${height}`);
}

function listSmallText(page: Page) {
  return page
    .locator('#root *, [role=dialog] *')
    .evaluateAll(
      (elements, minFontSize) =>
        elements
          .filter(
            element =>
              element.textContent &&
              parseFloat(getComputedStyle(element).fontSize) < minFontSize,
          )
          .map(element => element.textContent),
      MIN_FONT_SIZE,
    );
}

test.use({ viewport: { width: 360, height: 800 } });

for (const scene of SCENES) {
  test(`${scene.name} is accessible`, async ({ page }) => {
    await openScene(page, scene);

    expect.soft(await listSmallTargets(page)).toEqual([]);
    expect.soft(await listSmallText(page)).toEqual([]);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      expect.soft(await listSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
