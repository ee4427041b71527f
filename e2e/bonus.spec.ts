import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';
import {
  addStages,
  createSchedule,
  downloadFile,
  fillFields,
  getButton,
  getFigure,
  openTab,
  pickDate,
  pickFile,
  pressButtons,
  restoreExport,
} from './actions';
import { openApp, test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Bonus');
  await createSchedule(page);
});

async function logFiveStagesToday(page: Page) {
  await pressButtons(page, 'Log today');
  await addStages(page, 5);
  await pressButtons(page, 'Save day');
  await expect(getFigure(page, 'Bonus: $850')).toBeVisible();
}

test('a logged day survives a reload', async ({ page }) => {
  await logFiveStagesToday(page);
  await page.reload();
  await openTab(page, 'Bonus');

  await expect(
    getFigure(page, 'October · 5 stages: $1,050.00 USD'),
  ).toBeVisible();
});

test('a 14-day hitch with a missed week and a raise totals correctly', async ({
  page,
}) => {
  async function saveDaysFrom(firstDayNumber: number, dayCount: number) {
    for (let index = 0; index < dayCount; index += 1) {
      await getButton(
        page,
        new RegExp(
          `^Date: \\w+, \\w+ ${((firstDayNumber + index - 1) % 30) + 1},`,
        ),
      ).waitFor();
      await pressButtons(
        page,
        index < dayCount - 1 ? 'Save and next day' : 'Save day',
      );
    }
  }

  // The first week, September 30 to October 6, has 3 stages a day: 650 each.
  await pressButtons(page, 'Log today');
  await pickDate(page, /^Date:/, '2026-09-30');
  await addStages(page, 3);
  await saveDaysFrom(30, 7);
  // The second week is caught up from the calendar.
  await pressButtons(page, /^Wednesday, October 7/);
  await saveDaysFrom(7, 7);
  // Stage 1 pays 50 more, backdated to October 10: four days.
  await pressButtons(page, 'Templates', /^Fleet 7 days/);
  await fillFields(page, { 'Stage 1 amount': '150' });
  await pressButtons(page, 'Save template', 'Recalculate');
  await pickDate(page, /^From:/, '2026-10-10');
  await pressButtons(page, 'Recalculate 4 days');
  await page.getByRole('heading', { name: 'Templates' }).waitFor();
  await pressButtons(page, 'Back', 'History', 'Pay period');

  await expect(
    getFigure(
      page,
      'USD total $9,300.00, 42 stages, bonus $6,500, day pay $2,800',
    ),
  ).toBeVisible();
});

test('a shared schedule imports with its stages', async ({ page }) => {
  await pressButtons(page, 'Templates', /^Fleet 7 days/, 'Share');
  const file = await downloadFile(page, /^Stage rates only/);
  await pressButtons(page, 'Back');
  await pickFile(page, 'Import', file);
  await pressButtons(page, 'Add to my templates');

  await expect(
    getButton(
      page,
      'Fleet 7 days (2), USD · 3 stages at $100 to $200 · $0 a day',
    ),
  ).toBeVisible();
});

test('an export moves the log to a new phone', async ({ page, browser }) => {
  await logFiveStagesToday(page);
  await openTab(page, 'Settings');
  await pressButtons(page, /^Export all data/);
  const file = await downloadFile(page, /^Save to files/);

  const newPhone = await browser.newPage();
  await openApp(newPhone);
  await restoreExport(newPhone, file);
  await openTab(newPhone, 'Bonus');
  await pressButtons(newPhone, 'History');

  await expect(
    getButton(newPhone, /^2026\. USD total \$1,050\.00/),
  ).toBeVisible();
  await newPhone.close();
});

test('with the network off, every calculator opens and a day is logged', async ({
  page,
  context,
}) => {
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));
  await context.setOffline(true);

  await logFiveStagesToday(page);
  await openTab(page, 'Calculators');
  for (const title of [
    /^Brine/,
    /^Acid/,
    /^Chemical/,
    /^Screenout/,
    /^Auger/,
    /^Slurry/,
    /^Unit/,
  ]) {
    await pressButtons(page, title, 'Back');
  }

  expect(requestUrls).toEqual([]);
});
