export const TEMPLATE_STAGE_COUNT_RANGE = { min: 1, max: 40 } as const;
export const WORK_DAYS_PER_YEAR_RANGE = { min: 1, max: 366 } as const;
export const SALARY_TYPES = ['daily', 'annual'] as const;

export const WORK_ROTATIONS = [
  { label: '14/7', workDaysPerYear: 243 },
  { label: '14/14', workDaysPerYear: 183 },
  { label: '5/2', workDaysPerYear: 260 },
  { label: 'Every day', workDaysPerYear: 365 },
] as const;

export type SalaryType = (typeof SALARY_TYPES)[number];

/**
 * The editable, shareable part of a template. `Minor` amounts are integer
 * minor units of `currency`: 15000 is USD 150.00 or JPY 15,000.
 */
export type TemplateContent = {
  name: string;
  /** Uppercase ISO 4217 code. */
  currency: string;
  baseSalaryMinor: number;
  salaryType: SalaryType;
  /** Divides an annual salary. A daily rate ignores it. */
  workDaysPerYear: number;
  /** Stage 1 first. The last amount also pays every later stage. */
  stageAmountsMinor: number[];
};

/** Timestamps are ISO 8601 strings. */
export type Template = TemplateContent & {
  id: string;
  createdAt: string;
  updatedAt: string;
  archivedAt: string | null;
};

export function createTemplate(
  content: TemplateContent,
  id: string,
  now: Date,
): Template {
  const timestamp = now.toISOString();
  return {
    ...content,
    id,
    createdAt: timestamp,
    updatedAt: timestamp,
    archivedAt: null,
  };
}
