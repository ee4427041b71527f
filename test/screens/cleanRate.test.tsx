import { screen } from '@testing-library/react-native';
import {
  fillFields,
  getField,
  getFigure,
  openCalculator,
  pressButtons,
} from '../actions';
import { renderApp } from '../renderApp';

describe('in imperial units', () => {
  beforeEach(async () => {
    await renderApp();
    await openCalculator('Chemical & Clean Rate');
    fillFields({
      'Slurry rate': '100',
      Concentration: '2',
      'Chemical 1 loading': '0.5',
    });
  });

  it('shows the sand rate', () => {
    expect(getFigure('Sand rate: 7,702 lb/min')).toBeOnTheScreen();
  });

  it('accepts 0 ppa for pad and flush', () => {
    fillFields({ Concentration: '0' });

    expect(getFigure('Clean rate: 100.0 BPM')).toBeOnTheScreen();
  });

  it('shows three significant digits of a small chemical rate', () => {
    fillFields({ 'Chemical 1 loading': '0.01' });

    expect(getFigure('Chemical 1 rate: 0.0385 gpm')).toBeOnTheScreen();
  });

  it('keeps the number when a chemical switches to dry', async () => {
    await pressButtons('Chemical 1 loading unit: gpt');

    expect(getField('Chemical 1 loading')).toHaveDisplayValue('0.5');
    expect(getFigure('Chemical 1 rate: 1.93 lb/min')).toBeOnTheScreen();
  });

  it('totals a chemical over the stage', async () => {
    await pressButtons('Add volume');
    fillFields({ 'Stage clean volume': '8000' });

    expect(getFigure('Chemical 1 total: 168 gal')).toBeOnTheScreen();
  });

  it('fills the SG from the proppant picker', async () => {
    await pressButtons(/^Proppant type/, /^High-strength ceramic/);

    expect(getField('Proppant SG')).toHaveDisplayValue('3.5');
  });

  it('can undo the removal of a chemical', async () => {
    await pressButtons('Rename or remove Chemical 1', 'Remove', 'Undo');

    expect(getField('Chemical 1 loading')).toHaveDisplayValue('0.5');
  });

  it('cycles the unit of a chemical rate', async () => {
    await pressButtons('Change the unit of Chemical 1 rate');

    expect(getFigure('Chemical 1 rate: 7.29 L/min')).toBeOnTheScreen();
  });

  it('renames a chemical', async () => {
    await pressButtons('Rename or remove Chemical 1');
    fillFields({ Name: 'FR-220' });
    await pressButtons('Done');

    expect(getFigure('FR-220 rate: 1.93 gpm')).toBeOnTheScreen();
  });

  it('stops at 20 chemicals', async () => {
    await pressButtons(...Array(19).fill('Add chemical'));

    expect(screen.getByRole('button', { name: 'Add chemical' })).toBeDisabled();
  });
});

it('gives metric rates for 12 m³/min at 300 kg/m³', async () => {
  await renderApp({ services: { locale: 'es-AR' } });
  await pressButtons('Default units: Imperial');
  await openCalculator('Chemical & Clean Rate');
  fillFields({
    'Slurry rate': '12',
    Concentration: '300',
    'Chemical 1 loading': '0,75',
  });

  expect(getFigure('Clean rate: 10,78 m³/min')).toBeOnTheScreen();
  expect(getFigure('Sand rate: 3.233 kg/min')).toBeOnTheScreen();
  expect(getFigure('Chemical 1 rate: 8,08 L/min')).toBeOnTheScreen();
});
