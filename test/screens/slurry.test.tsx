import { screen } from '@testing-library/react-native';
import {
  fillFields,
  getFigure,
  openCalculator,
  pressButtons,
} from '../actions';
import { renderApp } from '../renderApp';

function listRampConcentrations() {
  return screen
    .getAllByLabelText(/^Sand .* Slurry/)
    .map(row => row.props['aria-label'].split(' ')[1]);
}

beforeEach(async () => {
  await renderApp();
  await openCalculator('Slurry Hydrostatic');
  fillFields({ Concentration: '2', TVD: '10000' });
});

it('shows the drop in surface pressure', () => {
  expect(getFigure('Surface pressure drop: 594 psi')).toBeOnTheScreen();
});

it('labels a rise when the proppant is lighter than the fluid', () => {
  fillFields({ 'Base fluid SG': '1.4', 'Proppant SG': '1.05' });

  expect(getFigure('Surface pressure rise: 282 psi')).toBeOnTheScreen();
});

it.each([
  ['9000', '8,406'],
  ['300', '0'],
])(
  'forecasts %s psi on clean fluid as %s psi',
  async (cleanPressure, expected) => {
    await pressButtons('Forecast surface pressure');
    fillFields({ 'Surface pressure on clean fluid': cleanPressure });

    expect(getFigure(`Forecast: ${expected} psi`)).toBeOnTheScreen();
  },
);

it('ends the table on the entered concentration', () => {
  fillFields({ Concentration: '1.2' });

  expect(listRampConcentrations()).toEqual(['0.00', '0.50', '1.00', '1.20']);
});

it('steps the table by 50 kg/m³ in metric units', async () => {
  await pressButtons('Concentration unit: ppa');
  fillFields({ Concentration: '120' });

  expect(listRampConcentrations()).toEqual(['0', '50', '100', '120']);
});

it('lists every step of a long ramp on request', async () => {
  fillFields({ Concentration: '10' });
  await pressButtons('Show all 21 steps');

  expect(listRampConcentrations()).toHaveLength(21);
});

it('shortens a long ramp again on the next edit', async () => {
  fillFields({ Concentration: '10' });
  await pressButtons('Show all 21 steps');
  fillFields({ TVD: '9000' });

  expect(listRampConcentrations()).toHaveLength(13);
});
