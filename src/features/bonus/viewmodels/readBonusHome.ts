import type { DayLog } from '../../../domain/bonus/dayLog';
import type { MonthTotals } from '../../../domain/bonus/totals';
import { getYear } from '../../../domain/dates/calendarDate';
import { getMonthRange, getYearRange } from '../../../domain/dates/dateRange';
import type { Repository } from '../../../storage/Repository';

export type BonusHomeData = {
  month: string;
  dayLogs: DayLog[];
  /** Of every month in the same year. */
  monthTotals: MonthTotals[];
  firstLoggedDate: string | null;
  /** The year's most recently logged currency. Null without any template. */
  defaultCurrency: string | null;
};

/** Reads one year through the date index, however many years are stored. */
export async function readBonusHome(
  repository: Repository,
  month: string,
): Promise<BonusHomeData> {
  const year = getYear(month);
  const [dayLogs, monthTotals, loggedRange, latestOfYear] = await Promise.all([
    repository.listDayLogs(getMonthRange(month)),
    repository.listMonthTotals(year),
    repository.getLoggedRange(),
    repository.getLatestDayLog(getYearRange(year)),
  ]);
  const currencySource =
    latestOfYear ??
    (await repository.getLatestDayLog()) ??
    (await repository.listTemplates())[0];
  return {
    month,
    dayLogs,
    monthTotals,
    firstLoggedDate: loggedRange?.from ?? null,
    defaultCurrency: currencySource?.currency ?? null,
  };
}
