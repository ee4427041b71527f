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
