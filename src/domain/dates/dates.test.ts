/** @jest-environment ./test/timeZoneEnvironment.js */
import {
  addCalendarDays,
  addCalendarMonths,
  isCalendarDate,
  listMonths,
  toCalendarDate,
  toLocalNoon,
} from './calendarDate';
import { formatDate, formatDateRange, formatMonth } from './dateLabels';
import {
  countDays,
  getMonthRange,
  getYearRange,
  listDates,
  stepPeriod,
} from './dateRange';
import { buildMonthGrid } from './monthGrid';

declare function setTimeZone(name: string): void;

test.each([
  ['America/Chicago', '2026-10-31T23:30:00-05:00', '2026-10-31'],
  ['America/Chicago', '2026-11-01T23:30:00-06:00', '2026-11-01'],
  ['America/Chicago', '2026-11-02T00:30:00-06:00', '2026-11-02'],
  ['America/Chicago', '2026-12-31T23:55:00-06:00', '2026-12-31'],
  ['America/Chicago', '2027-01-01T00:05:00-06:00', '2027-01-01'],
  ['America/Denver', '2026-01-14T20:00:00-07:00', '2026-01-14'],
  ['Asia/Dubai', '2026-01-14T00:30:00+04:00', '2026-01-14'],
])('in %s, the instant %s is on %s', (timeZone, instant, expectedDate) => {
  setTimeZone(timeZone);
  expect(toCalendarDate(new Date(instant))).toBe(expectedDate);
});

// Santiago skips midnight in September; Kiritimati is 14 hours ahead of UTC.
describe.each([
  ['America/Chicago', '2026-01-14T18:00:00.000Z'],
  ['America/Santiago', '2026-01-14T15:00:00.000Z'],
  ['Asia/Dubai', '2026-01-14T08:00:00.000Z'],
  ['Pacific/Kiritimati', '2026-01-13T22:00:00.000Z'],
])('in %s', (timeZone, expectedNoon) => {
  beforeEach(() => setTimeZone(timeZone));

  test('noon is local', () => {
    expect(toLocalNoon('2026-01-14').toISOString()).toBe(expectedNoon);
  });

  test('a year has 365 distinct dates that survive conversion', () => {
    const dates = listDates(getYearRange(2026));
    expect(new Set(dates).size).toBe(365);
    expect(dates.map(date => toCalendarDate(toLocalNoon(date)))).toEqual(dates);
  });

  test.each([
    ['2026-11-01', 1, '2026-11-02'],
    ['2026-03-09', -1, '2026-03-08'],
    ['2026-09-05', 1, '2026-09-06'],
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
    expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
  });

  test('months step across New Year', () => {
    expect(addCalendarMonths('2027-01', -1)).toBe('2026-12');
  });

  test('February of a leap year ends on the 29th', () => {
    expect(getMonthRange('2028-02')).toEqual({
      from: '2028-02-01',
      to: '2028-02-29',
    });
  });

  test('a range over a daylight saving change counts whole days', () => {
    expect(countDays({ from: '2026-03-01', to: '2026-03-14' })).toBe(14);
  });

  test.each([
    [1, { from: '2027-01-04', to: '2027-01-17' }],
    [-1, { from: '2026-12-07', to: '2026-12-20' }],
  ] as const)(
    'a pay period steps by its length in direction %i',
    (direction, expectedRange) => {
      expect(
        stepPeriod({ from: '2026-12-21', to: '2027-01-03' }, direction),
      ).toEqual(expectedRange);
    },
  );

  test('the month grid starts on Sunday', () => {
    expect(buildMonthGrid('2026-10')[0]).toEqual([
      null,
      null,
      null,
      null,
      '2026-10-01',
      '2026-10-02',
      '2026-10-03',
    ]);
  });

  test.each([
    ['2026-02', 4],
    ['2026-10', 5],
    ['2026-08', 6],
  ])('the grid of %s has %i weeks', (month, expectedWeekCount) => {
    expect(buildMonthGrid(month)).toHaveLength(expectedWeekCount);
  });

  test('a date label has the weekday and year', () => {
    expect(formatDate('2026-10-13')).toBe('Tue, Oct 13, 2026');
  });

  test('a month label has the name and year', () => {
    expect(formatMonth('2026-10')).toBe('October 2026');
  });
});

test('the month initials label a chart axis', () => {
  const initials = listMonths(2026).map(month => formatMonth(month, 'initial'));
  expect(initials.join('')).toBe('JFMAMJJASOND');
});

test.each([
  ['2026-10-01', '2026-10-14', 'Oct 1 – Oct 14, 2026'],
  ['2026-12-21', '2027-01-03', 'Dec 21, 2026 – Jan 3, 2027'],
  ['2026-10-01', '2026-10-01', 'Oct 1, 2026'],
])('the range %s to %s is labeled "%s"', (from, to, expectedLabel) => {
  expect(formatDateRange({ from, to })).toBe(expectedLabel);
});

test.each([
  ['2028-02-29', true],
  ['2026-02-29', false],
  ['2026-13-01', false],
  ['2026-1-01', false],
  ['2026-01-01T00:00', false],
])('isCalendarDate(%s) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});
