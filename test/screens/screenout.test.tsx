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

beforeEach(async () => {
  await renderApp();
  await openCalculator('Screenout');
  await pressButtons('Work it out from the flush');
  fillFields({
    'Casing ID': '4.778',
    'Bottom depth (MD)': '21000',
    Concentration: '3',
  });
});

it('derives the proppant left with no flush', () => {
  expect(getFigure('Wellbore volume: 465.7 bbl')).toBeOnTheScreen();
  expect(getFigure('Proppant left: 51,658 lb')).toBeOnTheScreen();
  expect(getFigure('Fill height: 4,149 ft')).toBeOnTheScreen();
});

it('subtracts the flush', () => {
  fillFields({ 'Flush pumped': '200' });

  expect(getFigure('Proppant left: 29,473 lb')).toBeOnTheScreen();
});

it('gives a range in a horizontal well', async () => {
  await selectRadio('Horizontal');
  fillFields({ 'Heel depth (MD)': '10000' });

  expect(getFigure('Estimated tag range: 5,851 – 16,851 ft')).toBeOnTheScreen();
});

it('rejects a heel at the bottom depth', async () => {
  await selectRadio('Horizontal');
  fillFields({ 'Heel depth (MD)': '21000' });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The heel must be shallower than the bottom depth.',
  );
  expect(getFigure('Estimated tag range: —')).toBeOnTheScreen();
});

it('says when the fill reaches surface', async () => {
  await pressButtons('Type the weight instead');
  fillFields({ 'Proppant left': '400000' });

  expect(screen.getByText('Fill reaches surface')).toBeOnTheScreen();
});

it('fills the ID from the casing picker', async () => {
  await pressButtons('Casing sizes', /^5\.5 in, 23 lb\/ft casing/);

  expect(getField('Casing ID')).toHaveDisplayValue('4.67');
});

it('fills the bulk density and the SG from the proppant picker', async () => {
  await pressButtons('Proppant types', /^Resin-coated sand/);

  expect(getField('Bulk density')).toHaveDisplayValue('93');
  expect(getField('Proppant SG')).toHaveDisplayValue('2.55');
});
