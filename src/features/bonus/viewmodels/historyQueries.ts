import type { DayLog } from '../../../domain/bonus/dayLog';
import type { Totals } from '../../../domain/bonus/totals';
import type { DateRange } from '../../../domain/dates/dateRange';
import { countDays, getYearRange } from '../../../domain/dates/dateRange';
import type { Repository } from '../../../storage/Repository';

/** A year or a month, with one entry of `totals` per currency. */
type Period<Key> = { key: Key; totals: Totals[] };

/** A longer range shows its totals only; History lists its days by month. */
const MAX_LISTED_DAY_COUNT = 93;

function groupByPeriod<Row extends Totals, Key>(
  rows: Row[],
  getKey: (row: Row) => Key,
): Period<Key>[] {
  return [...new Set(rows.map(getKey))].map(key => ({
    key,
    totals: rows.filter(row => getKey(row) === key),
  }));
}

/** Latest year first. */
export async function readYears(
  repository: Repository,
): Promise<Period<number>[]> {
  return groupByPeriod(await repository.listYearTotals(), row => row.year);
}

/** Latest month first. */
export async function readYear(
  repository: Repository,
  year: number,
): Promise<{ totals: Totals[]; months: Period<string>[] }> {
  const monthTotals = await repository.listMonthTotals(year);
  return {
    totals: await repository.listTotals(getYearRange(year)),
    months: groupByPeriod(monthTotals, row => row.month).reverse(),
  };
}

export type RangeData = {
  range: DateRange;
  totals: Totals[];
  dayLogs: DayLog[] | null;
};

export async function readRange(
  repository: Repository,
  range: DateRange,
): Promise<RangeData> {
  const listsDays = countDays(range) <= MAX_LISTED_DAY_COUNT;
  return {
    range,
    totals: await repository.listTotals(range),
    dayLogs: listsDays ? await repository.listDayLogs(range) : null,
  };
}
