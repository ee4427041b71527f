import type { Page } from '@playwright/test';
import { test as baseTest, expect } from '@playwright/test';

/** Tuesday, October 13, 2026, 5:42 pm in the configured time zone. */
export const NOW = new Date('2026-10-13T17:42:00-05:00');

/** Every test runs on a fixed date and fails on any console error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errors: string[] = [];
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    page.on('pageerror', error => errors.push(String(error)));
    await page.clock.setSystemTime(NOW);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export async function openApp(page: Page, path = '/') {
  await page.goto(path);
  await page
    .getByRole('heading', { name: 'Calculators' })
    .waitFor({ timeout: 90_000 });
}
