import type { Page } from '@playwright/test';
import { openApp } from '../fixtures';
import { BONUS_SCENES } from './bonusScenes';
import { CALCULATOR_SCENES } from './calculatorScenes';
import { PUMP_SCENES } from './pumpScenes';
import type { Scene } from './Scene';
import { SETTINGS_SCENES } from './settingsScenes';

/** The screenshots and the accessibility checks both cover this list. */
export const SCENES = [
  ...CALCULATOR_SCENES,
  ...BONUS_SCENES,
  ...PUMP_SCENES,
  ...SETTINGS_SCENES,
];

/** Waits for the frames in which layout callbacks and their renders settle. */
export async function waitForLayout(page: Page) {
  await page.evaluate(async () => {
    for (let frameCount = 0; frameCount < 4; frameCount += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

export async function openScene(page: Page, scene: Scene) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, scene.hasDemoData ? '/?demo' : '/');
  await scene.arrange(page);
  await page
    .getByLabel('Loading', { exact: true })
    .filter({ visible: true })
    .waitFor({ state: 'detached' });
  await page.evaluate(() => document.fonts.ready);
  await waitForLayout(page);
}
