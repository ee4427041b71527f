import { screen } from '@testing-library/react-native';
import {
  fillFields,
  getField,
  getFigure,
  openCalculator,
  pressButtons,
  selectRadio,
} from '../actions';
import { renderApp } from '../renderApp';

async function mixInPpg(salt: string, textByLabel: Record<string, string>) {
  await selectRadio(salt);
  await pressButtons('Target unit: wt%', 'Start from brine');
  fillFields({ 'Final volume': '500', ...textByLabel });
}

describe('in imperial units', () => {
  beforeEach(async () => {
    await renderApp();
    await openCalculator('Brine');
  });

  it('gives the salt, sacks and water for 500 bbl of 7% KCl', () => {
    fillFields({ Target: '7', 'Final volume': '500' });

    expect(getFigure('Total salt: 12,805 lb')).toBeOnTheScreen();
    expect(getFigure('Sacks: 257')).toBeOnTheScreen();
    expect(getFigure('Fresh water: 486.1 bbl')).toBeOnTheScreen();
  });

  it('corrects for 94% CaCl2', async () => {
    await mixInPpg('CaCl2', { Target: '10.5', 'Salt purity': '94' });

    expect(getFigure('94% CaCl₂ per barrel: 130.7 lb/bbl')).toBeOnTheScreen();
    expect(getFigure('Total salt: 65,332 lb')).toBeOnTheScreen();
    expect(getFigure('Fresh water: 443.6 bbl')).toBeOnTheScreen();
  });

  it('weights up an existing brine', async () => {
    await mixInPpg('CaCl2', {
      Target: '10.5',
      'Salt purity': '94',
      'Starting density': '9.5',
    });

    expect(getFigure('Total salt: 33,521 lb')).toBeOnTheScreen();
    expect(getFigure('Starting brine: 468.7 bbl')).toBeOnTheScreen();
  });

  it('says that a weight-up is per barrel of final brine', async () => {
    await mixInPpg('CaCl2', {
      Target: '10.5',
      'Salt purity': '94',
      'Starting density': '9.5',
    });

    expect(
      getFigure('94% CaCl₂ to add per final barrel: 67.0 lb/bbl'),
    ).toBeOnTheScreen();
  });

  it('needs no purity for a cutback', async () => {
    await mixInPpg('CaCl2', {
      Target: '10.0',
      'Starting density': '11.6',
      'Salt purity': '',
    });

    expect(getFigure('Water to add: 265.0 bbl')).toBeOnTheScreen();
  });

  it('cuts back an existing brine', async () => {
    await mixInPpg('CaCl2', { Target: '10.0', 'Starting density': '11.6' });

    expect(getFigure('Starting brine: 240.7 bbl')).toBeOnTheScreen();
    expect(getFigure('Water to add: 265.0 bbl')).toBeOnTheScreen();
  });

  it('gives no recipe from a starting brine outside the table', async () => {
    await mixInPpg('KCl', { Target: '9', 'Starting density': '11' });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'KCl brine goes up to 9.70 ppg.',
    );
    expect(getFigure('Total salt: —')).toBeOnTheScreen();
  });

  it.each([
    ['NaCl', '10.0'],
    ['KCl', '9.7'],
  ])('labels %s at %s ppg as saturated', async (salt, density) => {
    await mixInPpg(salt, { Target: density });

    expect(screen.getByText('Saturated')).toBeOnTheScreen();
  });

  it('rejects a density below fresh water', async () => {
    await mixInPpg('KCl', { Target: '8' });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Lighter than fresh water, which is 8.33 ppg.',
    );
  });

  it('says that CaCl2 gives off heat', async () => {
    await mixInPpg('CaCl2', { Target: '10.5' });

    expect(
      screen.getByText(/Dissolving CaCl₂ gives off heat/),
    ).toBeOnTheScreen();
  });

  it('converts the target through the table', async () => {
    fillFields({ Target: '7' });
    await pressButtons('Target unit: wt%');

    expect(getField('Target')).toHaveDisplayValue('8.7073');
  });

  it('restores the typed target after a full cycle of units', async () => {
    fillFields({ Target: '7.50' });
    await pressButtons(...Array(4).fill(/^Target unit/));

    expect(getField('Target')).toHaveDisplayValue('7.50');
  });

  it('keeps the target as displayed when the salt changes', async () => {
    fillFields({ Target: '7' });
    await pressButtons('Target unit: wt%');
    await selectRadio('NaCl');

    expect(getFigure('Density: 8.71 ppg')).toBeOnTheScreen();
  });

  it('converts between density units outside the table', async () => {
    await mixInPpg('KCl', { Target: '12.495' });
    await pressButtons('Target unit: ppg');

    expect(getField('Target')).toHaveDisplayValue('1.5');
  });

  it('clears a target outside the table on leaving wt%', async () => {
    fillFields({ Target: '30' });
    await pressButtons('Target unit: wt%');

    expect(getField('Target')).toHaveDisplayValue('');
  });

  it('offers the limit for a target over it', async () => {
    fillFields({ Target: '30' });
    await pressButtons('Use 24 wt%');

    expect(getField('Target')).toHaveDisplayValue('24');
  });

  it('fills the target from a table row', async () => {
    await pressButtons('Table', /^Salt 12 wt%/);

    expect(getField('Target')).toHaveDisplayValue('12');
  });

  it('highlights the current table row', async () => {
    fillFields({ Target: '7.2' });
    await pressButtons('Table');

    expect(
      screen.getByRole('button', { name: /current$/ }),
    ).toHaveAccessibleName(/^Salt 7 wt%/);
  });
});

it('uses 25 kg sacks in metric units', async () => {
  await renderApp();
  await pressButtons('Default units: Imperial');
  await openCalculator('Brine');
  fillFields({ Target: '7', 'Final volume': '100' });

  expect(getFigure('Total salt: 7,307 kg')).toBeOnTheScreen();
  expect(getFigure('Sacks: 293')).toBeOnTheScreen();
});
