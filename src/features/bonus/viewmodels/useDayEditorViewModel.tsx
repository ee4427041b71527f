import type { ReactElement } from 'react';
import type { DayLog } from '../../../domain/bonus/dayLog';
import { noteSchema } from '../../../domain/bonus/dayLog';
import { listBonusTerms } from '../../../domain/bonus/pricing';
import { calculateTotalPay } from '../../../domain/bonus/totals';
import { addCalendarDays } from '../../../domain/dates/calendarDate';
import { formatDate } from '../../../domain/dates/dateLabels';
import { Comparison } from '../../../shared/components/Comparison';
import type { SaveState } from '../../../shared/components/SaveFooter';
import { findTextError } from '../../../shared/fields/findTextError';
import { describeDayLog } from '../../../shared/formatting/describeDayLog';
import { describeTemplate } from '../../../shared/formatting/describeTemplate';
import type { MoneyFormat } from '../../../shared/formatting/moneyFormat';
import { createMoneyFormat } from '../../../shared/formatting/moneyFormat';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { useDiscardGuard } from '../../../shared/hooks/useDiscardGuard';
import { useToday } from '../../../shared/hooks/useToday';
import type { Summary } from '../../../shared/layout/Summary';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useToast } from '../../../shared/overlays/ToastHost';
import { useDatePicker } from '../../../shared/overlays/useDatePicker';
import { useDialogs } from '../../../shared/overlays/useDialogs';
import { useRepositoryWrite } from '../../../shared/services/useRepositoryWrite';
import type { DayEditorSource } from './useDayDraft';
import { useDayDraft } from './useDayDraft';

type RelativeDay = 'today' | 'yesterday';

type DayEditorViewModel = ReturnType<typeof useDayDraft> & {
  summary: Summary;
  bonusBreakdown: string;
  noteError: string | undefined;
  relativeDay: RelativeDay | null;
  setRelativeDay(day: RelativeDay): void;
  pickDate(): void;
  datePickerDialog: ReactElement | null;
  pickTemplate(): Promise<void>;
  isPastDate: boolean;
  saveState: SaveState;
  saveDay(): Promise<void>;
  saveAndOpenNextDay(): Promise<void>;
  deleteDay(): Promise<void>;
};

/** `$100 + $150 + 3 × $200` */
function describeBonus(
  { rates, stageCount }: DayLog,
  money: MoneyFormat,
): string {
  const terms = listBonusTerms(rates.stageAmountsMinor, stageCount).map(
    term => {
      const amount = money.formatShort(term.amountMinor);
      return term.stageCount === 1
        ? amount
        : `${term.stageCount}\u00a0×\u00a0${amount}`;
    },
  );
  return terms.join(' + ') || 'No stage bonus';
}

function resolveRelativeDay(day: RelativeDay, today: string): string {
  return day === 'today' ? today : addCalendarDays(today, -1);
}

export function useDayEditorViewModel(
  source: DayEditorSource,
): DayEditorViewModel {
  const navigation = useStackNavigation();
  const numberFormat = useNumberFormat();
  const { today, readToday } = useToday();
  const { confirm, choose } = useDialogs();
  const { openDatePicker, datePickerDialog } = useDatePicker();
  const showToast = useToast();
  const { write, isWriting, hasFailed } = useRepositoryWrite();
  const dayDraft = useDayDraft(source);
  const { draft, updateDraft, dayLog } = dayDraft;
  const leaveScreen = useDiscardGuard(dayDraft.hasUnsavedChanges);
  const money = createMoneyFormat(dayLog.currency, numberFormat);
  const noteError = findTextError(noteSchema, dayLog.note);
  const dateLabel = formatDate(draft.date, 'weekday');

  function confirmReplacement(existingDayLog: DayLog): Promise<boolean> {
    return confirm({
      title: 'Replace this day?',
      message: `${dateLabel} already has a log. A date can have only one.`,
      details: (
        <Comparison
          before={{
            label: 'Already logged',
            text: describeDayLog(existingDayLog, numberFormat),
            note: existingDayLog.note,
          }}
          after={{
            label: 'Replace with',
            text: describeDayLog(dayLog, numberFormat),
            note: dayLog.note,
          }}
        />
      ),
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  /** Resolves to true once the log is stored. */
  async function storeDayLog(replacedDayLog?: DayLog): Promise<boolean> {
    if (noteError !== undefined) {
      return false;
    }
    // A new entry takes over the id of the log that it replaces, so that an
    // older export still matches that day and a restore cannot pay it twice.
    const id = dayDraft.isNew && replacedDayLog ? replacedDayLog.id : dayLog.id;
    const result = await write(repository =>
      repository.saveDayLog(
        { ...dayLog, id },
        { replaceExisting: replacedDayLog !== undefined },
      ),
    );
    if (result.status !== 'done') {
      return false;
    }
    if (result.value.status === 'dateClash') {
      const { existingDayLog } = result.value;
      return (
        (await confirmReplacement(existingDayLog)) &&
        storeDayLog(existingDayLog)
      );
    }
    showToast({ message: `Saved ${dateLabel}` });
    return true;
  }

  return {
    ...dayDraft,
    summary: {
      main: money.createFigure('Total for the day', calculateTotalPay(dayLog)),
      details: [
        money.createShortFigure('Stage bonus', dayLog.bonusMinor),
        money.createShortFigure('Day pay', dayLog.dayPayMinor),
      ],
    },
    bonusBreakdown: describeBonus(dayLog, money),
    noteError,
    relativeDay:
      (['today', 'yesterday'] as const).find(
        day => resolveRelativeDay(day, today) === draft.date,
      ) ?? null,
    setRelativeDay: day =>
      updateDraft({ date: resolveRelativeDay(day, readToday()) }),
    pickDate: () =>
      openDatePicker({
        title: 'Date',
        date: draft.date,
        maximumDate: readToday(),
        onPick: date => updateDraft({ date }),
      }),
    datePickerDialog,
    async pickTemplate() {
      const templateId = await choose('Template', {
        options: source.templates
          .filter(
            ({ id, archivedAt }) =>
              archivedAt === null || id === source.initialTemplate.id,
          )
          .map(template => ({
            value: template.id,
            label: template.name,
            description: describeTemplate(template, numberFormat),
            isSelected: template.id === draft.templateId,
          })),
      });
      if (templateId !== undefined) {
        updateDraft({ templateId });
      }
    },
    isPastDate: draft.date < today,
    saveState: {
      isSaving: isWriting,
      hasFailed,
      hasInvalidFields: noteError !== undefined,
    },
    async saveDay() {
      if (await storeDayLog()) {
        leaveScreen();
      }
    },
    async saveAndOpenNextDay() {
      if (await storeDayLog()) {
        const date = addCalendarDays(draft.date, 1);
        leaveScreen(() =>
          navigation.replace('DayEditor', {
            date,
            mode: 'edit',
            isWorkedDay: draft.isWorkedDay,
          }),
        );
      }
    },
    async deleteDay() {
      const savedDateLabel = formatDate(source.date, 'weekday');
      const isConfirmed = await confirm({
        title: 'Delete this day?',
        message: `${savedDateLabel} will be removed from your totals.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      const result = await write(repository =>
        repository.deleteDayLog(draft.id),
      );
      if (result.status === 'done') {
        showToast({ message: `Deleted ${savedDateLabel}` });
        leaveScreen();
      }
    },
  };
}
