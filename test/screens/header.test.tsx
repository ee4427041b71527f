import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { fillFields, getFigure, openCalculator } from '../actions';
import { flushEffects, renderApp } from '../renderApp';

async function openBrine(window: { height: number; fontScale: number }) {
  const dimensions = { width: 390, scale: 3, ...window };
  Dimensions.set({ window: dimensions, screen: dimensions });
  await renderApp();
  await openCalculator('Brine');
  fillFields({ Target: '7' });
}

async function showKeyboard() {
  act(() =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 400, height: 300 },
    }),
  );
  await flushEffects();
}

it('collapses to the main result while the keyboard is open', async () => {
  await openBrine({ height: 844, fontScale: 1 });
  await showKeyboard();

  expect(getFigure('KCl per barrel: 25.6 lb/bbl')).toBeOnTheScreen();
  expect(screen.queryByLabelText('SG: 1.045')).toBeNull();
});

it.each([
  { height: 640, fontScale: 1 },
  { height: 844, fontScale: 2 },
])('still shows the supporting results in a window of %j', async window => {
  await openBrine(window);

  expect(getFigure('SG: 1.045')).toBeOnTheScreen();
});

it('hides the footer for the keyboard on a short screen', async () => {
  await openBrine({ height: 640, fontScale: 1 });
  await showKeyboard();

  expect(screen.queryByRole('button', { name: 'Reset' })).toBeNull();
});
