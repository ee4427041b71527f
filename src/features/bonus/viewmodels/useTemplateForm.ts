import { useCallback, useMemo, useState } from 'react';
import { nameSchema } from '../../../domain/names';
import { calculateDailyRate } from '../../../domain/bonus/pricing';
import type { TemplateContent } from '../../../domain/bonus/template';
import type { FieldDefinition } from '../../../domain/fields/FieldDefinition';
import type { NumericEntry } from '../../../domain/fields/numericEntry';
import { isEntryEmpty } from '../../../domain/fields/numericEntry';
import { findTextError } from '../../../shared/fields/findTextError';
import { formatFigure, NO_VALUE } from '../../../shared/formatting/Figure';
import type { MoneyFormat } from '../../../shared/formatting/moneyFormat';
import { createMoneyFormat } from '../../../shared/formatting/moneyFormat';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { useToast, useWithdrawUndo } from '../../../shared/overlays/ToastHost';
import type { TemplateForm } from './templateForm';
import {
  fillDown,
  getAmountLimits,
  listStageEntries,
  readSalary,
  readStageAmounts,
  readTemplateContent,
} from './templateForm';

type StageRowState = {
  entry: NumericEntry;
  error: string | undefined;
  runningTotal: string;
};

export type TemplateFormState = {
  form: TemplateForm;
  setForm(change: (form: TemplateForm) => TemplateForm): void;
  updateForm(change: Partial<TemplateForm>): void;
  hasUnsavedChanges: boolean;
  nameError: string | undefined;
  baseSalaryField: FieldDefinition;
  workDaysError: string | undefined;
  dayPayText: string;
  stageRows: StageRowState[];
  setStageAmount(index: number, entry: NumericEntry): void;
  /** The row that "Fill down" copies: the one last focused. */
  fillSourceIndex: number;
  setFillSourceIndex(index: number): void;
  canFillDown: boolean;
  fillStagesDown(): void;
  hasInvalidFields: boolean;
  /** Shows the errors of untouched fields too. Null when there is any. */
  submitForm(): TemplateContent | null;
};

function listRunningTotals(
  amountsMinor: (number | null)[],
  money: MoneyFormat,
): string[] {
  const totals: string[] = [];
  let totalMinor: number | null = 0;
  for (const amountMinor of amountsMinor) {
    totalMinor =
      totalMinor === null || amountMinor === null
        ? null
        : totalMinor + amountMinor;
    totals.push(formatFigure(money.createShortFigure('Total', totalMinor)));
  }
  return totals;
}

export function useTemplateForm(
  createInitialForm: () => TemplateForm,
  otherNames: string[],
): TemplateFormState {
  const numberFormat = useNumberFormat();
  const showToast = useToast();
  const [initialForm] = useState(createInitialForm);
  const [form, setFormState] = useState(initialForm);
  const withdrawUndo = useWithdrawUndo();
  const setForm = useCallback(
    (change: (form: TemplateForm) => TemplateForm) => {
      withdrawUndo();
      setFormState(change);
    },
    [withdrawUndo],
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [focusedStageIndex, setFillSourceIndex] = useState(0);
  const { currency } = form;
  const money = createMoneyFormat(currency, numberFormat);

  const name = form.name.trim();
  const isNameTaken = name !== initialForm.name && otherNames.includes(name);
  const nameError = isNameTaken
    ? 'Another template has this name.'
    : findTextError(nameSchema, name);
  const content = nameError === undefined ? readTemplateContent(form) : null;
  const salary = readSalary(form);
  const stageAmountsMinor = readStageAmounts(form);
  const runningTotals = listRunningTotals(stageAmountsMinor, money);
  const fillSourceIndex =
    focusedStageIndex < form.stageCount ? focusedStageIndex : 0;
  const requireEntry = (
    entry: NumericEntry,
    message: string,
  ): string | undefined =>
    hasSubmitted && isEntryEmpty(entry) ? message : undefined;

  const baseSalaryField = useMemo(
    () => ({ ...getAmountLimits(currency), label: 'Base salary' }),
    [currency],
  );
  const setStageAmount = useCallback(
    (stageIndex: number, entry: NumericEntry) =>
      setForm(current => ({
        ...current,
        stageAmounts: current.stageAmounts.map((amount, index) =>
          index === stageIndex ? entry : amount,
        ),
      })),
    [setForm],
  );
  const updateForm = (change: Partial<TemplateForm>): void =>
    setForm(current => ({ ...current, ...change }));

  return {
    form,
    setForm,
    updateForm,
    // Typing a value back to what was saved is no change.
    hasUnsavedChanges:
      content === null
        ? form !== initialForm
        : JSON.stringify(content) !==
          JSON.stringify(readTemplateContent(initialForm)),
    nameError: hasSubmitted || name !== '' ? nameError : undefined,
    baseSalaryField,
    workDaysError: requireEntry(form.workDays, 'Enter the work days.'),
    dayPayText: salary ? money.format(calculateDailyRate(salary)) : NO_VALUE,
    stageRows: listStageEntries(form).map((entry, index) => ({
      entry,
      error: requireEntry(entry, 'Enter an amount, or 0.'),
      runningTotal: runningTotals[index] ?? NO_VALUE,
    })),
    setStageAmount,
    fillSourceIndex,
    setFillSourceIndex,
    canFillDown:
      fillSourceIndex < form.stageCount - 1 &&
      stageAmountsMinor[fillSourceIndex] !== null,
    fillStagesDown() {
      setForm(current => fillDown(current, fillSourceIndex));
      showToast({
        message: `Copied stage ${fillSourceIndex + 1} to the stages below`,
        onUndo: () => setForm(() => form),
      });
    },
    hasInvalidFields: hasSubmitted && content === null,
    submitForm() {
      setHasSubmitted(true);
      return content;
    },
  };
}
