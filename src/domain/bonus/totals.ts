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
