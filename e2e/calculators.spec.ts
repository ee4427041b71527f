import { expect } from '@playwright/test';
import {
  fillFields,
  getButton,
  getField,
  getFigure,
  openCalculator,
  pressButtons,
  selectRadio,
} from './actions';
import { openApp, test } from './fixtures';

test.beforeEach(({ page }) => openApp(page));

test('a 90 BPM stage ramps to 3 ppa and screens out in a horizontal well', async ({
  page,
}) => {
  await openCalculator(page, 'Chemical & Clean Rate');
  await fillFields(page, {
    'Slurry rate': '90',
    Concentration: '0.25',
    'Chemical 1 loading': '0.75',
  });
  await expect(getFigure(page, 'Clean rate: 89.0 BPM')).toBeVisible();
  await fillFields(page, { Concentration: '3' });
  await expect(getFigure(page, 'Chemical 1 rate: 2.50 gpm')).toBeVisible();
  await pressButtons(page, 'Back');

  await openCalculator(page, 'Auger');
  await pressButtons(page, 'Use slurry rate');
  await pressButtons(
    page,
    'Increase Augers running',
    'Increase Augers running',
  );
  await fillFields(page, {
    'Slurry rate': '90',
    'Target concentration': '0.25',
  });
  await expect(getFigure(page, 'Each of 3 augers: 10.4 RPM')).toBeVisible();
  await fillFields(page, { 'Target concentration': '3' });
  await expect(getFigure(page, 'Each of 3 augers: 111 RPM')).toBeVisible();
  await pressButtons(page, 'Back');

  await openCalculator(page, 'Screenout');
  await selectRadio(page, 'Horizontal');
  await pressButtons(
    page,
    'Casing sizes',
    /^5\.5 in, 20 lb\/ft casing/,
    'Work it out from the flush',
  );
  await fillFields(page, {
    'Bottom depth (MD)': '21,000',
    'Heel depth (MD)': '10,000',
    Concentration: '3',
  });
  await expect(
    getFigure(page, 'Estimated tag range: 5,851 – 16,851 ft'),
  ).toBeVisible();
});

test.describe('on a phone with a decimal comma', () => {
  test.use({ locale: 'es-AR' });

  test('the same stage works in metric units', async ({ page }) => {
    await pressButtons(page, 'Default units: Imperial');
    await openCalculator(page, 'Chemical & Clean Rate');
    await fillFields(page, {
      'Slurry rate': '14,309',
      Concentration: '359,48',
      'Chemical 1 loading': '0,75',
    });
    await expect(getFigure(page, 'Clean rate: 12,60 m³/min')).toBeVisible();
    await pressButtons(page, 'Back');

    await openCalculator(page, 'Auger');
    await pressButtons(page, 'Use slurry rate');
    await pressButtons(
      page,
      'Increase Augers running',
      'Increase Augers running',
    );
    await fillFields(page, {
      'Slurry rate': '14,309',
      'Target concentration': '359,48',
    });
    await expect(getFigure(page, 'Each of 3 augers: 111 RPM')).toBeVisible();
    await pressButtons(page, 'Back');

    await openCalculator(page, 'Screenout');
    await selectRadio(page, 'Horizontal');
    await pressButtons(
      page,
      'Casing sizes',
      /^139,7 mm, 29,8 kg\/m casing/,
      'Work it out from the flush',
    );
    await fillFields(page, {
      'Bottom depth (MD)': '6.400,8',
      Concentration: '359,48',
      'Heel depth (MD)': '3.048',
    });
    await selectRadio(page, '3048');
    await expect(
      getFigure(page, 'Estimated tag range: 1.783,4 – 5.136,2 m'),
    ).toBeVisible();
  });
});

test('the return key moves to the next field in screen order', async ({
  page,
}) => {
  await openCalculator(page, 'Screenout');
  await selectRadio(page, 'Horizontal');
  await getField(page, 'Bottom depth (MD)').press('Enter');

  await expect(getField(page, 'Heel depth (MD)')).toBeFocused();
});

test('a focused field scrolls clear of the footer when the window shrinks', async ({
  page,
}) => {
  await openCalculator(page, 'Screenout');
  await getField(page, 'Bulk density').focus();
  await page.setViewportSize({ width: 390, height: 400 });

  await expect(getField(page, 'Bulk density')).toBeInViewport({ ratio: 1 });
});

test('the header keeps its height in the empty, valid and alert states', async ({
  page,
}) => {
  await openCalculator(page, 'Brine');
  const fieldTops = [];
  for (const text of ['', '7', '24', '30']) {
    await fillFields(page, { Target: text });
    fieldTops.push((await getField(page, 'Target').boundingBox())?.y);
  }

  expect(new Set(fieldTops).size).toBe(1);
});

test('a slider sets its field', async ({ page }) => {
  await openCalculator(page, 'Auger');
  await page
    .getByRole('slider', { name: 'Target concentration slider' })
    .click();

  await expect(getField(page, 'Target concentration')).toHaveValue('5');
});

test('a held stepper repeats until it reaches its limit', async ({ page }) => {
  await openCalculator(page, 'Auger');
  await getButton(page, 'Decrease Target concentration').hover();
  await page.mouse.down();

  await expect(getField(page, 'Target concentration')).toHaveValue('0');
});
