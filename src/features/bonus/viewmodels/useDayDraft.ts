import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { DayEntry, DayLog } from '../../../domain/bonus/dayLog';
import {
  getCurrentRates,
  haveRatesChanged,
  priceDay,
  selectRates,
} from '../../../domain/bonus/pricing';
import type { Template } from '../../../domain/bonus/template';
import type { DayEditorData } from './readDayEditor';

export type DayEditorSource = DayEditorData & {
  initialTemplate: Template;
  date: string;
  isWorkedDay: boolean;
};

type Draft = DayEntry & {
  templateId: string;
  /** True once the user has chosen Recalculate. */
  usesCurrentRates: boolean;
};

type DayDraft = {
  draft: Draft;
  updateDraft(change: Partial<Draft>): void;
  hasUnsavedChanges: boolean;
  isNew: boolean;
  template: Template;
  /** The draft as it would be saved. */
  dayLog: DayLog;
  /** The day is priced at stored rates that its template no longer has. */
  hasOutdatedRates: boolean;
};

export function useDayDraft(source: DayEditorSource): DayDraft {
  const [initialDayLog] = useState(source.savedDayLog);
  // The source reloads after a write, which can reprice, move or delete the log.
  const savedDayLog =
    initialDayLog && source.savedDayLog?.id === initialDayLog.id
      ? source.savedDayLog
      : initialDayLog;
  const [initialDraft] = useState<Draft>(() => ({
    id: savedDayLog?.id ?? nanoid(),
    date: source.date,
    stageCount: source.initialStageCount,
    isWorkedDay: savedDayLog?.isWorkedDay ?? source.isWorkedDay,
    note: savedDayLog?.note ?? '',
    templateId: source.initialTemplate.id,
    usesCurrentRates: false,
  }));
  const [draft, setDraft] = useState(initialDraft);
  const template =
    source.templates.find(({ id }) => id === draft.templateId) ??
    source.initialTemplate;
  const rates = draft.usesCurrentRates
    ? getCurrentRates(template)
    : selectRates(template, savedDayLog);

  return {
    draft,
    updateDraft: change => setDraft(current => ({ ...current, ...change })),
    hasUnsavedChanges: !shallowEqual(draft, initialDraft),
    isNew: savedDayLog === null,
    template,
    dayLog: priceDay({ ...draft, note: draft.note.trim() }, template, rates),
    hasOutdatedRates: haveRatesChanged(rates, template),
  };
}
