/** The template fields that a schedule file and a full export have in common. */
import * as v from 'valibot';
import { nameSchema } from '../names';
import {
  SALARY_TYPES,
  TEMPLATE_STAGE_COUNT_RANGE,
  WORK_DAYS_PER_YEAR_RANGE,
  type TemplateContent,
} from '../bonus/template';
import { toMajorUnits } from '../money/amounts';
import { createIntegerSchema, currencySchema, parseAmount } from './jsonFile';

export const stagesSchema = v.pipe(
  v.array(v.number()),
  v.minLength(TEMPLATE_STAGE_COUNT_RANGE.min),
  v.maxLength(TEMPLATE_STAGE_COUNT_RANGE.max),
);

export const templateFieldsSchema = v.object({
  name: nameSchema,
  currency: currencySchema,
  baseSalary: v.number(),
  salaryType: v.picklist(SALARY_TYPES),
  workDaysPerYear: createIntegerSchema(WORK_DAYS_PER_YEAR_RANGE),
  stages: stagesSchema,
});

type TemplateFields = v.InferOutput<typeof templateFieldsSchema>;

export function parseStages(stages: number[], currency: string): number[] {
  return stages.map((amount, stageIndex) =>
    parseAmount(amount, currency, `Stage ${stageIndex + 1}`),
  );
}

export function serializeStages(
  amountsMinor: number[],
  currency: string,
): number[] {
  return amountsMinor.map(amountMinor => toMajorUnits(amountMinor, currency));
}

export function parseTemplateFields(fields: TemplateFields): TemplateContent {
  const { currency } = fields;
  return {
    name: fields.name,
    currency,
    baseSalaryMinor: parseAmount(fields.baseSalary, currency, 'Base salary'),
    salaryType: fields.salaryType,
    workDaysPerYear: fields.workDaysPerYear,
    stageAmountsMinor: parseStages(fields.stages, currency),
  };
}

export function serializeTemplateFields(
  template: TemplateContent,
): TemplateFields {
  const { currency } = template;
  return {
    name: template.name,
    currency,
    baseSalary: toMajorUnits(template.baseSalaryMinor, currency),
    salaryType: template.salaryType,
    workDaysPerYear: template.workDaysPerYear,
    stages: serializeStages(template.stageAmountsMinor, currency),
  };
}
