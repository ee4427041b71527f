import type { DayLog } from './dayLog';
import { getCurrentRates, haveRatesChanged, priceDay } from './pricing';
import type { Template } from './template';
import { sumDayLogs, type Totals } from './totals';

export type RecalculationPreview = {
  /** The logs whose rates were out of date, repriced and ready to save. */
  repricedDayLogs: DayLog[];
  /** Totals of those logs only. */
  before: Totals;
  after: Totals;
};

/** Reprices the `dayLogs` that use `template` and are on or after `fromDate`. */
export function previewRecalculation(
  template: Template,
  dayLogs: DayLog[],
  fromDate: string,
): RecalculationPreview {
  const outdatedDayLogs = dayLogs.filter(
    dayLog =>
      dayLog.templateId === template.id &&
      dayLog.date >= fromDate &&
      haveRatesChanged(dayLog.rates, template),
  );
  const rates = getCurrentRates(template);
  const repricedDayLogs = outdatedDayLogs.map(dayLog =>
    priceDay(dayLog, template, rates),
  );
  return {
    repricedDayLogs,
    before: sumDayLogs(outdatedDayLogs, template.currency),
    after: sumDayLogs(repricedDayLogs, template.currency),
  };
}
