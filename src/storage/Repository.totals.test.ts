import { buildDayLog, buildTemplate } from '../../test/builders';
import { REPOSITORY_FACTORIES } from '../../test/repositoryFactories';
import { getYearRange, listDates } from '../domain/dates/dateRange';

const usd = buildTemplate();
const eur = buildTemplate({ id: 'eur', currency: 'EUR' });

const newYearRecords = {
  templates: [usd, eur],
  dayLogs: [
    buildDayLog({ date: '2026-12-27' }),
    buildDayLog({ date: '2026-12-28', stageCount: 1 }),
    buildDayLog({ date: '2026-12-31', stageCount: 2 }, eur),
    buildDayLog({ date: '2027-01-01', stageCount: 3, isWorkedDay: false }),
    buildDayLog({ date: '2027-01-10', stageCount: 0 }, eur),
    buildDayLog({ date: '2027-01-11' }),
  ],
};

describe.each(REPOSITORY_FACTORIES)('%s', (_name, createRepository) => {
  test('totals a pay period across New Year in two currencies', async () => {
    const repository = await createRepository(newYearRecords);
    expect(
      await repository.listTotals({ from: '2026-12-28', to: '2027-01-10' }),
    ).toEqual([
      {
        currency: 'EUR',
        dayCount: 2,
        workedDayCount: 2,
        stageCount: 2,
        bonusMinor: 25_000,
        dayPayMinor: 40_000,
      },
      {
        currency: 'USD',
        dayCount: 2,
        workedDayCount: 1,
        stageCount: 4,
        bonusMinor: 55_000,
        dayPayMinor: 20_000,
      },
    ]);
  });

  test('totals each year and currency, latest year first', async () => {
    const repository = await createRepository(newYearRecords);
    expect(await repository.listYearTotals()).toMatchObject([
      { year: 2027, currency: 'EUR', bonusMinor: 0 },
      { year: 2027, currency: 'USD', bonusMinor: 130_000 },
      { year: 2026, currency: 'EUR', bonusMinor: 25_000 },
      { year: 2026, currency: 'USD', bonusMinor: 95_000 },
    ]);
  });

  test('never adds two currencies of one month', async () => {
    const repository = await createRepository(newYearRecords);
    expect(await repository.listMonthTotals(2026)).toMatchObject([
      { month: '2026-12', currency: 'EUR', bonusMinor: 25_000 },
      { month: '2026-12', currency: 'USD', bonusMinor: 95_000 },
    ]);
  });

  test('counts the first and last days of a leap year month and year', async () => {
    const repository = await createRepository({
      templates: [usd],
      dayLogs: ['2028-02-01', '2028-02-29', '2028-12-31'].map(date =>
        buildDayLog({ date, stageCount: 1 }),
      ),
    });
    expect(await repository.listMonthTotals(2028)).toMatchObject([
      { month: '2028-02', bonusMinor: 20_000 },
      { month: '2028-12', bonusMinor: 10_000 },
    ]);
    expect(await repository.listYearTotals()).toMatchObject([
      { bonusMinor: 30_000 },
    ]);
  });

  test('adds rounded day pay: JPY 20,100 over 200 days, twice, is 202', async () => {
    const jpy = buildTemplate({
      currency: 'JPY',
      baseSalaryMinor: 20_100,
      workDaysPerYear: 200,
    });
    const repository = await createRepository({
      templates: [jpy],
      dayLogs: ['2026-10-12', '2026-10-13'].map(date =>
        buildDayLog({ date }, jpy),
      ),
    });
    expect(await repository.listYearTotals()).toMatchObject([
      { dayPayMinor: 202 },
    ]);
  });

  test('totals a year of the largest possible days, past 2^53', async () => {
    const kwd = buildTemplate({
      currency: 'KWD',
      stageAmountsMinor: [999_999_999_000],
    });
    const repository = await createRepository({
      templates: [kwd],
      dayLogs: listDates(getYearRange(2026)).map(date =>
        buildDayLog({ date, stageCount: 99 }, kwd),
      ),
    });
    expect(await repository.listYearTotals()).toMatchObject([
      { dayCount: 365, bonusMinor: 36_134_999_963_865_000 },
    ]);
  });

  test('gives the first and last logged dates', async () => {
    const repository = await createRepository(newYearRecords);
    expect(await repository.getLoggedRange()).toEqual({
      from: '2026-12-27',
      to: '2027-01-11',
    });
  });

  test('has no range, totals or latest log while empty', async () => {
    const repository = await createRepository({});
    expect(await repository.getLoggedRange()).toBeNull();
    expect(await repository.getLatestDayLog()).toBeNull();
    expect(await repository.listTotals(getYearRange(2026))).toEqual([]);
  });
});
