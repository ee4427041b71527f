import * as v from 'valibot';
import { LOGGED_STAGE_COUNT_RANGE, noteSchema } from '../bonus/dayLog';
import { nameSchema, storableTextSchema } from '../names';
import { isCalendarDate } from '../dates/calendarDate';
import { CALCULATOR_IDS } from '../presets';
import { pumpProfileSchema } from '../pump/pumpProfile';
import { settingsSchema } from '../settings';
import { createIntegerSchema, currencySchema, EXPORT_FORMAT } from './jsonFile';
import { stagesSchema, templateFieldsSchema } from './templateFields';

export const EXPORT_VERSION = 1;

const idSchema = v.pipe(storableTextSchema, v.nonEmpty());
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);

const templateSchema = v.object({
  id: idSchema,
  ...templateFieldsSchema.entries,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  archivedAt: v.nullable(timestampSchema),
});

const rateSetSchema = v.object({
  currency: currencySchema,
  dailyRate: v.number(),
  stages: stagesSchema,
});

const dayLogSchema = v.object({
  id: idSchema,
  date: v.pipe(v.string(), v.check(isCalendarDate)),
  templateId: idSchema,
  rateSetIndex: v.number(),
  stageCount: createIntegerSchema(LOGGED_STAGE_COUNT_RANGE),
  isWorkedDay: v.boolean(),
  bonus: v.number(),
  dayPay: v.number(),
  note: noteSchema,
});

const customPumpProfileSchema = v.pipe(
  pumpProfileSchema,
  v.forward(
    v.check(profile => !profile.isBuiltIn),
    ['isBuiltIn'],
  ),
);

const presetSchema = v.object({
  id: idSchema,
  calculator: v.picklist(CALCULATOR_IDS),
  name: nameSchema,
  inputsJson: storableTextSchema,
  savedAt: timestampSchema,
});

export const exportSchema = v.object({
  format: v.literal(EXPORT_FORMAT),
  version: v.literal(EXPORT_VERSION),
  exportedAt: timestampSchema,
  settings: settingsSchema,
  templates: v.array(templateSchema),
  rateSets: v.array(rateSetSchema),
  dayLogs: v.array(dayLogSchema),
  pumpProfiles: v.array(customPumpProfileSchema),
  presets: v.array(presetSchema),
});

export type ExportJson = v.InferOutput<typeof exportSchema>;
export type TemplateJson = v.InferOutput<typeof templateSchema>;
export type RateSetJson = v.InferOutput<typeof rateSetSchema>;
export type DayLogJson = v.InferOutput<typeof dayLogSchema>;
