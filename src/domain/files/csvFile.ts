import Papa from 'papaparse';
import type { DayLog } from '../bonus/dayLog';
import type { Template } from '../bonus/template';
import { calculateTotalPay } from '../bonus/totals';
import type { DateRange } from '../dates/dateRange';
import { toMajorUnits } from '../money/amounts';
import { getCurrency } from '../money/currencies';
import type { TextFile } from './textFile';

const BYTE_ORDER_MARK = '\uFEFF';

const COLUMNS = [
  'Date',
  'Template',
  'Stages',
  'Worked',
  'Bonus',
  'Day pay',
  'Total',
  'Currency',
  'Note',
];

/** Always quoted, so that a semicolon in them cannot start a new cell. */
const USER_TEXT_COLUMNS = ['Template', 'Note'];

/** Tests only the first character, so it also covers text with line breaks. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatAmount(amountMinor: number, currency: string): string {
  const { decimals } = getCurrency(currency);
  return toMajorUnits(amountMinor, currency).toFixed(decimals);
}

function toCsvRow(dayLog: DayLog, templateName: string): string[] {
  const { currency } = dayLog;
  return [
    dayLog.date,
    templateName,
    String(dayLog.stageCount),
    dayLog.isWorkedDay ? 'Yes' : 'No',
    formatAmount(dayLog.bonusMinor, currency),
    formatAmount(dayLog.dayPayMinor, currency),
    formatAmount(calculateTotalPay(dayLog), currency),
    currency,
    dayLog.note,
  ];
}

/** One row for each of `dayLogs`. `range` only names the file. */
export function serializeCsvFile(
  dayLogs: DayLog[],
  templates: Template[],
  range: DateRange,
): TextFile {
  const namesById = new Map(templates.map(({ id, name }) => [id, name]));
  const rows = dayLogs.map(dayLog =>
    toCsvRow(dayLog, namesById.get(dayLog.templateId) ?? ''),
  );
  const csv = Papa.unparse([COLUMNS, ...rows], {
    quotes: COLUMNS.map(column => USER_TEXT_COLUMNS.includes(column)),
    escapeFormulae: FORMULA_PATTERN,
  });
  return {
    name: `FracTally-${range.from}-to-${range.to}.csv`,
    mimeType: 'text/csv',
    content: BYTE_ORDER_MARK + csv,
  };
}
