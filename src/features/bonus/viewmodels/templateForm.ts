import type { Salary } from '../../../domain/bonus/pricing';
import type {
  SalaryType,
  TemplateContent,
} from '../../../domain/bonus/template';
import { WORK_DAYS_PER_YEAR_RANGE } from '../../../domain/bonus/template';
import type {
  FieldDefinition,
  FieldLimits,
} from '../../../domain/fields/FieldDefinition';
import type { NumericEntry } from '../../../domain/fields/numericEntry';
import {
  createEntry,
  createTypedEntry,
  isEntryEmpty,
  readEntry,
} from '../../../domain/fields/numericEntry';
import {
  MAX_AMOUNT,
  toMajorUnits,
  toMinorUnits,
} from '../../../domain/money/amounts';
import { getCurrency } from '../../../domain/money/currencies';
import type { DecimalMark } from '../../../domain/numbers/parseNumber';
import { QUANTITIES } from '../../../domain/units/quantities';

export type TemplateForm = {
  name: string;
  currency: string;
  salaryType: SalaryType;
  baseSalary: NumericEntry;
  workDays: NumericEntry;
  stageCount: number;
  /** Can be longer than `stageCount`, so lowering the count loses no amount. */
  stageAmounts: NumericEntry[];
};

const EMPTY_ENTRY = createEntry(null, 'none');
const DEFAULT_WORK_DAYS = 365;

export const WORK_DAYS_FIELD: FieldDefinition = {
  label: 'Work days a year',
  quantity: QUANTITIES.unitless,
  ...WORK_DAYS_PER_YEAR_RANGE,
  maxDecimalCount: 0,
};

export function getAmountLimits(currency: string): FieldLimits {
  return {
    quantity: QUANTITIES.unitless,
    min: 0,
    max: MAX_AMOUNT,
    maxDecimalCount: getCurrency(currency).decimals,
  };
}

export function createBlankForm(currency: string): TemplateForm {
  return {
    name: '',
    currency,
    salaryType: 'daily',
    baseSalary: EMPTY_ENTRY,
    workDays: createEntry(DEFAULT_WORK_DAYS, 'none'),
    stageCount: 3,
    stageAmounts: [EMPTY_ENTRY, EMPTY_ENTRY, EMPTY_ENTRY],
  };
}

export function createForm(template: TemplateContent): TemplateForm {
  const { name, currency, salaryType, stageAmountsMinor } = template;
  const createAmountEntry = (amountMinor: number): NumericEntry =>
    createEntry(toMajorUnits(amountMinor, currency), 'none');
  return {
    name,
    currency,
    salaryType,
    baseSalary: createAmountEntry(template.baseSalaryMinor),
    workDays: createEntry(template.workDaysPerYear, 'none'),
    stageCount: stageAmountsMinor.length,
    stageAmounts: stageAmountsMinor.map(createAmountEntry),
  };
}

export function listStageEntries(form: TemplateForm): NumericEntry[] {
  return form.stageAmounts.slice(0, form.stageCount);
}

/** A new row starts with the last amount, which already paid for that stage. */
export function setStageCount(
  form: TemplateForm,
  stageCount: number,
): TemplateForm {
  const lastAmount = form.stageAmounts.at(-1) ?? EMPTY_ENTRY;
  const newRowCount = Math.max(stageCount - form.stageAmounts.length, 0);
  const newRows = Array.from({ length: newRowCount }, () => lastAmount);
  return {
    ...form,
    stageCount,
    stageAmounts: [...form.stageAmounts, ...newRows],
  };
}

export function fillDown(
  form: TemplateForm,
  sourceIndex: number,
): TemplateForm {
  const source = form.stageAmounts[sourceIndex] ?? EMPTY_ENTRY;
  return {
    ...form,
    stageAmounts: form.stageAmounts.map((entry, index) =>
      index > sourceIndex && index < form.stageCount ? source : entry,
    ),
  };
}

/** Parses typed amounts again, since the currency sets how many decimals fit. */
export function setCurrency(
  form: TemplateForm,
  currency: string,
  decimalMark: DecimalMark,
): TemplateForm {
  const limits = getAmountLimits(currency);
  const parseAgain = (entry: NumericEntry): NumericEntry =>
    entry.text === null
      ? entry
      : createTypedEntry(limits, entry.text, 'none', decimalMark);
  return {
    ...form,
    currency,
    baseSalary: parseAgain(form.baseSalary),
    stageAmounts: form.stageAmounts.map(parseAgain),
  };
}

function readAmountMinor(entry: NumericEntry, currency: string): number | null {
  const { value } = readEntry(getAmountLimits(currency), entry);
  return value === null ? null : toMinorUnits(value, currency);
}

/** Null for a stage whose amount is missing or invalid. */
export function readStageAmounts(form: TemplateForm): (number | null)[] {
  return listStageEntries(form).map(entry =>
    readAmountMinor(entry, form.currency),
  );
}

/** An empty base salary is 0. A daily rate hides, and ignores, the work days. */
export function readSalary(form: TemplateForm): Salary | null {
  const { salaryType, baseSalary, currency } = form;
  const baseSalaryMinor = isEntryEmpty(baseSalary)
    ? 0
    : readAmountMinor(baseSalary, currency);
  const workDaysPerYear =
    readEntry(WORK_DAYS_FIELD, form.workDays).value ??
    (salaryType === 'daily' ? DEFAULT_WORK_DAYS : null);
  return baseSalaryMinor === null || workDaysPerYear === null
    ? null
    : { baseSalaryMinor, salaryType, workDaysPerYear };
}

/** Null while a number is missing or invalid. The name is not checked here. */
export function readTemplateContent(
  form: TemplateForm,
): TemplateContent | null {
  const salary = readSalary(form);
  const stageAmountsMinor = readStageAmounts(form).filter(
    amount => amount !== null,
  );
  return salary && stageAmountsMinor.length === form.stageCount
    ? {
        name: form.name.trim(),
        currency: form.currency,
        ...salary,
        stageAmountsMinor,
      }
    : null;
}
