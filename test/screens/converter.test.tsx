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
  await openCalculator('Unit Converter');
});

it('converts 1 ppa to 119.83 kg/m³', async () => {
  await selectRadio('Concentration');
  fillFields({ Value: '1' });

  expect(getFigure('kg/m³: 119.83')).toBeOnTheScreen();
});

it('keeps liquid concentrations apart from solid ones', async () => {
  await selectRadio('Concentration');
  await selectRadio('Liquid');
  fillFields({ Value: '2' });

  expect(getFigure('ppm: 2,000')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^ppa:/)).toBeNull();
});

it('converts −4 °C, entered with the sign button, to 24.8 °F', async () => {
  await selectRadio('Temperature');
  await selectRadio(/^°C/);
  fillFields({ Value: '4' });
  await pressButtons('Change sign');

  expect(getFigure('°F: 24.8')).toBeOnTheScreen();
});

it('rejects a temperature below absolute zero', async () => {
  await selectRadio('Temperature');
  fillFields({ Value: '-460' });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Below absolute zero, which is -459.67 °F.',
  );
});

it('rejects a negative length', () => {
  fillFields({ Value: '-5' });

  expect(getFigure('m: —')).toBeOnTheScreen();
});

it('accepts a value past the limits of the calculators', () => {
  fillFields({ Value: '5,280,000' });

  expect(getFigure('mi: 1,000')).toBeOnTheScreen();
});

it('makes a tapped row the from-unit', async () => {
  fillFields({ Value: '15000' });
  await selectRadio('m: 4,572');

  expect(getField('Value')).toHaveDisplayValue('4572');
});
