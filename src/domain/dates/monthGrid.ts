import { toLocalNoon } from './calendarDate';
import { getMonthRange, listDates } from './dateRange';

const DAYS_PER_WEEK = 7;

/** Rows of seven dates, Sunday first, with null outside `month`. */
export function buildMonthGrid(month: string): (string | null)[][] {
  const range = getMonthRange(month);
  const dates = listDates(range);
  const leadingCellCount = toLocalNoon(range.from).getDay();
  const weekCount = Math.ceil(
    (leadingCellCount + dates.length) / DAYS_PER_WEEK,
  );
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) =>
        dates[weekIndex * DAYS_PER_WEEK + dayIndex - leadingCellCount] ?? null,
    ),
  );
}
