import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Vibration } from 'react-native';
import {
  fillFields,
  getField,
  getFigure,
  openTab,
  pressButtons,
  selectRadio,
} from '../actions';
import { getSliderDragger } from '../dragSlider';
import { getGaugeColor, openPumpInThirdGear } from '../pumpActions';
import { renderApp } from '../renderApp';

let app: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  app = await renderApp();
  await openPumpInThirdGear();
});

describe('at 1,800 RPM', () => {
  it.each([
    [3, '5.50', '12,200'],
    [4, '7.49', '11,300'],
  ])(
    'gear %d gives %s BPM and a limit of %s psi',
    async (gearNumber, rate, limit) => {
      await selectRadio(`Gear ${gearNumber}`);

      expect(getFigure(`Pump rate: ${rate} BPM`)).toBeOnTheScreen();
      expect(screen.getByText(`${limit} psi`)).toBeOnTheScreen();
      expect(screen.getByText(`Set by gear ${gearNumber}`)).toBeOnTheScreen();
    },
  );

  it('names a lower job maximum as the limit', () => {
    fillFields({ 'Job max pressure': '9500' });

    expect(screen.getByText('Set by the job maximum')).toBeOnTheScreen();
  });

  it('shows metric units', async () => {
    await openTab('Settings');
    await selectRadio('Metric');
    await openTab('Pump');

    expect(getFigure('Pump rate: 0.87 m³/min')).toBeOnTheScreen();
    expect(screen.getByText('84.12 MPa')).toBeOnTheScreen();
  });
});

describe('lockup', () => {
  it.each([
    ['1400', 'LOCKED'],
    ['1399', 'CONVERTER'],
  ])('at %s RPM is %s', (engineRpm, expected) => {
    fillFields({ 'Engine speed': engineRpm });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('labels the rate as an upper bound in CONVERTER', () => {
    fillFields({ 'Engine speed': '900' });

    expect(getFigure('Pump rate, at most: 2.75 BPM')).toBeOnTheScreen();
  });
});

describe('the gauge, with a limit of 12,200 psi', () => {
  it.each([
    ['10979', 'green'],
    ['10980', 'amber'],
    ['12200', 'amber'],
    ['12201', 'red'],
  ])('at %s psi is %s', (pressure, expected) => {
    fillFields({ 'Treating pressure': pressure });

    expect(getGaugeColor()).toBe(expected);
  });

  it('pulses over the limit', () => {
    const startLoop = jest.spyOn(Animated, 'loop');
    fillFields({ 'Treating pressure': '12201' });

    expect(startLoop).toHaveBeenCalledTimes(1);
  });

  it('announces a pressure over the limit', () => {
    fillFields({ 'Treating pressure': '12201' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Pressure is over the limit',
    );
  });
});

describe('a hard shift', () => {
  it('is not flagged at exactly the threshold', async () => {
    fillFields({ 'Engine speed': '1500' });
    await pressButtons('Increase Gear');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('uses the threshold in Settings', async () => {
    await openTab('Settings');
    await pressButtons('Decrease Hard shift above');
    await openTab('Pump');
    fillFields({ 'Engine speed': '1500' });
    await pressButtons('Increase Gear');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Hard shift: 3 to 4 at 1,500 RPM',
    );
  });

  it('names a skipped gear', async () => {
    fillFields({ 'Engine speed': '900' });
    await selectRadio('Gear 5');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Hard shift: skipped 3 to 5',
    );
  });

  it('vibrates once', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
    await pressButtons('Increase Gear');
    fillFields({ 'Engine speed': '1900' });

    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it('stays while the speed changes', async () => {
    await pressButtons('Increase Gear');
    fillFields({ 'Engine speed': '900' });

    expect(screen.getByRole('alert')).toHaveTextContent(/^Hard shift/);
  });

  it('clears on the next normal shift', async () => {
    await pressButtons('Increase Gear');
    fillFields({ 'Engine speed': '900' });
    await pressButtons('Increase Gear');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('can be dismissed', async () => {
    await pressButtons('Increase Gear', 'Dismiss hard shift');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('gives no rate for a speed outside the profile', () => {
  fillFields({ 'Engine speed': '2500' });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter 700 to 1,950 RPM.',
  );
  expect(getFigure('Pump rate: —')).toBeOnTheScreen();
});

it('keeps its inputs across a restart', async () => {
  fillFields({ 'Treating pressure': '8500' });
  await app.restartApp();
  await openTab('Pump');

  expect(getFigure('Pump rate: 5.50 BPM')).toBeOnTheScreen();
  expect(getField('Treating pressure')).toHaveDisplayValue('8500');
});

it('writes to storage at most four times in a one-second drag of 60 frames', async () => {
  await act(() => jest.advanceTimersByTimeAsync(3000));
  const setItem = jest.spyOn(app.services.keyValueStorage, 'setItem');
  const dragTo = getSliderDragger('Engine speed');
  for (let frameIndex = 1; frameIndex <= 60; frameIndex += 1) {
    dragTo(frameIndex / 125);
    await act(() => jest.advanceTimersByTimeAsync(16));
  }

  expect(getField('Engine speed')).toHaveDisplayValue('1300');
  expect(setItem.mock.calls.length).toBeLessThanOrEqual(4);
});
