import * as v from 'valibot';
import type { DayLog, PayRates } from '../bonus/dayLog';
import { priceDay } from '../bonus/pricing';
import type { Template } from '../bonus/template';
import { toMajorUnits } from '../money/amounts';
import {
  EXPORT_VERSION,
  exportSchema,
  type DayLogJson,
  type ExportJson,
  type RateSetJson,
  type TemplateJson,
} from './exportSchema';
import {
  assertVersion,
  isFullExport,
  parseAmount,
  parseJson,
  parseWithSchema,
  UNREADABLE_CAUSE,
} from './jsonFile';
import {
  InvalidFileError,
  parseAtLocation,
  toParseResult,
  type ParseResult,
} from './parseResult';
import type { AppData } from './records';
import {
  parseStages,
  parseTemplateFields,
  templateFieldsSchema,
} from './templateFields';

export const MAX_EXPORT_FILE_BYTE_COUNT = 32 * 1024 * 1024;

/** Causes for a file that could not be read, keyed by the read status. */
export const EXPORT_READ_CAUSES = {
  tooLarge: 'It is over 32 MB, too large for a FracTally export.',
  unreadable: UNREADABLE_CAUSE,
} as const;

/** `exportedAt` is an ISO 8601 timestamp. */
export type ExportContent = AppData & { exportedAt: string };

type RateSet = { currency: string; rates: PayRates };

const RECORD_LABELS = {
  templates: 'Template',
  rateSets: 'Rate set',
  dayLogs: 'Logged day',
  pumpProfiles: 'Pump profile',
  presets: 'Preset',
} as const;

type ListKey = keyof typeof RECORD_LABELS;

function describeRecord(listKey: ListKey, index: number): string {
  return `${RECORD_LABELS[listKey]} ${index + 1}`;
}

function describeIssue(path: unknown[]): string {
  const [listKey, index] = path;
  const field = path.filter(key => typeof key === 'string').pop();
  const cause = `"${field}" is missing or not valid.`;
  return typeof index === 'number'
    ? `${describeRecord(listKey as ListKey, index)}: ${cause}`
    : cause;
}

function parseList<Json, Item>(
  listKey: ListKey,
  list: Json[],
  parseItem: (json: Json) => Item,
): Item[] {
  return list.map((json, index) =>
    parseAtLocation(describeRecord(listKey, index), () => parseItem(json)),
  );
}

function assertUnique<Item>(
  listKey: ListKey,
  list: Item[],
  field: keyof Item & string,
): void {
  const seenValues = new Set<unknown>();
  list.forEach((item, index) => {
    if (seenValues.has(item[field])) {
      throw new InvalidFileError(
        `${describeRecord(listKey, index)}: An earlier one has the same ${field}.`,
      );
    }
    seenValues.add(item[field]);
  });
}

function parseTemplate(json: TemplateJson): Template {
  return {
    id: json.id,
    ...parseTemplateFields(json),
    createdAt: json.createdAt,
    updatedAt: json.updatedAt,
    archivedAt: json.archivedAt,
  };
}

function parseRateSet({ currency, dailyRate, stages }: RateSetJson): RateSet {
  return {
    currency,
    rates: {
      stageAmountsMinor: parseStages(stages, currency),
      dailyRateMinor: parseAmount(dailyRate, currency, 'The daily rate'),
    },
  };
}

function parseDayLog(
  json: DayLogJson,
  templatesById: Map<string, Template>,
  rateSets: RateSet[],
): DayLog {
  const template = templatesById.get(json.templateId);
  const rateSet = rateSets[json.rateSetIndex];
  if (!template) {
    throw new InvalidFileError('Its template is not in the file.');
  }
  if (!rateSet) {
    throw new InvalidFileError('Its rates are not in the file.');
  }
  if (rateSet.currency !== template.currency) {
    throw new InvalidFileError('Its template has a different currency.');
  }
  const dayLog = priceDay(json, template, rateSet.rates);
  if (
    toMajorUnits(dayLog.bonusMinor, dayLog.currency) !== json.bonus ||
    toMajorUnits(dayLog.dayPayMinor, dayLog.currency) !== json.dayPay
  ) {
    throw new InvalidFileError('Its pay does not match its rates.');
  }
  return dayLog;
}

function parseContent(json: ExportJson): ExportContent {
  assertUnique('templates', json.templates, 'id');
  assertUnique('dayLogs', json.dayLogs, 'id');
  assertUnique('dayLogs', json.dayLogs, 'date');
  assertUnique('pumpProfiles', json.pumpProfiles, 'id');
  assertUnique('presets', json.presets, 'id');

  const templates = parseList('templates', json.templates, parseTemplate);
  const templatesById = new Map(templates.map(item => [item.id, item]));
  const rateSets = parseList('rateSets', json.rateSets, parseRateSet);
  return {
    exportedAt: json.exportedAt,
    settings: json.settings,
    templates,
    dayLogs: parseList('dayLogs', json.dayLogs, dayLogJson =>
      parseDayLog(dayLogJson, templatesById, rateSets),
    ),
    pumpProfiles: json.pumpProfiles,
    presets: json.presets,
  };
}

/** The caller enforces `MAX_EXPORT_FILE_BYTE_COUNT` before reading `text`. */
export function parseExportFile(text: string): ParseResult<ExportContent> {
  return toParseResult(() => {
    const json = parseJson(text);
    if (!isFullExport(json)) {
      throw new InvalidFileError(
        v.is(templateFieldsSchema, json)
          ? 'It is a single schedule. Import it from Templates.'
          : 'It is not a FracTally export.',
      );
    }
    assertVersion(json, EXPORT_VERSION);
    return parseContent(parseWithSchema(exportSchema, json, describeIssue));
  });
}
