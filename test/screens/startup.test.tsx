import { act, screen } from '@testing-library/react-native';
import { DatabaseOpenError } from '../../src/storage/storageErrors';
import {
  changeAppState,
  fillFields,
  getField,
  getFigure,
  openCalculator,
  openTab,
  pressButtons,
} from '../actions';
import { buildDayLog, buildTemplate } from '../builders';
import { createMemoryStorage } from '../fakeServices';
import { createInMemoryRepository } from '../InMemoryRepository';
import { renderApp } from '../renderApp';

describe('a database that does not open', () => {
  function renderWithOpenFailure(reason: DatabaseOpenError['reason']) {
    const openRepository = jest
      .fn(async () => createInMemoryRepository())
      .mockRejectedValueOnce(new DatabaseOpenError(reason, 'open failed'));
    return renderApp({ services: { openRepository } });
  }

  it.each([
    ['newerVersion', /newer version/],
    ['storageFull', /out of storage/],
    ['unreadable', /could not be read/],
  ] as const)('explains the cause %s', async (reason, message) => {
    await renderWithOpenFailure(reason);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('opens on Retry', async () => {
    await renderWithOpenFailure('unreadable');
    await pressButtons('Retry');

    expect(
      screen.getByRole('heading', { name: 'Calculators' }),
    ).toBeOnTheScreen();
  });

  it('leaves the calculators usable', async () => {
    const openRepository = jest
      .fn()
      .mockRejectedValue(new Error('file is not a database'));
    await renderApp({ services: { openRepository } });
    await pressButtons('Use the calculators');
    await openCalculator('Auger');

    expect(getFigure('Required auger speed: 112 RPM')).toBeOnTheScreen();
  });
});

it('recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderApp();
  services.getNow.mockReturnValue(new Date(NaN));
  await openTab('Bonus');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressButtons('Restart');

  expect(
    screen.getByRole('heading', { name: 'Calculators' }),
  ).toBeOnTheScreen();
});

describe.each([
  ['is not JSON', '{"theme":'],
  [
    'has the wrong shape',
    JSON.stringify({
      theme: '"neon"',
      brine: '{"salt":4}',
      gearNumber: '-3',
      entries: 'null',
    }),
  ],
])('persisted state that %s', (_name, storedText) => {
  function renderWithCorruptState() {
    jest.spyOn(console, 'log').mockImplementation(() => {});
    const keys = ['settings', 'calculators', 'pump', 'resultUnits'];
    const keyValueStorage = createMemoryStorage(
      Object.fromEntries(keys.map(key => [`persist:${key}`, storedText])),
    );
    return renderApp({
      templates: [buildTemplate()],
      dayLogs: [buildDayLog()],
      services: { keyValueStorage },
    });
  }

  it('gives way to the default settings', async () => {
    await renderWithCorruptState();
    await openTab('Settings');

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it('gives way to the default inputs', async () => {
    await renderWithCorruptState();
    await openCalculator('Brine');

    expect(getField('Salt purity')).toHaveDisplayValue('100');
  });

  it('leaves the logs alone', async () => {
    await renderWithCorruptState();
    await openTab('Bonus');

    expect(getFigure('Bonus: $850')).toBeOnTheScreen();
  });
});

it('writes pending inputs when the app goes to the background', async () => {
  const { services } = await renderApp();
  await openCalculator('Brine');
  fillFields({ Target: '7.25' });
  await changeAppState('background');

  expect(
    await services.keyValueStorage.getItem('persist:calculators'),
  ).toContain('7.25');
});

it('says so when inputs and settings cannot be written', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const keyValueStorage = {
    ...createMemoryStorage(),
    setItem: jest.fn().mockRejectedValue(new Error('database or disk is full')),
  };
  await renderApp({ services: { keyValueStorage } });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Could not save your inputs and settings/,
  );
});
