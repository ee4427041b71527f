import { format } from 'date-fns/format';
import { getFirstDate, getYear, toLocalNoon } from './calendarDate';
import type { DateRange } from './dateRange';

const DATE_PATTERNS = {
  /** Tue, Oct 13, 2026 */
  weekdayAndYear: 'EEE, MMM d, yyyy',
  /** Tue, Oct 13 */
  weekday: 'EEE, MMM d',
  /** Oct 13, 2026 */
  year: 'MMM d, yyyy',
  /** Oct 13 */
  short: 'MMM d',
  /** Tuesday, October 13, 2026 */
  spoken: 'EEEE, MMMM d, yyyy',
} as const;

const MONTH_PATTERNS = {
  /** October 2026 */
  nameAndYear: 'MMMM yyyy',
  /** October */
  name: 'MMMM',
  /** Oct */
  short: 'MMM',
  /** O */
  initial: 'MMMMM',
} as const;

export function formatDate(
  date: string,
  style: keyof typeof DATE_PATTERNS = 'weekdayAndYear',
): string {
  return format(toLocalNoon(date), DATE_PATTERNS[style]);
}

export function formatMonth(
  month: string,
  style: keyof typeof MONTH_PATTERNS = 'nameAndYear',
): string {
  return format(toLocalNoon(getFirstDate(month)), MONTH_PATTERNS[style]);
}

/** "Oct 1 – Oct 14, 2026". The start has a year only when it differs. */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) {
    return formatDate(to, 'year');
  }
  const fromStyle = getYear(from) === getYear(to) ? 'short' : 'year';
  return `${formatDate(from, fromStyle)} – ${formatDate(to, 'year')}`;
}
