import type { DayLog } from '../../domain/bonus/dayLog';
import { ALL_DATES } from '../../domain/dates/dateRange';
import type { Repository } from '../Repository';
import type { SqlDatabase, SqlStatement } from '../SqlDatabase';
import {
  buildDayLogWrites,
  countDayLogsByTemplateId,
  selectDayLogs,
  selectLatestDayLog,
  selectLoggedRange,
} from './dayLogTable';
import {
  buildPresetWrites,
  selectAllPresets,
  selectPresets,
} from './presetTable';
import { buildPumpProfileWrites, selectPumpProfiles } from './pumpProfileTable';
import { buildDeletes } from './statements';
import { buildTemplateWrites, selectTemplates } from './templateTable';
import {
  selectMonthTotals,
  selectTotals,
  selectYearTotals,
} from './totalsQueries';

/** `database` is fully migrated and has foreign keys enabled. */
export function createSqliteRepository(database: SqlDatabase): Repository {
  async function executeWrites(statements: SqlStatement[]): Promise<void> {
    if (statements.length > 0) {
      await database.executeBatch(statements);
    }
  }

  function deleteById(table: string, id: string): Promise<void> {
    return executeWrites(buildDeletes(table, 'id', [id]));
  }

  function getDayLog(date: string): Promise<DayLog | null> {
    return selectLatestDayLog(database, { from: date, to: date });
  }

  return {
    listTemplates: () => selectTemplates(database),

    async listTemplateUsage() {
      const [templates, counts] = await Promise.all([
        selectTemplates(database),
        countDayLogsByTemplateId(database),
      ]);
      return templates.map(template => ({
        template,
        dayLogCount: counts.get(template.id) ?? 0,
      }));
    },

    saveTemplate: template => executeWrites(buildTemplateWrites([template])),

    setTemplateArchivedAt: (id, archivedAt) =>
      executeWrites([
        {
          sql: 'UPDATE templates SET archived_at = ? WHERE id = ?',
          params: [archivedAt, id],
        },
      ]),

    async deleteTemplate(id) {
      const counts = await countDayLogsByTemplateId(database);
      if (counts.has(id)) {
        return 'inUse';
      }
      await deleteById('templates', id);
      return 'deleted';
    },

    getDayLog,
    getLatestDayLog: (range = ALL_DATES) => selectLatestDayLog(database, range),
    listDayLogs: (range = ALL_DATES) => selectDayLogs(database, range),

    async saveDayLog(dayLog, options) {
      const existingDayLog = await getDayLog(dayLog.date);
      const hasClash = existingDayLog && existingDayLog.id !== dayLog.id;
      if (hasClash && !options?.replaceExisting) {
        return { status: 'dateClash', existingDayLog };
      }
      await executeWrites([
        ...buildDeletes('day_logs', 'id', hasClash ? [existingDayLog.id] : []),
        ...buildDayLogWrites([dayLog]),
      ]);
      return { status: 'saved' };
    },

    saveDayLogs: dayLogs => executeWrites(buildDayLogWrites(dayLogs)),
    deleteDayLog: id => deleteById('day_logs', id),

    listTotals: range => selectTotals(database, range),
    listMonthTotals: year => selectMonthTotals(database, year),
    listYearTotals: () => selectYearTotals(database),
    getLoggedRange: () => selectLoggedRange(database),

    listPresets: calculator => selectPresets(database, calculator),
    savePreset: preset => executeWrites(buildPresetWrites([preset])),
    deletePreset: id => deleteById('presets', id),

    listPumpProfiles: () => selectPumpProfiles(database),
    savePumpProfile: profile =>
      executeWrites(buildPumpProfileWrites([profile])),
    deletePumpProfile: id => deleteById('pump_profiles', id),

    async exportAll() {
      // The queries are queued together, so no write runs between them.
      const [templates, dayLogs, pumpProfiles, presets] = await Promise.all([
        selectTemplates(database),
        selectDayLogs(database, ALL_DATES),
        selectPumpProfiles(database),
        selectAllPresets(database),
      ]);
      return { templates, dayLogs, pumpProfiles, presets };
    },

    applyChanges: changes =>
      executeWrites([
        ...buildDeletes('day_logs', 'id', changes.supersededDayLogIds),
        ...buildTemplateWrites(changes.templates),
        ...buildDayLogWrites(changes.dayLogs),
        ...buildPumpProfileWrites(changes.pumpProfiles),
        ...buildPresetWrites(changes.presets),
      ]),
  };
}
