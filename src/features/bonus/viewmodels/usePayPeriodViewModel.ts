import type { ReactElement } from 'react';
import { useCallback } from 'react';
import { addCalendarDays } from '../../../domain/dates/calendarDate';
import type { DateRange } from '../../../domain/dates/dateRange';
import { stepPeriod } from '../../../domain/dates/dateRange';
import { useToday } from '../../../shared/hooks/useToday';
import { useDatePicker } from '../../../shared/overlays/useDatePicker';
import { createCsvFile } from '../../../shared/services/createCsvFile';
import { useRepositoryConnection } from '../../../shared/services/repositoryConnection';
import type { RepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import { useRepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import { useSharing } from '../../../shared/services/useSharing';
import { useDispatch, useSelector } from '../../../shared/state/hooks';
import { setPayPeriod } from '../../../shared/state/settingsSlice';
import type { Paging } from '../components/Pager';
import type { RangeData } from './historyQueries';
import { readRange } from './historyQueries';

type PayPeriodViewModel = {
  /** The range that `query` holds the totals of. */
  range: DateRange;
  paging: Paging;
  pickFromDate(): void;
  pickToDate(): void;
  datePickerDialog: ReactElement | null;
  query: RepositoryQuery<RangeData>;
  shareCsv(): Promise<void>;
};

const DEFAULT_PERIOD_DAY_COUNT = 14;

export function usePayPeriodViewModel(): PayPeriodViewModel {
  const dispatch = useDispatch();
  const { today, readToday } = useToday();
  const { openDatePicker, datePickerDialog } = useDatePicker();
  const { getRepository } = useRepositoryConnection();
  const { shareFile } = useSharing();
  const storedRange = useSelector(state => state.settings.payPeriod);
  const range = storedRange ?? {
    from: addCalendarDays(today, 1 - DEFAULT_PERIOD_DAY_COUNT),
    to: today,
  };
  const { from, to } = range;
  const query = useRepositoryQuery(
    useCallback(repository => readRange(repository, { from, to }), [from, to]),
  );

  function pickDate(
    title: string,
    date: string,
    createRange: (date: string) => DateRange,
  ): void {
    const maximumDate = readToday();
    openDatePicker({
      title,
      date: date < maximumDate ? date : maximumDate,
      maximumDate,
      onPick: pickedDate => dispatch(setPayPeriod(createRange(pickedDate))),
    });
  }

  return {
    range: query.data?.range ?? range,
    paging: {
      hasPrevious: true,
      hasNext: to < today,
      step: direction => dispatch(setPayPeriod(stepPeriod(range, direction))),
    },
    pickFromDate: () =>
      pickDate('First day', from, date => ({
        from: date,
        to: date > to ? date : to,
      })),
    pickToDate: () =>
      pickDate('Last day', to, date => ({
        from: date < from ? date : from,
        to: date,
      })),
    datePickerDialog,
    query,
    shareCsv: () =>
      shareFile(async () => createCsvFile(await getRepository(), range)),
  };
}
