import { act, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  changeAppState,
  getFigure,
  openTab,
  pressButtons,
  selectRadio,
} from '../actions';
import { buildDayLog, buildTemplate } from '../builders';
import { flushEffects, renderApp } from '../renderApp';

const FLAT_100 = buildTemplate({
  baseSalaryMinor: 0,
  stageAmountsMinor: [10_000],
});
const FLAT_100_EUR = { ...FLAT_100, id: 'eur', name: 'Euro', currency: 'EUR' };

function buildFlatLog(date: string, stageCount = 1, template = FLAT_100) {
  return buildDayLog({ date, stageCount }, template);
}

async function openBonus(
  dayLogs = [buildFlatLog('2026-10-12')],
  now = new Date(2026, 9, 13, 12),
) {
  const app = await renderApp({
    templates: [FLAT_100, FLAT_100_EUR],
    dayLogs,
    services: { getNow: jest.fn(() => now) },
  });
  await openTab('Bonus');
  return app;
}

it('invites the user to create a first schedule', async () => {
  await renderApp();
  await openTab('Bonus');

  expect(
    screen.getByRole('heading', { name: 'Create your first schedule' }),
  ).toBeOnTheScreen();
});

it('totals February and the year across a leap day', async () => {
  await openBonus(
    ['2028-02-01', '2028-02-29', '2028-12-31'].map(date => buildFlatLog(date)),
    new Date(2028, 11, 31, 12),
  );
  await pressButtons(...Array(10).fill('Previous month'));

  expect(getFigure('February · 2 stages: $200.00 USD')).toBeOnTheScreen();
  expect(getFigure('2028 so far: $300')).toBeOnTheScreen();
});

it('shows an earlier year', async () => {
  await openBonus([buildFlatLog('2025-03-04', 4)]);
  await pressButtons('Previous year');

  expect(getFigure('2025 total: $400')).toBeOnTheScreen();
  expect(getFigure('Pay by month in 2025, USD: March $400')).toBeOnTheScreen();
});

it('goes back a month on a swipe to the right', async () => {
  await openBonus();
  act(() =>
    fireGestureHandler(getByGestureTestId('month swipe'), [
      { translationX: 120 },
    ]),
  );
  await flushEffects();

  expect(
    screen.getByRole('heading', { name: 'September 2026' }),
  ).toBeOnTheScreen();
});

it('does not open a future day', async () => {
  await openBonus();

  expect(
    screen.getByRole('button', { name: /^Wednesday, October 14/ }),
  ).toBeDisabled();
});

describe('with USD 1,500 and EUR 500 in one month', () => {
  beforeEach(() =>
    openBonus([
      buildFlatLog('2026-10-01', 15),
      buildFlatLog('2026-10-02', 5, FLAT_100_EUR),
    ]),
  );

  it('starts on the most recently logged currency', () => {
    expect(getFigure('October · 5 stages: €500.00 EUR')).toBeOnTheScreen();
  });

  it('switches the header and the chart together', async () => {
    await selectRadio('USD');

    expect(getFigure('October · 15 stages: $1,500.00 USD')).toBeOnTheScreen();
    expect(
      getFigure('Pay by month in 2026, USD: October $1,500'),
    ).toBeOnTheScreen();
  });

  it.each([
    [[]],
    [['History']],
    [['History', /^2026/]],
    [['History', /^2026/, /^October/]],
    [['History', 'Pay period']],
  ])('shows 2,000 nowhere after pressing %p', async buttonNames => {
    await pressButtons(...buttonNames);

    expect(screen.queryByText(/2,000/)).toBeNull();
  });
});

describe('left open from 23:55 on December 31', () => {
  async function openBeforeMidnight() {
    const app = await openBonus(
      [buildFlatLog('2026-12-30', 3)],
      new Date(2026, 11, 31, 23, 55),
    );
    app.services.getNow.mockReturnValue(new Date(2027, 0, 1, 0, 5));
    return app;
  }

  it('logs January 1 ten minutes later, and shows the new year', async () => {
    const { repository } = await openBeforeMidnight();
    await pressButtons('Log today', 'Save day');

    expect(await repository.getLatestDayLog()).toMatchObject({
      date: '2027-01-01',
    });
    expect(getFigure('2027 so far: $300')).toBeOnTheScreen();
  });

  it('shows the new year when the app returns to the foreground', async () => {
    await openBeforeMidnight();
    await changeAppState('active');

    expect(getFigure('2027 so far: $0')).toBeOnTheScreen();
  });
});

it.each([
  [[]],
  [['History']],
  [['History', /^2026/]],
  [['History', /^2026/, /^October/]],
  [['History', 'Pay period']],
])('totals two JPY 101 days as 202 after pressing %p', async buttonNames => {
  const template = buildTemplate({
    currency: 'JPY',
    baseSalaryMinor: 20_100,
    workDaysPerYear: 200,
  });
  await renderApp({
    templates: [template],
    dayLogs: ['2026-10-11', '2026-10-12'].map(date =>
      buildFlatLog(date, 0, template),
    ),
  });
  await openTab('Bonus');
  await pressButtons(...buttonNames);

  expect(screen.getAllByText('¥202')).not.toHaveLength(0);
});

it('offers Retry when the data cannot be read', async () => {
  const { repository } = await renderApp({ templates: [FLAT_100] });
  jest
    .spyOn(repository, 'listMonthTotals')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await openTab('Bonus');
  await pressButtons('Retry');

  expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
});
