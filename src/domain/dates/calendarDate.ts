/**
 * A calendar date is a local `YYYY-MM-DD` string and a month is `YYYY-MM`.
 * Both sort and compare as plain strings.
 */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

type DateFields = [year: number, monthIndex: number, dayOfMonth: number];

function parseDateFields(date: string): DateFields {
  return [getYear(date), Number(date.slice(5, 7)) - 1, getDayOfMonth(date)];
}

export function isCalendarDate(text: string): boolean {
  return DATE_PATTERN.test(text) && isExists(...parseDateFields(text));
}

/** The date of `instant` in the phone's time zone. Today, for the current time. */
export function toCalendarDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Noon, because daylight saving time skips midnight in some time zones. */
export function toLocalNoon(date: string): Date {
  return new Date(...parseDateFields(date), 12);
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

export function getFirstDate(month: string): string {
  return `${month}-01`;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(toLocalNoon(date), dayCount));
}

export function addCalendarMonths(month: string, monthCount: number): string {
  const firstDay = toLocalNoon(getFirstDate(month));
  return getMonth(toCalendarDate(addMonths(firstDay, monthCount)));
}

/** The twelve months of `year`, January first. */
export function listMonths(year: number): string[] {
  return Array.from(
    { length: 12 },
    (_, monthIndex) => `${year}-${String(monthIndex + 1).padStart(2, '0')}`,
  );
}
