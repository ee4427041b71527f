import type { DayLog } from '../bonus/dayLog';
import type { Template } from '../bonus/template';
import { toCalendarDate } from '../dates/calendarDate';
import { toMajorUnits } from '../money/amounts';
import {
  EXPORT_VERSION,
  type DayLogJson,
  type ExportJson,
  type RateSetJson,
  type TemplateJson,
} from './exportSchema';
import { EXPORT_FORMAT } from './jsonFile';
import type { AppData } from './records';
import { serializeStages, serializeTemplateFields } from './templateFields';
import type { TextFile } from './textFile';

function serializeTemplate(template: Template): TemplateJson {
  return {
    id: template.id,
    ...serializeTemplateFields(template),
    createdAt: template.createdAt,
    updatedAt: template.updatedAt,
    archivedAt: template.archivedAt,
  };
}

/** Most days share their rates, so each distinct set is written once. */
function serializeDayLogs(
  dayLogs: DayLog[],
): Pick<ExportJson, 'rateSets' | 'dayLogs'> {
  const rateSets: RateSetJson[] = [];
  const rateSetIndexes = new Map<string, number>();

  function registerRateSet({ currency, rates }: DayLog): number {
    const key = `${currency} ${rates.dailyRateMinor} ${rates.stageAmountsMinor.join()}`;
    let index = rateSetIndexes.get(key);
    if (index === undefined) {
      index = rateSets.length;
      rateSetIndexes.set(key, index);
      rateSets.push({
        currency,
        dailyRate: toMajorUnits(rates.dailyRateMinor, currency),
        stages: serializeStages(rates.stageAmountsMinor, currency),
      });
    }
    return index;
  }

  function serializeDayLog(dayLog: DayLog): DayLogJson {
    return {
      id: dayLog.id,
      date: dayLog.date,
      templateId: dayLog.templateId,
      rateSetIndex: registerRateSet(dayLog),
      stageCount: dayLog.stageCount,
      isWorkedDay: dayLog.isWorkedDay,
      bonus: toMajorUnits(dayLog.bonusMinor, dayLog.currency),
      dayPay: toMajorUnits(dayLog.dayPayMinor, dayLog.currency),
      note: dayLog.note,
    };
  }

  return { rateSets, dayLogs: dayLogs.map(serializeDayLog) };
}

export function serializeExportFile(data: AppData, now: Date): TextFile {
  const { theme, unitSystem, hardShiftRpm } = data.settings;
  const json: ExportJson = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: now.toISOString(),
    settings: { theme, unitSystem, hardShiftRpm },
    templates: data.templates.map(serializeTemplate),
    ...serializeDayLogs(data.dayLogs),
    pumpProfiles: data.pumpProfiles,
    presets: data.presets,
  };
  return {
    name: `FracTally-${toCalendarDate(now)}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(json),
  };
}
