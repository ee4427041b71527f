import type { ReactElement } from 'react';
import { useCallback } from 'react';
import { formatMonth } from '../../../domain/dates/dateLabels';
import { getMonthRange } from '../../../domain/dates/dateRange';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import { RangeDetails } from '../components/RangeDetails';
import { readRange } from '../viewmodels/historyQueries';

export function HistoryMonthScreen({
  route,
}: ScreenProps<'HistoryMonth'>): ReactElement {
  const { month } = route.params;
  const query = useRepositoryQuery(
    useCallback(
      repository => readRange(repository, getMonthRange(month)),
      [month],
    ),
  );
  return (
    <ScreenLayout title={formatMonth(month)} subtitle="History by day">
      <RangeDetails query={query} />
    </ScreenLayout>
  );
}
