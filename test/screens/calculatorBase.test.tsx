import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillFields,
  getField,
  getFigure,
  openCalculator,
  openTab,
  pressButtons,
  selectRadio,
} from '../actions';
import { renderApp } from '../renderApp';

const WELL = {
  'Casing ID': '4.778',
  'Bottom depth (MD)': '15000',
  'Proppant left': '10000',
};

async function openFilledScreenout() {
  const app = await renderApp();
  await openCalculator('Screenout');
  fillFields(WELL);
  return app;
}

describe('an untouched calculator', () => {
  beforeEach(async () => {
    await renderApp();
    await openCalculator('Screenout');
  });

  it('shows no error', () => {
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('says what is still needed', () => {
    expect(
      screen.getByText('Enter Casing ID, Bottom depth (MD) and Proppant left'),
    ).toBeOnTheScreen();
  });

  it('shows a result as soon as its own inputs are valid', () => {
    fillFields({ 'Proppant left': '10000' });

    expect(getFigure('Settled: 100.0 ft³')).toBeOnTheScreen();
  });
});

describe('bad input', () => {
  it('replaces the results that depend on it with a dash', async () => {
    await openFilledScreenout();
    fillFields({ 'Bottom depth (MD)': '12abc' });

    expect(getFigure('Estimated tag depth: —')).toBeOnTheScreen();
    expect(getFigure('Fill height: 803 ft')).toBeOnTheScreen();
  });

  it('gets its message when the field loses focus', async () => {
    await openFilledScreenout();
    fireEvent(getField('Bottom depth (MD)'), 'focus');
    fillFields({ 'Bottom depth (MD)': '15,00' });
    expect(screen.queryByRole('alert')).toBeNull();
    fireEvent(getField('Bottom depth (MD)'), 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Check the separators, as in 1,500.5.',
    );
  });

  it('asks which reading is meant on a phone with a decimal comma', async () => {
    await renderApp({ services: { locale: 'es-AR' } });
    await openCalculator('Brine');
    fillFields({ Target: '7', 'Final volume': '2.500' });
    expect(screen.getByRole('radio', { name: '2,5' })).toBeOnTheScreen();
    await selectRadio('2500');

    expect(getFigure('Total salt: 64.025 lb')).toBeOnTheScreen();
  });
});

describe('units', () => {
  it('converts a field when its chip is tapped', async () => {
    await openFilledScreenout();
    await pressButtons('Bottom depth (MD) unit: ft');

    expect(getField('Bottom depth (MD)')).toHaveDisplayValue('4572');
    expect(getFigure('Estimated tag depth: 14,197 ft')).toBeOnTheScreen();
  });

  it('cycles a result when it is tapped', async () => {
    await openFilledScreenout();
    await pressButtons('Estimated tag depth: 14,197 ft');

    expect(getFigure('Estimated tag depth: 4,327.2 m')).toBeOnTheScreen();
  });

  it('converts every field when the default units change', async () => {
    await openFilledScreenout();
    await pressButtons('Back');
    await openTab('Settings');
    await selectRadio('Metric');
    await openTab('Calculators');
    await openCalculator('Screenout');

    expect(getField('Casing ID')).toHaveDisplayValue('121.36');
    expect(getFigure('Estimated tag depth: 4,327.2 m')).toBeOnTheScreen();
  });
});

it('shows the current main result on the hub', async () => {
  await openFilledScreenout();
  await pressButtons('Back');

  expect(
    screen.getByRole('button', {
      name: 'Screenout. Estimated tag depth: 14,197 ft',
    }),
  ).toBeOnTheScreen();
});

it('keeps inputs across a restart', async () => {
  const { restartApp } = await openFilledScreenout();
  await restartApp();
  await openCalculator('Screenout');

  expect(getField('Casing ID')).toHaveDisplayValue('4.778');
});

describe('Reset', () => {
  it('clears the inputs', async () => {
    await openFilledScreenout();
    await pressButtons('Reset');

    expect(getField('Casing ID')).toHaveDisplayValue('');
  });

  it('stays in effect after a restart', async () => {
    const { restartApp } = await openFilledScreenout();
    await restartApp();
    await openCalculator('Screenout');
    await pressButtons('Reset');
    await restartApp();
    await openCalculator('Screenout');

    expect(getField('Casing ID')).toHaveDisplayValue('');
  });

  it('withdraws Undo on the next edit', async () => {
    await openFilledScreenout();
    await pressButtons('Reset');
    fillFields({ 'Casing ID': '4' });

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('withdraws Undo on leaving the screen', async () => {
    await openFilledScreenout();
    await pressButtons('Reset', 'Back');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('can be undone, even after a double tap', async () => {
    await openFilledScreenout();
    await pressButtons('Reset', 'Reset', 'Undo');

    expect(getField('Casing ID')).toHaveDisplayValue('4.778');
  });
});

describe('Share', () => {
  it('sends inputs and results as plain text', async () => {
    const { services } = await openFilledScreenout();
    await pressButtons('Share');

    expect(services.shareText.mock.calls[0]![0].split('\n')).toEqual([
      'FracTally: Screenout',
      '',
      'Inputs',
      'Well: Vertical',
      'Casing ID: 4.778 in',
      'Bottom depth (MD): 15,000 ft',
      'Proppant left: 10,000 lb',
      'Bulk density: 100 lb/ft³',
      '',
      'Results',
      'Estimated tag depth: 14,197 ft',
      'Fill height: 803 ft',
      'Settled: 100.0 ft³',
      'Settled: 17.8 bbl',
    ]);
  });

  it('reports a failure', async () => {
    const { services } = await openFilledScreenout();
    services.shareText.mockRejectedValue(new Error('No activity'));
    await pressButtons('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Could not share. Try again.',
    );
  });
});

it('shows the formula with the numbers in it', async () => {
  await openFilledScreenout();
  await pressButtons('Formula');

  expect(screen.getByText('15,000 − 803.14 = 14,197 ft')).toBeOnTheScreen();
});

describe('the formula card in metric units with a decimal comma', () => {
  beforeEach(async () => {
    await renderApp({ services: { locale: 'es-AR' } });
    await pressButtons('Default units: Imperial', /^Slurry/, 'Formula');
    fillFields({ Concentration: '300', TVD: '3000' });
  });

  it('converts the inputs first', () => {
    expect(screen.getByText(/3\.000 m = 9\.842,5 ft/)).toBeOnTheScreen();
  });

  it('writes its constants with the comma too', () => {
    expect(
      screen.getByText('0,052 × 9,7301 × 9.842,5 = 4.980 psi'),
    ).toBeOnTheScreen();
  });
});
