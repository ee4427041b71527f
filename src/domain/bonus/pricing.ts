import type { DayEntry, DayLog, PayRates } from './dayLog';
import type { Template, TemplateContent } from './template';
import { TEMPLATE_STAGE_COUNT_RANGE } from './template';

export type Salary = Pick<
  TemplateContent,
  'baseSalaryMinor' | 'salaryType' | 'workDaysPerYear'
>;

/** `stageCount` consecutive stages that each pay `amountMinor`. */
export type BonusTerm = { stageCount: number; amountMinor: number };

/** The pay of one worked day in minor units, rounded half up. */
export function calculateDailyRate(salary: Salary): number {
  // A quotient of integers that ends in .5 is exact in floating point.
  return salary.salaryType === 'daily'
    ? salary.baseSalaryMinor
    : Math.round(salary.baseSalaryMinor / salary.workDaysPerYear);
}

function getStageAmount(amountsMinor: number[], stageIndex: number): number {
  return amountsMinor[Math.min(stageIndex, amountsMinor.length - 1)] ?? 0;
}

/** Sums stages 1 to `stageCount`. The last amount pays every later stage. */
export function calculateStageBonus(
  stageAmountsMinor: number[],
  stageCount: number,
): number {
  let bonusMinor = 0;
  for (let stageIndex = 0; stageIndex < stageCount; stageIndex += 1) {
    bonusMinor += getStageAmount(stageAmountsMinor, stageIndex);
  }
  return bonusMinor;
}

/** The terms of a sum such as "$100 + $150 + 3 × $200". */
export function listBonusTerms(
  stageAmountsMinor: number[],
  stageCount: number,
): BonusTerm[] {
  const terms: BonusTerm[] = [];
  for (let stageIndex = 0; stageIndex < stageCount; stageIndex += 1) {
    const amountMinor = getStageAmount(stageAmountsMinor, stageIndex);
    const lastTerm = terms[terms.length - 1];
    if (lastTerm?.amountMinor === amountMinor) {
      lastTerm.stageCount += 1;
    } else {
      terms.push({ stageCount: 1, amountMinor });
    }
  }
  return terms;
}

export function getCurrentRates(template: TemplateContent): PayRates {
  return {
    stageAmountsMinor: template.stageAmountsMinor,
    dailyRateMinor: calculateDailyRate(template),
  };
}

/**
 * The rates for an edit of `savedDayLog`, which is null for a new day: its
 * stored rates while it keeps its template, otherwise the current rates.
 */
export function selectRates(
  template: Template,
  savedDayLog: DayLog | null,
): PayRates {
  return savedDayLog?.templateId === template.id
    ? savedDayLog.rates
    : getCurrentRates(template);
}

export function haveEqualRates(left: PayRates, right: PayRates): boolean {
  return (
    left.dailyRateMinor === right.dailyRateMinor &&
    left.stageAmountsMinor.join() === right.stageAmountsMinor.join()
  );
}

/** Whether `template` no longer has the `rates` that priced a day. */
export function haveRatesChanged(
  rates: PayRates,
  template: TemplateContent,
): boolean {
  const current = getCurrentRates(template);
  // Repeating the last amount on more rows changes what no stage pays.
  const stageIndexes = Array.from(
    { length: TEMPLATE_STAGE_COUNT_RANGE.max },
    (_, index) => index,
  );
  return (
    rates.dailyRateMinor !== current.dailyRateMinor ||
    stageIndexes.some(
      index =>
        getStageAmount(rates.stageAmountsMinor, index) !==
        getStageAmount(current.stageAmountsMinor, index),
    )
  );
}

/** A day that was not worked still earns the bonus for its stages. */
export function priceDay(
  entry: DayEntry,
  template: Pick<Template, 'id' | 'currency'>,
  rates: PayRates,
): DayLog {
  return {
    id: entry.id,
    date: entry.date,
    stageCount: entry.stageCount,
    isWorkedDay: entry.isWorkedDay,
    note: entry.note,
    templateId: template.id,
    currency: template.currency,
    rates,
    bonusMinor: calculateStageBonus(rates.stageAmountsMinor, entry.stageCount),
    dayPayMinor: entry.isWorkedDay ? rates.dailyRateMinor : 0,
  };
}
