import { screen } from '@testing-library/react-native';
import {
  getField,
  getFigure,
  openCalculator,
  openTab,
  pressButtons,
} from '../actions';
import { createMemoryStorage } from '../fakeServices';
import storedItems from '../fixtures/persisted-state-v1.json';
import { renderApp } from '../renderApp';

describe('version 1 of the persisted state', () => {
  beforeEach(() =>
    renderApp({
      services: { keyValueStorage: createMemoryStorage(storedItems) },
    }),
  );

  it.each([
    ['Brine', 'Total salt: 33,521 lb'],
    ['Acid-Brine', 'Blend SG: 1.1139'],
    ['Chemical & Clean Rate', 'Biocide total: 336 gal'],
    ['Screenout', 'Estimated tag range: 5,851 – 16,851 ft'],
    ['Auger', 'Each of 3 augers: 111 RPM'],
    ['Slurry Hydrostatic', 'Forecast: 57.96 MPa'],
    ['Unit Converter', '°C: -20'],
  ])('restores %s', async (title, expectedFigure) => {
    await openCalculator(title);

    expect(getFigure(expectedFigure)).toBeOnTheScreen();
  });

  it('restores the pump', async () => {
    await openTab('Pump');

    expect(getFigure('Pump rate: 6.91 BPM')).toBeOnTheScreen();
    expect(getField('Treating pressure')).toHaveDisplayValue('8,500');
  });

  it('restores the settings', async () => {
    await openTab('Settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(screen.getByText('1,550 RPM')).toBeOnTheScreen();
    expect(screen.getByText('Last exported Oct 13, 2026')).toBeOnTheScreen();
  });

  it('restores the pay period', async () => {
    await openTab('Bonus');
    await pressButtons('History', 'Pay period');

    expect(
      screen.getByRole('heading', { name: 'Sep 16 – Sep 29, 2026' }),
    ).toBeOnTheScreen();
  });
});
