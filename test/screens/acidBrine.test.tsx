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
  await openCalculator('Acid-Brine');
  await selectRadio('NaCl');
  fillFields({
    'Acid volume': '50',
    'Acid SG': '1.0745',
    'Brine volume': '100',
    'Brine SG': '1.10',
  });
});

it('blends acid and brine', () => {
  expect(getFigure('Blend volume: 150.0 bbl')).toBeOnTheScreen();
  expect(getFigure('Blend SG: 1.0915')).toBeOnTheScreen();
  expect(getFigure('Blend density: 9.09 ppg')).toBeOnTheScreen();
});

it('dissolves extra salt in the brine first', () => {
  fillFields({ 'Extra salt': '2000' });

  expect(getFigure('Blend volume: 152.1 bbl')).toBeOnTheScreen();
  expect(getFigure('Blend SG: 1.1139')).toBeOnTheScreen();
});

it('fills the acid SG from a strength', async () => {
  await selectRadio('28% HCl');

  expect(getField('Acid SG')).toHaveDisplayValue('1.1411');
});

it('warns when salt will drop out', () => {
  fillFields({ 'Acid SG': '1.1411', 'Brine volume': '50', 'Brine SG': '1.19' });

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Salt will likely drop out.*12\.7 wt% NaCl.*7\.0 wt%/,
  );
});

it('says that drop-out was not checked for a brine outside the table', () => {
  fillFields({ 'Brine SG': '1.5' });

  expect(screen.getByText('Salt drop-out was not checked')).toBeOnTheScreen();
});

it('rejects extra salt in a brine outside the table', () => {
  fillFields({ 'Brine SG': '1.5', 'Extra salt': '100' });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Extra salt needs a brine SG within the NaCl table.',
  );
});

it('applies the solubility cap to extra salt', () => {
  fillFields({ 'Extra salt': '20000' });

  expect(screen.getByText('Over the solubility limit')).toBeOnTheScreen();
});

it('shows the blend volume before the SGs are entered', () => {
  fillFields({ 'Acid SG': '', 'Brine SG': '' });

  expect(getFigure('Blend volume: 150.0 bbl')).toBeOnTheScreen();
});

it('repeats a drop-out warning on the hub', async () => {
  fillFields({ 'Acid SG': '1.1411', 'Brine volume': '50', 'Brine SG': '1.19' });
  await pressButtons('Back');

  expect(screen.getByText('Salt drop-out')).toBeOnTheScreen();
});
