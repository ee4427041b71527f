import type { DayLog } from './dayLog';

/**
 * Sums over the logs of one currency. Amounts are minor units, exact up to
 * `Number.MAX_SAFE_INTEGER` and rounded to the nearest double above it.
 */
export type Totals = {
  currency: string;
  dayCount: number;
  workedDayCount: number;
  stageCount: number;
  bonusMinor: number;
  dayPayMinor: number;
};

/** `month` is `YYYY-MM`. */
export type MonthTotals = Totals & { month: string };

export type YearTotals = Totals & { year: number };

/** Bonus plus day pay, of one log or of totals, in minor units. */
export function calculateTotalPay(
  earnings: Pick<Totals, 'bonusMinor' | 'dayPayMinor'>,
): number {
  return earnings.bonusMinor + earnings.dayPayMinor;
}

/** Sums the `dayLogs` that are in `currency`, and ignores the others. */
export function sumDayLogs(dayLogs: DayLog[], currency: string): Totals {
  const totals: Totals = {
    currency,
    dayCount: 0,
    workedDayCount: 0,
    stageCount: 0,
    bonusMinor: 0,
    dayPayMinor: 0,
  };
  for (const dayLog of dayLogs.filter(log => log.currency === currency)) {
    totals.dayCount += 1;
    totals.workedDayCount += Number(dayLog.isWorkedDay);
    totals.stageCount += dayLog.stageCount;
    totals.bonusMinor += dayLog.bonusMinor;
    totals.dayPayMinor += dayLog.dayPayMinor;
  }
  return totals;
}
