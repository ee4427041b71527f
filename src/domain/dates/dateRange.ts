import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import {
  addCalendarDays,
  addCalendarMonths,
  getFirstDate,
  toLocalNoon,
} from './calendarDate';

/** Local `YYYY-MM-DD` dates. Both ends are inclusive. */
export type DateRange = { from: string; to: string };

export const ALL_DATES: DateRange = { from: '0000-01-01', to: '9999-12-31' };

export function getMonthRange(month: string): DateRange {
  const nextMonthStart = getFirstDate(addCalendarMonths(month, 1));
  return { from: getFirstDate(month), to: addCalendarDays(nextMonthStart, -1) };
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function countDays({ from, to }: DateRange): number {
  return differenceInCalendarDays(toLocalNoon(to), toLocalNoon(from)) + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, dayIndex) =>
    addCalendarDays(range.from, dayIndex),
  );
}

/** The period of the same length just before (-1) or after (1) `range`. */
export function stepPeriod(range: DateRange, direction: -1 | 1): DateRange {
  const offsetDays = countDays(range) * direction;
  return {
    from: addCalendarDays(range.from, offsetDays),
    to: addCalendarDays(range.to, offsetDays),
  };
}
