import { screen } from '@testing-library/react-native';
import { fillFields, getFigure, openCalculator, selectRadio } from '../actions';
import { renderApp } from '../renderApp';

beforeEach(() => renderApp());

it('check 4: KCl at 7 wt% has SG 1.045 and 25.6 lb/bbl', async () => {
  await openCalculator('Brine');
  await selectRadio('KCl');
  fillFields({ Target: '7' });

  expect(getFigure('SG: 1.045')).toBeOnTheScreen();
  expect(getFigure('KCl per barrel: 25.6 lb/bbl')).toBeOnTheScreen();
});

it('check 5: NaCl at 30 wt% shows a red warning and no results', async () => {
  await openCalculator('Brine');
  await selectRadio('NaCl');
  fillFields({ Target: '30', 'Final volume': '500' });

  expect(
    screen.getByRole('alert', { name: /Over the solubility limit/ }),
  ).toHaveStyle({ backgroundColor: '#b91c1c' });
  expect(
    screen.queryByLabelText(
      /^(NaCl per barrel|SG|Density|Total salt|Fresh water): \d/,
    ),
  ).toBeNull();
});

it('check 6: 100 BPM at 2 ppa is 91.7 BPM clean, and 1 gpt is 3.85 gpm', async () => {
  await openCalculator('Chemical & Clean Rate');
  fillFields({
    'Slurry rate': '100',
    Concentration: '2',
    'Proppant SG': '2.65',
    'Chemical 1 loading': '1',
  });

  expect(getFigure('Clean rate: 91.7 BPM')).toBeOnTheScreen();
  expect(getFigure('Chemical 1 rate: 3.85 gpm')).toBeOnTheScreen();
});

it('check 7: 10,000 lb in 4.778 in casing fills 803 ft and tags at 14,197 ft', async () => {
  await openCalculator('Screenout');
  fillFields({
    'Casing ID': '4.778',
    'Proppant left': '10,000',
    'Bulk density': '100',
    'Bottom depth (MD)': '15,000',
  });

  expect(getFigure('Fill height: 803 ft')).toBeOnTheScreen();
  expect(getFigure('Estimated tag depth: 14,197 ft')).toBeOnTheScreen();
});

it('check 8: 2 ppa at 10,000 ft is 9.47 ppg and 4,925 psi', async () => {
  await openCalculator('Slurry Hydrostatic');
  fillFields({
    'Base fluid SG': '1.0',
    'Proppant SG': '2.65',
    Concentration: '2',
    TVD: '10,000',
  });

  expect(getFigure('Slurry: 9.47 ppg')).toBeOnTheScreen();
  expect(getFigure('Hydrostatic: 4,925 psi')).toBeOnTheScreen();
});
