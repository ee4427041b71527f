import { act, cleanup, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../src/app/App';
import type { Records } from '../src/domain/files/records';
import { createFakeServices } from './fakeServices';
import { createInMemoryRepository } from './InMemoryRepository';

type FakeServices = ReturnType<typeof createFakeServices>;

type Options = Partial<Records> & { services?: Partial<FakeServices> };

const EFFECT_FLUSH_COUNT = 3;
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });

// Timers run only when a test advances them, so toasts and animations are inert.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['hrtime', 'performance'] }));

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  jest.clearAllMocks();
});

/** Lets pending promises, and the renders and effects that they cause, finish. */
export async function flushEffects() {
  for (let count = 0; count < EFFECT_FLUSH_COUNT; count += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Starts the real app, navigator included, on fakes that hold `records`. */
export async function renderApp({
  services: overrides,
  ...records
}: Options = {}) {
  const repository = createInMemoryRepository(records);
  const services = { ...createFakeServices(repository), ...overrides };

  async function launchApp() {
    render(<App services={services} />);
    await flushEffects();
  }

  await launchApp();
  return {
    repository,
    services,
    /** Starts the app again on the same database and key-value storage. */
    async restartApp() {
      screen.unmount();
      await flushEffects();
      await launchApp();
    },
  };
}
