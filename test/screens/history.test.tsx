import { screen } from '@testing-library/react-native';
import { getFigure, openTab, pickDate, pressButtons } from '../actions';
import { buildDayLog, buildTemplate } from '../builders';
import { renderApp } from '../renderApp';

const CAD_TEMPLATE = buildTemplate({
  id: 'cad',
  name: 'Montney',
  currency: 'CAD',
});

async function openHistory() {
  const app = await renderApp({
    templates: [buildTemplate(), CAD_TEMPLATE],
    dayLogs: [
      ...['2025-12-24', '2025-12-25', '2026-01-01'].map(date =>
        buildDayLog({ date }),
      ),
      ...['2025-12-31', '2026-01-07', '2026-01-08'].map(date =>
        buildDayLog({ date, stageCount: 1 }, CAD_TEMPLATE),
      ),
    ],
  });
  await openTab('Bonus');
  await pressButtons('History');
  return app;
}

it('says when no days are logged', async () => {
  await renderApp();
  await openTab('Bonus');
  await pressButtons('History');

  expect(screen.getByText('No days logged')).toBeOnTheScreen();
});

it('totals each year by currency', async () => {
  await openHistory();

  expect(screen.getByRole('button', { name: /^2025/ })).toHaveAccessibleName(
    '2025. CAD total CA$300.00, 1 stage, bonus CA$100, day pay CA$200. USD total $2,100.00, 10 stages, bonus $1,700, day pay $400',
  );
});

it('drills from a year to the editor of a day', async () => {
  await openHistory();
  await pressButtons(/^2025/, /^December/, /^Thu, Dec 25/);

  expect(
    screen.getByRole('button', { name: 'Date: Thu, Dec 25, 2025' }),
  ).toBeOnTheScreen();
});

it('shows an edit on returning to the month', async () => {
  await openHistory();
  await pressButtons(
    /^2025/,
    /^December/,
    /^Thu, Dec 25/,
    'Increase Stages pumped',
    'Save day',
  );

  expect(
    screen.getByRole('button', { name: 'Thu, Dec 25, 6 stages, $1,250.00' }),
  ).toBeOnTheScreen();
});

describe('a pay period from December 25 to January 7', () => {
  async function openPayPeriod() {
    const app = await openHistory();
    await pressButtons('Pay period');
    await pickDate(/^First day/, '2025-12-25');
    await pickDate(/^Last day/, '2026-01-07');
    return app;
  }

  it('totals each currency, with bonus and day pay apart', async () => {
    await openPayPeriod();

    expect(
      getFigure('USD total $2,100.00, 10 stages, bonus $1,700, day pay $400'),
    ).toBeOnTheScreen();
    expect(
      getFigure('CAD total CA$600.00, 2 stages, bonus CA$200, day pay CA$400'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Previous period', 'Dec 11 – Dec 24, 2025'],
    ['Next period', 'Jan 8 – Jan 21, 2026'],
  ])('steps with %s to %s', async (buttonName, expected) => {
    await openPayPeriod();
    await pressButtons(buttonName);

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it('shares its days as CSV', async () => {
    const { services } = await openPayPeriod();
    await pressButtons('Share as CSV');

    expect(
      services.shareFile.mock.calls[0]![0].content.match(/\d{4}-\d\d-\d\d/g),
    ).toEqual(['2025-12-25', '2025-12-31', '2026-01-01', '2026-01-07']);
  });

  it('is still selected after a restart', async () => {
    const { restartApp } = await openPayPeriod();
    await restartApp();
    await openTab('Bonus');
    await pressButtons('History', 'Pay period');

    expect(
      screen.getByRole('heading', { name: 'Dec 25, 2025 – Jan 7, 2026' }),
    ).toBeOnTheScreen();
  });
});
