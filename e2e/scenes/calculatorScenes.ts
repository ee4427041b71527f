import type { Page } from '@playwright/test';
import {
  fillFields,
  openCalculator,
  pressButtons,
  selectRadio,
} from '../actions';
import type { Scene } from './Scene';

const INPUTS = {
  Brine: { Target: '7', 'Final volume': '500' },
  'Acid-Brine': {
    'Acid volume': '50',
    'Acid SG': '1.1411',
    'Brine volume': '50',
    'Brine SG': '1.15',
  },
  'Chemical & Clean Rate': {
    'Slurry rate': '100',
    Concentration: '2',
    'Chemical 1 loading': '1',
  },
  Screenout: {
    'Casing ID': '4.778',
    'Bottom depth (MD)': '15000',
    'Proppant left': '10000',
  },
  Auger: {
    'Target concentration': '2',
    'Clean rate': '85',
    'Auger output': '33.4',
    'Actual speed': '200',
  },
  'Slurry Hydrostatic': { Concentration: '2', TVD: '10000' },
  'Unit Converter': { Value: '15000' },
};

type Title = keyof typeof INPUTS;

const TITLES = Object.keys(INPUTS) as Title[];

async function fillCalculator(page: Page, title: Title) {
  await openCalculator(page, title);
  await fillFields(page, INPUTS[title]);
}

/** A scene that starts from the calculator with typical inputs. */
function defineScene(
  title: Title,
  state: string,
  arrange?: Scene['arrange'],
): Scene {
  return {
    name: `${title} ${state}`,
    async arrange(page) {
      await fillCalculator(page, title);
      await arrange?.(page);
    },
  };
}

async function savePreset(page: Page, name: string) {
  await pressButtons(page, 'Save inputs');
  await fillFields(page, { 'Preset name': name });
  await pressButtons(page, 'Save');
}

export const CALCULATOR_SCENES: Scene[] = [
  { name: 'Hub empty', arrange: async () => {} },
  {
    name: 'Hub filled',
    async arrange(page) {
      for (const title of TITLES) {
        await fillCalculator(page, title);
        await pressButtons(page, 'Back');
      }
    },
  },
  ...TITLES.flatMap(title => [
    {
      name: `${title} empty`,
      arrange: (page: Page) => openCalculator(page, title),
    },
    defineScene(title, 'filled'),
  ]),
  defineScene('Brine', 'over limit', async page => {
    await selectRadio(page, 'NaCl');
    await fillFields(page, { Target: '30' });
  }),
  defineScene('Brine', 'weight-up', async page => {
    await selectRadio(page, 'CaCl2');
    await pressButtons(page, 'Target unit: wt%', 'Start from brine');
    await fillFields(page, {
      Target: '10.5',
      'Salt purity': '94',
      'Starting density': '9.5',
    });
    await pressButtons(page, 'Formula');
  }),
  defineScene('Brine', 'table', page => pressButtons(page, 'Table')),
  defineScene('Brine', 'reset', page => pressButtons(page, 'Reset')),
  defineScene('Brine', 'preset name', page =>
    pressButtons(page, 'Save inputs', 'Save'),
  ),
  defineScene('Brine', 'presets empty', page => pressButtons(page, 'Presets')),
  defineScene('Brine', 'presets', async page => {
    await savePreset(page, '7% KCl, 500 bbl tank');
    await savePreset(page, 'Pad 12');
    await pressButtons(page, 'Presets');
  }),
  defineScene('Acid-Brine', 'over limit', page =>
    fillFields(page, { 'Extra salt': '9000' }),
  ),
  defineScene('Chemical & Clean Rate', '20 chemicals', async page => {
    for (let number = 2; number <= 20; number += 1) {
      await pressButtons(page, 'Add chemical');
      await fillFields(page, { [`Chemical ${number} loading`]: '0.25' });
    }
    await pressButtons(page, 'Add volume');
    await fillFields(page, { 'Stage clean volume': '8000' });
  }),
  defineScene('Chemical & Clean Rate', 'rename', page =>
    pressButtons(page, /^Rename or remove/),
  ),
  defineScene('Chemical & Clean Rate', 'named', async page => {
    await pressButtons(
      page,
      'Add chemical',
      'Add chemical',
      'Chemical 3 loading unit: gpt',
    );
    await fillFields(page, {
      'Chemical 2 loading': '0.25',
      'Chemical 3 loading': '0.5',
    });
    for (const [index, name] of [
      'Friction reducer',
      'Biocide',
      'Breaker',
    ].entries()) {
      await pressButtons(page, `Rename or remove Chemical ${index + 1}`);
      await selectRadio(page, name);
      await pressButtons(page, 'Done');
    }
  }),
  defineScene('Chemical & Clean Rate', 'proppant picker', page =>
    pressButtons(page, /^Proppant type/),
  ),
  defineScene('Chemical & Clean Rate', 'metric', page =>
    pressButtons(page, 'Back', /^Default units/, /^Chemical & Clean Rate/),
  ),
  defineScene('Screenout', 'errors', page =>
    fillFields(page, { 'Casing ID': '45', 'Bottom depth (MD)': '15,00' }),
  ),
  defineScene('Screenout', 'to surface', page =>
    fillFields(page, { 'Proppant left': '400000' }),
  ),
  defineScene('Screenout', 'casing picker', page =>
    pressButtons(page, 'Casing sizes'),
  ),
  defineScene('Screenout', 'horizontal', async page => {
    await selectRadio(page, 'Horizontal');
    await pressButtons(page, 'Work it out from the flush');
    await fillFields(page, {
      'Bottom depth (MD)': '21000',
      'Heel depth (MD)': '10000',
      Concentration: '3',
    });
  }),
  defineScene('Auger', 'three augers error', async page => {
    await pressButtons(page, 'Use slurry rate');
    await pressButtons(
      page,
      'Increase Augers running',
      'Increase Augers running',
    );
    await fillFields(page, { 'Slurry rate': '90', 'Actual speed': '999' });
  }),
  defineScene('Slurry Hydrostatic', 'forecast', async page => {
    await pressButtons(page, 'Forecast surface pressure');
    await fillFields(page, { 'Surface pressure on clean fluid': '11500' });
  }),
  defineScene('Unit Converter', 'temperature error', async page => {
    await selectRadio(page, 'Temperature');
    await fillFields(page, { Value: '500' });
    await pressButtons(page, 'Change sign');
  }),
];
