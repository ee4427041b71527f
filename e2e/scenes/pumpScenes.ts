import type { Page } from '@playwright/test';
import {
  fillFields,
  openTab,
  pressButtons,
  restoreExport,
  selectRadio,
} from '../actions';
import { HARD_CONTENT_EXPORT, LONG_NAME } from './hardContent';
import type { Scene } from './Scene';

/** A scene that starts in gear 3 at 1,800 RPM and 8,500 psi. */
function defineScene(state: string, arrange?: Scene['arrange']): Scene {
  return {
    name: `Pump ${state}`,
    async arrange(page) {
      await openTab(page, 'Pump');
      await pressButtons(page, 'Increase Gear', 'Increase Gear');
      await fillFields(page, {
        'Engine speed': '1800',
        'Treating pressure': '8500',
      });
      await arrange?.(page);
    },
  };
}

function openProfileCopy(page: Page) {
  return pressButtons(page, /^Pump profile/, /^Duplicate Cat TH55/);
}

export const PUMP_SCENES: Scene[] = [
  { name: 'Pump empty', arrange: page => openTab(page, 'Pump') },
  defineScene('filled'),
  defineScene('hard shift', async page => {
    await fillFields(page, { 'Treating pressure': '10500' });
    await pressButtons(page, 'Increase Gear');
  }),
  defineScene('over limit', page => selectRadio(page, 'Gear 7')),
  defineScene('error', page => fillFields(page, { 'Engine speed': '2500' })),
  defineScene('hard content', async page => {
    await restoreExport(page, HARD_CONTENT_EXPORT);
    await selectRadio(page, 'Metric');
    await openTab(page, 'Pump');
    await pressButtons(page, /^Pump profile/);
    await selectRadio(page, LONG_NAME);
  }),
  defineScene('profiles empty', page => pressButtons(page, /^Pump profile/)),
  defineScene('profiles filled', async page => {
    await openProfileCopy(page);
    await pressButtons(page, 'Save profile');
  }),
  defineScene('profile lowered', async page => {
    await openProfileCopy(page);
    await fillFields(page, { 'Plunger diameter': '5' });
  }),
  defineScene('profile errors', async page => {
    await openProfileCopy(page);
    await fillFields(page, { Name: '', Stroke: '', 'Gear 2 ratio': '9' });
    await pressButtons(page, 'Save profile');
  }),
];
