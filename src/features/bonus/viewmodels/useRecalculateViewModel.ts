import type { ReactElement } from 'react';
import { useCallback, useState } from 'react';
import type { RecalculationPreview } from '../../../domain/bonus/recalculation';
import { previewRecalculation } from '../../../domain/bonus/recalculation';
import { calculateTotalPay } from '../../../domain/bonus/totals';
import { getFirstDate, getMonth } from '../../../domain/dates/calendarDate';
import { ALL_DATES } from '../../../domain/dates/dateRange';
import type { NumberFormat } from '../../../domain/numbers/numberFormat';
import type { SaveState } from '../../../shared/components/SaveFooter';
import type { Figure } from '../../../shared/formatting/Figure';
import { formatCount } from '../../../shared/formatting/formatCount';
import { createMoneyFormat } from '../../../shared/formatting/moneyFormat';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { useCloseScreen } from '../../../shared/navigation/useCloseScreen';
import { useToday } from '../../../shared/hooks/useToday';
import { useToast } from '../../../shared/overlays/ToastHost';
import { useDatePicker } from '../../../shared/overlays/useDatePicker';
import type { RepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import { useRepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import { useRepositoryWrite } from '../../../shared/services/useRepositoryWrite';
import type { Repository } from '../../../storage/Repository';

type Recalculation = RecalculationPreview & {
  templateName: string;
  fromDate: string;
};

type RecalculateViewModel = {
  query: RepositoryQuery<Recalculation>;
  fromDate: string;
  pickFromDate(): void;
  datePickerDialog: ReactElement | null;
  /** Null until the preview for `fromDate` has loaded. */
  preview: { dayCount: number; figures: Figure[] } | null;
  saveState: SaveState;
  applyRecalculation(): Promise<void>;
};

async function readRecalculation(
  repository: Repository,
  templateId: string,
  fromDate: string,
): Promise<Recalculation> {
  const template = (await repository.listTemplates()).find(
    ({ id }) => id === templateId,
  );
  if (!template) {
    throw new Error(`No template has templateId ${templateId}`);
  }
  const dayLogs = await repository.listDayLogs({
    from: fromDate,
    to: ALL_DATES.to,
  });
  return {
    ...previewRecalculation(template, dayLogs, fromDate),
    templateName: template.name,
    fromDate,
  };
}

function listFigures(
  { before, after }: Recalculation,
  numberFormat: NumberFormat,
): Figure[] {
  const money = createMoneyFormat(after.currency, numberFormat);
  const changeMinor = calculateTotalPay(after) - calculateTotalPay(before);
  return [
    {
      label: 'Days that change',
      text: numberFormat.formatFixed(after.dayCount, 0),
      unit: '',
    },
    money.createFigure('Total before', calculateTotalPay(before)),
    money.createFigure('Total after', calculateTotalPay(after)),
    money.createFigure(
      changeMinor < 0 ? 'Decrease' : 'Increase',
      Math.abs(changeMinor),
    ),
  ];
}

export function useRecalculateViewModel(
  templateId: string,
): RecalculateViewModel {
  const numberFormat = useNumberFormat();
  const { today, readToday } = useToday();
  const { openDatePicker, datePickerDialog } = useDatePicker();
  const { write, isWriting, hasFailed } = useRepositoryWrite();
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const [fromDate, setFromDate] = useState(getFirstDate(getMonth(today)));
  const query = useRepositoryQuery(
    useCallback(
      repository => readRecalculation(repository, templateId, fromDate),
      [fromDate, templateId],
    ),
  );
  const recalculation = query.data?.fromDate === fromDate ? query.data : null;

  return {
    query,
    fromDate,
    pickFromDate: () =>
      openDatePicker({
        title: 'Recalculate from',
        date: fromDate,
        maximumDate: readToday(),
        onPick: setFromDate,
      }),
    datePickerDialog,
    preview: recalculation && {
      dayCount: recalculation.repricedDayLogs.length,
      figures: listFigures(recalculation, numberFormat),
    },
    saveState: { isSaving: isWriting, hasFailed },
    async applyRecalculation() {
      const dayLogs = recalculation?.repricedDayLogs ?? [];
      const result = await write(repository => repository.saveDayLogs(dayLogs));
      if (result.status === 'done') {
        showToast({
          message: `Recalculated ${formatCount(dayLogs.length, 'day')}`,
        });
        closeScreen();
      }
    },
  };
}
