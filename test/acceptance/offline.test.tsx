import { screen } from '@testing-library/react-native';
import { openCalculator, openTab, pressButtons } from '../actions';
import { buildTemplate } from '../builders';
import { renderApp } from '../renderApp';

const CALCULATOR_TITLES = [
  'Brine',
  'Acid-Brine',
  'Chemical & Clean Rate',
  'Screenout',
  'Auger',
  'Slurry Hydrostatic',
  'Unit Converter',
];

it('check 12: every calculator opens and a day is logged with no request', async () => {
  const attemptRequest = jest.fn(() => {
    throw new Error('The network is off.');
  });
  Object.assign(globalThis, {
    fetch: attemptRequest,
    XMLHttpRequest: attemptRequest,
    WebSocket: attemptRequest,
  });
  const { repository } = await renderApp({ templates: [buildTemplate()] });

  for (const title of CALCULATOR_TITLES) {
    await openCalculator(title);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    await pressButtons('Back');
  }
  await openTab('Bonus');
  await pressButtons('Log today', 'Save day');

  expect(await repository.listDayLogs()).toHaveLength(1);
  expect(attemptRequest).not.toHaveBeenCalled();
});
