import { screen } from '@testing-library/react-native';
import { fillFields, pressButtons } from '../actions';
import { getGaugeColor, openPumpInThirdGear } from '../pumpActions';
import { renderApp } from '../renderApp';

beforeEach(async () => {
  await renderApp();
  await openPumpInThirdGear();
});

it('check 9: stepping from gear 3 to 4 at 1,800 RPM shows the hard-shift banner', async () => {
  await pressButtons('Increase Gear');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Hard shift: 3 to 4 at 1,800 RPM',
  );
});

it('check 10: raising the pressure above the limit turns the gauge red', () => {
  fillFields({ 'Treating pressure': '8500' });
  expect(getGaugeColor()).toBe('green');
  fillFields({ 'Treating pressure': '12201' });

  expect(getGaugeColor()).toBe('red');
});
