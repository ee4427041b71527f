import { screen } from '@testing-library/react-native';
import {
  fillFields,
  getField,
  openTab,
  pressButtons,
  selectRadio,
} from '../actions';
import { buildPumpProfile } from '../builders';
import { openPumpInThirdGear } from '../pumpActions';
import { renderApp } from '../renderApp';

function listGearLimits() {
  return screen
    .getAllByLabelText(/^Gear \d+ limit$/)
    .map(field => field.props.value);
}

describe('with a two-gear custom profile', () => {
  async function selectCustomProfile() {
    const app = await renderApp({
      pumpProfiles: [buildPumpProfile({ maxEngineRpm: 1600 })],
    });
    await openPumpInThirdGear();
    await pressButtons(/^Pump profile/);
    await selectRadio('Pump 12');
    return app;
  }

  it('clamps the gear and the speed on selecting it', async () => {
    await selectCustomProfile();

    expect(screen.getByRole('radio', { name: 'Gear 2' })).toBeChecked();
    expect(getField('Engine speed')).toHaveDisplayValue('1600');
  });

  it('does not count selecting it as a shift', async () => {
    await selectCustomProfile();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps it selected across a restart', async () => {
    const { restartApp } = await selectCustomProfile();
    await restartApp();
    await openTab('Pump');

    expect(
      screen.getByRole('button', { name: 'Pump profile: Pump 12' }),
    ).toBeOnTheScreen();
  });

  it('clamps the speed after an edit lowers its maximum', async () => {
    await selectCustomProfile();
    await pressButtons(/^Pump profile/, 'Edit Pump 12');
    fillFields({ 'Max speed': '1500' });
    await pressButtons('Save profile', 'Back');

    expect(getField('Engine speed')).toHaveDisplayValue('1500');
  });

  it('returns to the default profile when it is deleted', async () => {
    await selectCustomProfile();
    await pressButtons(
      /^Pump profile/,
      'Edit Pump 12',
      'Delete profile',
      'Delete',
      'Back',
    );

    expect(
      screen.getByRole('button', { name: /^Pump profile: Cat TH55-E70/ }),
    ).toBeOnTheScreen();
  });
});

it('offers no edit for a built-in profile', async () => {
  await renderApp();
  await openTab('Pump');
  await pressButtons(/^Pump profile/);

  expect(screen.getAllByRole('button', { name: /^Duplicate/ })).toHaveLength(4);
  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
});

describe('a copy of the first profile', () => {
  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeEach(async () => {
    app = await renderApp();
    await openTab('Pump');
    await pressButtons(/^Pump profile/, /^Duplicate Cat TH55-E70/);
  });

  it('shows lowered gear limits for 5 in plungers before saving', () => {
    fillFields({ 'Plunger diameter': '5' });

    expect(listGearLimits()).toEqual([
      '9900',
      '9900',
      '9900',
      '9100',
      '6700',
      '5000',
      '3600',
    ]);
  });

  it('keeps the lowered limits while another field is blank', () => {
    fillFields({ 'Plunger diameter': '5', Stroke: '' });

    expect(getField('Gear 1 limit')).toHaveDisplayValue('9900');
  });

  it('saves the lowered limits', async () => {
    fillFields({ 'Plunger diameter': '5' });
    await pressButtons('Save profile');
    const [profile] = await app.repository.listPumpProfiles();

    expect(profile?.gears[4]?.maxPressurePsi).toBe(6700);
  });

  it('changes no limit when its maximum speed is lowered', () => {
    const limits = listGearLimits();
    fillFields({ 'Max speed': '1700' });

    expect(listGearLimits()).toEqual(limits);
  });

  it('changes no limit for the digits on the way to a value', () => {
    const limits = listGearLimits();
    ['2', '25', '250', '2500'].forEach(text =>
      fillFields({ 'Max power': text }),
    );

    expect(listGearLimits()).toEqual(limits);
  });

  it('changes no limit for a typo that is corrected later', () => {
    const limits = listGearLimits();
    fillFields({ 'Max power': '225', Name: 'Pump 3' });
    fillFields({ 'Max power': '2250' });

    expect(listGearLimits()).toEqual(limits);
  });

  it('flags a ratio out of order while another field is blank', () => {
    fillFields({ Stroke: '', 'Gear 2 ratio': '9' });

    expect(
      screen.getByText('Ratio must be lower than in gear 1.'),
    ).toBeOnTheScreen();
  });

  it('keeps a higher limit that the user types', () => {
    fillFields({
      'Plunger diameter': '5',
      'Gear 5 limit': '7500',
      Name: 'Pump 3',
    });

    expect(getField('Gear 5 limit')).toHaveDisplayValue('7500');
  });

  it.each([
    ['Gear 2 ratio', '9', 'Ratio must be lower than in gear 1.'],
    ['Gear 1 lockup', '600', 'Lockup cannot be below idle speed.'],
    ['Max speed', '3001', 'Enter 1 to 3,000 RPM.'],
    ['Iron rating', '30001', 'Enter 1 to 30,000 psi.'],
    ['Stroke', '', 'Enter a value.'],
    ['Name', '', 'Enter a name.'],
    ['Name', 'Allison 9823 · 4.5 in triplex', 'Another profile has this name.'],
  ])('cannot be saved with %s set to %j', async (label, text, message) => {
    fillFields({ [label]: text });
    await pressButtons('Save profile');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await app.repository.listPumpProfiles()).toEqual([]);
  });

  it('can be saved without a rod load', async () => {
    fillFields({ 'Rod load': '' });
    await pressButtons('Save profile');

    expect(await app.repository.listPumpProfiles()).toMatchObject([
      { rodLoadLbf: null },
    ]);
  });

  it('gives an added gear a limit that follows the rule', async () => {
    await pressButtons('Increase Gears');
    fillFields({ 'Gear 8 ratio': '0.8' });

    expect(getField('Gear 8 limit')).toHaveDisplayValue('3600');
  });
});
