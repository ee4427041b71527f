import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';
import {
  fillFields,
  getButton,
  getField,
  openTab,
  pressButtons,
} from './actions';
import { openApp, test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Pump');
});

test('the hard-shift banner moves no control', async ({ page }) => {
  await fillFields(page, { 'Engine speed': '1800' });
  const expectedBox = await getButton(page, 'Increase Gear').boundingBox();
  await pressButtons(page, 'Increase Gear');

  await expect(page.getByRole('alert')).toBeVisible();
  expect(await getButton(page, 'Increase Gear').boundingBox()).toEqual(
    expectedBox,
  );
});

test('the slider sets the engine speed', async ({ page }) => {
  await page.getByRole('slider', { name: 'Engine speed slider' }).click();

  await expect(getField(page, 'Engine speed')).toHaveValue(/^13[23]0$/);
});

test.describe('a drag that starts on the slider', () => {
  async function dragFromCenter(page: Page, deltaX: number, deltaY: number) {
    const box = (await page
      .getByRole('slider', { name: 'Engine speed slider' })
      .boundingBox())!;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + deltaX, y + deltaY, { steps: 12 });
    await page.mouse.up();
  }

  test('sets the speed when it goes sideways', async ({ page }) => {
    await dragFromCenter(page, 170, 0);

    await expect(getField(page, 'Engine speed')).toHaveValue('1950');
  });

  test('leaves the speed alone when it goes up', async ({ page }) => {
    await dragFromCenter(page, 0, -120);

    await expect(getField(page, 'Engine speed')).toHaveValue('700');
  });
});
