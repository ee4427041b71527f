import type { DayLog } from '../domain/bonus/dayLog';
import type { Template } from '../domain/bonus/template';
import type { MonthTotals, Totals, YearTotals } from '../domain/bonus/totals';
import type { DateRange } from '../domain/dates/dateRange';
import type { RecordChanges, Records } from '../domain/files/records';
import type { CalculatorId, Preset } from '../domain/presets';
import type { PumpProfile } from '../domain/pump/pumpProfile';

export type TemplateUsage = { template: Template; dayLogCount: number };

type SaveDayLogResult =
  { status: 'saved' } | { status: 'dateClash'; existingDayLog: DayLog };

/**
 * The app's stored records. Every write is atomic: when it rejects, nothing
 * has changed. Each `save` inserts, or overwrites the record with the same id.
 * Lists of named records are sorted by name, ignoring ASCII case.
 */
export type Repository = {
  /** Includes archived templates. */
  listTemplates(): Promise<Template[]>;
  /** `listTemplates` with log counts. Its time grows with the number of logs. */
  listTemplateUsage(): Promise<TemplateUsage[]>;
  /** Rejects a change of currency while a log uses the template. */
  saveTemplate(template: Template): Promise<void>;
  /** Archives at the ISO 8601 timestamp `archivedAt`; null unarchives. */
  setTemplateArchivedAt(id: string, archivedAt: string | null): Promise<void>;
  /** Deletes nothing and resolves to `inUse` while a log uses the template. */
  deleteTemplate(id: string): Promise<'deleted' | 'inUse'>;

  getDayLog(date: string): Promise<DayLog | null>;
  /** The log with the latest date, within `range` if given. */
  getLatestDayLog(range?: DateRange): Promise<DayLog | null>;
  /** Earliest first, within `range` if given. */
  listDayLogs(range?: DateRange): Promise<DayLog[]>;
  /**
   * Saving an existing id with another date moves that log. When a different
   * log has the date, nothing is written unless `replaceExisting` is set.
   * Rejects when the template is missing or has another currency.
   */
  saveDayLog(
    dayLog: DayLog,
    options?: { replaceExisting: boolean },
  ): Promise<SaveDayLogResult>;
  /** Saves all of `dayLogs` or none, as a recalculation needs. */
  saveDayLogs(dayLogs: DayLog[]): Promise<void>;
  deleteDayLog(id: string): Promise<void>;

  /** One entry per currency logged in `range`, sorted by currency. */
  listTotals(range: DateRange): Promise<Totals[]>;
  /** One entry per logged month and currency, January first. */
  listMonthTotals(year: number): Promise<MonthTotals[]>;
  /** One entry per logged year and currency, latest year first. */
  listYearTotals(): Promise<YearTotals[]>;
  /** The first and last logged dates, or null without logs. */
  getLoggedRange(): Promise<DateRange | null>;

  listPresets(calculator: CalculatorId): Promise<Preset[]>;
  savePreset(preset: Preset): Promise<void>;
  deletePreset(id: string): Promise<void>;

  /** Custom profiles only; the built-in ones ship with the app. */
  listPumpProfiles(): Promise<PumpProfile[]>;
  savePumpProfile(profile: PumpProfile): Promise<void>;
  deletePumpProfile(id: string): Promise<void>;

  exportAll(): Promise<Records>;
  /** Writes the `changes` of a restore plan in one transaction. */
  applyChanges(changes: RecordChanges): Promise<void>;
};
