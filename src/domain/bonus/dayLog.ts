import { createTextSchema } from '../names';

export const LOGGED_STAGE_COUNT_RANGE = { min: 0, max: 99 } as const;
const MAX_NOTE_LENGTH = 500;

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

/** The rates that price a day, in integer minor units. */
export type PayRates = {
  stageAmountsMinor: number[];
  dailyRateMinor: number;
};

/** The part of a log that the user enters. */
export type DayEntry = {
  id: string;
  /** Local `YYYY-MM-DD`. At most one log has a given date. */
  date: string;
  stageCount: number;
  isWorkedDay: boolean;
  note: string;
};

export type DayLog = DayEntry & {
  templateId: string;
  /** Always equal to the template's currency. */
  currency: string;
  /** Copied from the template, so that later edits to it reprice nothing. */
  rates: PayRates;
  bonusMinor: number;
  dayPayMinor: number;
};
