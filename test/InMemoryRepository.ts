import type { DayLog } from '../src/domain/bonus/dayLog';
import { sumDayLogs, type Totals } from '../src/domain/bonus/totals';
import { getYear, listMonths } from '../src/domain/dates/calendarDate';
import {
  ALL_DATES,
  getMonthRange,
  getYearRange,
  type DateRange,
} from '../src/domain/dates/dateRange';
import type { RecordChanges, Records } from '../src/domain/files/records';
import type { Repository } from '../src/storage/Repository';
import { buildChanges, buildRecords } from './builders';

function cloneJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

function sortByName<Item extends { id: string; name: string }>(
  items: Item[],
): Item[] {
  return items.sort(
    (left, right) =>
      compareStrings(left.name.toLowerCase(), right.name.toLowerCase()) ||
      compareStrings(left.id, right.id),
  );
}

function omitIds<Item extends { id: string }>(
  items: Item[],
  ids: string[],
): Item[] {
  const omittedIds = new Set(ids);
  return items.filter(item => !omittedIds.has(item.id));
}

function upsertById<Item extends { id: string }>(
  items: Item[],
  changedItems: Item[],
): Item[] {
  const changedIds = changedItems.map(item => item.id);
  return [...omitIds(items, changedIds), ...cloneJson(changedItems)];
}

/** The constraints of the SQLite schema that span several records. */
function assertConsistency({ templates, dayLogs }: Records): void {
  if (new Set(dayLogs.map(dayLog => dayLog.date)).size < dayLogs.length) {
    throw new Error('UNIQUE constraint failed: day_logs.date');
  }
  const currencies = new Map(templates.map(item => [item.id, item.currency]));
  if (dayLogs.some(log => currencies.get(log.templateId) !== log.currency)) {
    throw new Error('FOREIGN KEY constraint failed');
  }
}

/** A `Repository` for screen tests, optionally filled with `initialRecords`. */
export function createInMemoryRepository(
  initialRecords: Partial<Records> = {},
): Repository {
  let records = buildRecords();

  function applyChanges(partialChanges: Partial<RecordChanges>): void {
    const changes = buildChanges(partialChanges);
    const keptDayLogs = omitIds(records.dayLogs, changes.supersededDayLogIds);
    const nextRecords: Records = {
      templates: sortByName(upsertById(records.templates, changes.templates)),
      dayLogs: upsertById(keptDayLogs, changes.dayLogs).sort((left, right) =>
        compareStrings(left.date, right.date),
      ),
      pumpProfiles: sortByName(
        upsertById(records.pumpProfiles, changes.pumpProfiles),
      ),
      presets: sortByName(upsertById(records.presets, changes.presets)),
    };
    assertConsistency(nextRecords);
    records = nextRecords;
  }

  function listDayLogs({ from, to }: DateRange = ALL_DATES): DayLog[] {
    return cloneJson(
      records.dayLogs.filter(({ date }) => date >= from && date <= to),
    );
  }

  function getDayLog(date: string): DayLog | null {
    return listDayLogs({ from: date, to: date })[0] ?? null;
  }

  function countDayLogs(templateId: string): number {
    return records.dayLogs.filter(log => log.templateId === templateId).length;
  }

  function listTotals(range: DateRange): Totals[] {
    const dayLogs = listDayLogs(range);
    const currencies = [...new Set(dayLogs.map(log => log.currency))].sort();
    return currencies.map(currency => sumDayLogs(dayLogs, currency));
  }

  applyChanges(initialRecords);

  return {
    listTemplates: async () => cloneJson(records.templates),
    listTemplateUsage: async () =>
      cloneJson(records.templates).map(template => ({
        template,
        dayLogCount: countDayLogs(template.id),
      })),
    saveTemplate: async template => applyChanges({ templates: [template] }),
    setTemplateArchivedAt: async (id, archivedAt) =>
      applyChanges({
        templates: records.templates
          .filter(template => template.id === id)
          .map(template => ({ ...template, archivedAt })),
      }),
    async deleteTemplate(id) {
      if (countDayLogs(id) > 0) {
        return 'inUse';
      }
      records.templates = omitIds(records.templates, [id]);
      return 'deleted';
    },

    getDayLog: async date => getDayLog(date),
    getLatestDayLog: async range => listDayLogs(range).at(-1) ?? null,
    listDayLogs: async range => listDayLogs(range),
    async saveDayLog(dayLog, options) {
      const existingDayLog = getDayLog(dayLog.date);
      const hasClash = existingDayLog && existingDayLog.id !== dayLog.id;
      if (hasClash && !options?.replaceExisting) {
        return { status: 'dateClash', existingDayLog };
      }
      applyChanges({
        dayLogs: [dayLog],
        supersededDayLogIds: hasClash ? [existingDayLog.id] : [],
      });
      return { status: 'saved' };
    },
    saveDayLogs: async dayLogs => applyChanges({ dayLogs }),
    deleteDayLog: async id => applyChanges({ supersededDayLogIds: [id] }),

    listTotals: async range => listTotals(range),
    listMonthTotals: async year =>
      listMonths(year).flatMap(month =>
        listTotals(getMonthRange(month)).map(totals => ({ ...totals, month })),
      ),
    async listYearTotals() {
      const years = new Set(records.dayLogs.map(log => getYear(log.date)));
      return [...years]
        .reverse()
        .flatMap(year =>
          listTotals(getYearRange(year)).map(totals => ({ ...totals, year })),
        );
    },
    async getLoggedRange() {
      const first = records.dayLogs.at(0);
      const last = records.dayLogs.at(-1);
      return first && last ? { from: first.date, to: last.date } : null;
    },

    listPresets: async calculator =>
      cloneJson(records.presets.filter(item => item.calculator === calculator)),
    savePreset: async preset => applyChanges({ presets: [preset] }),
    async deletePreset(id) {
      records.presets = omitIds(records.presets, [id]);
    },

    listPumpProfiles: async () => cloneJson(records.pumpProfiles),
    savePumpProfile: async profile => applyChanges({ pumpProfiles: [profile] }),
    async deletePumpProfile(id) {
      records.pumpProfiles = omitIds(records.pumpProfiles, [id]);
    },

    exportAll: async () => cloneJson(records),
    applyChanges: async changes => applyChanges(changes),
  };
}
