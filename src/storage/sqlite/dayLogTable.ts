import type { DayLog } from '../../domain/bonus/dayLog';
import type { DateRange } from '../../domain/dates/dateRange';
import type { SqlDatabase, SqlStatement } from '../SqlDatabase';
import { buildDeletes, buildInserts, selectRows } from './statements';

type DayLogRow = {
  id: string;
  date: string;
  template_id: string;
  currency: string;
  stage_count: number;
  is_worked_day: number;
  bonus_minor: number;
  day_pay_minor: number;
  daily_rate_minor: number;
  stage_amounts_minor_json: string;
  note: string;
};

const SELECT_IN_RANGE = 'SELECT * FROM day_logs WHERE date BETWEEN ? AND ?';

function toDayLogRow(dayLog: DayLog): DayLogRow {
  return {
    id: dayLog.id,
    date: dayLog.date,
    template_id: dayLog.templateId,
    currency: dayLog.currency,
    stage_count: dayLog.stageCount,
    is_worked_day: Number(dayLog.isWorkedDay),
    bonus_minor: dayLog.bonusMinor,
    day_pay_minor: dayLog.dayPayMinor,
    daily_rate_minor: dayLog.rates.dailyRateMinor,
    stage_amounts_minor_json: JSON.stringify(dayLog.rates.stageAmountsMinor),
    note: dayLog.note,
  };
}

function toDayLog(row: DayLogRow): DayLog {
  return {
    id: row.id,
    date: row.date,
    stageCount: row.stage_count,
    isWorkedDay: row.is_worked_day === 1,
    note: row.note,
    templateId: row.template_id,
    currency: row.currency,
    rates: {
      stageAmountsMinor: JSON.parse(row.stage_amounts_minor_json),
      dailyRateMinor: row.daily_rate_minor,
    },
    bonusMinor: row.bonus_minor,
    dayPayMinor: row.day_pay_minor,
  };
}

export async function selectDayLogs(
  database: SqlDatabase,
  { from, to }: DateRange,
): Promise<DayLog[]> {
  const rows = await selectRows<DayLogRow>(
    database,
    `${SELECT_IN_RANGE} ORDER BY date`,
    [from, to],
  );
  return rows.map(toDayLog);
}

export async function selectLatestDayLog(
  database: SqlDatabase,
  { from, to }: DateRange,
): Promise<DayLog | null> {
  const [row] = await selectRows<DayLogRow>(
    database,
    `${SELECT_IN_RANGE} ORDER BY date DESC LIMIT 1`,
    [from, to],
  );
  return row ? toDayLog(row) : null;
}

export async function selectLoggedRange(
  database: SqlDatabase,
): Promise<DateRange | null> {
  // MIN and MAX in one SELECT would scan the index; apart, each is one seek.
  const [range] = await selectRows<DateRange>(
    database,
    `SELECT date AS "from", (SELECT MAX(date) FROM day_logs) AS "to"
    FROM day_logs ORDER BY date LIMIT 1`,
  );
  return range ?? null;
}

export async function countDayLogsByTemplateId(
  database: SqlDatabase,
): Promise<Map<string, number>> {
  const rows = await selectRows<{ template_id: string; log_count: number }>(
    database,
    'SELECT template_id, COUNT(*) AS log_count FROM day_logs GROUP BY 1',
  );
  return new Map(rows.map(row => [row.template_id, row.log_count]));
}

/** Deletes before inserting, so that logs can swap their unique dates. */
export function buildDayLogWrites(dayLogs: DayLog[]): SqlStatement[] {
  const ids = dayLogs.map(dayLog => dayLog.id);
  return [
    ...buildDeletes('day_logs', 'id', ids),
    ...buildInserts('day_logs', dayLogs.map(toDayLogRow)),
  ];
}
