import type {
  MonthTotals,
  Totals,
  YearTotals,
} from '../../domain/bonus/totals';
import { getYearRange, type DateRange } from '../../domain/dates/dateRange';
import type { SqlDatabase } from '../SqlDatabase';
import { selectRows } from './statements';

// TOTAL returns a double where SUM would fail with an integer overflow.
const TOTALS_COLUMNS = `currency,
  COUNT(*) AS dayCount,
  SUM(is_worked_day) AS workedDayCount,
  SUM(stage_count) AS stageCount,
  TOTAL(bonus_minor) AS bonusMinor,
  TOTAL(day_pay_minor) AS dayPayMinor`;

export function selectTotals(
  database: SqlDatabase,
  { from, to }: DateRange,
): Promise<Totals[]> {
  return selectRows<Totals>(
    database,
    `SELECT ${TOTALS_COLUMNS} FROM day_logs WHERE date BETWEEN ? AND ?
    GROUP BY currency ORDER BY currency`,
    [from, to],
  );
}

export function selectMonthTotals(
  database: SqlDatabase,
  year: number,
): Promise<MonthTotals[]> {
  const { from, to } = getYearRange(year);
  return selectRows<MonthTotals>(
    database,
    `SELECT substr(date, 1, 7) AS month, ${TOTALS_COLUMNS}
    FROM day_logs WHERE date BETWEEN ? AND ?
    GROUP BY month, currency ORDER BY month, currency`,
    [from, to],
  );
}

export function selectYearTotals(database: SqlDatabase): Promise<YearTotals[]> {
  return selectRows<YearTotals>(
    database,
    `SELECT CAST(substr(date, 1, 4) AS INTEGER) AS year, ${TOTALS_COLUMNS}
    FROM day_logs GROUP BY year, currency ORDER BY year DESC, currency`,
  );
}
