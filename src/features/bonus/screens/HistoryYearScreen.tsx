import type { ReactElement } from 'react';
import { useCallback } from 'react';
import { formatMonth } from '../../../domain/dates/dateLabels';
import { QueryStatus } from '../../../shared/components/QueryStatus';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import { NoDaysState } from '../components/NoDaysState';
import { PeriodPanel } from '../components/PeriodPanel';
import { readYear } from '../viewmodels/historyQueries';

export function HistoryYearScreen({
  navigation,
  route,
}: ScreenProps<'HistoryYear'>): ReactElement {
  const { year } = route.params;
  const query = useRepositoryQuery(
    useCallback(repository => readYear(repository, year), [year]),
  );
  const { data } = query;
  return (
    <ScreenLayout title={String(year)} subtitle="History by month">
      {!data && <QueryStatus query={query} />}
      {data?.months.length === 0 && <NoDaysState />}
      {data && data.months.length > 1 && (
        <PeriodPanel title="Whole year" totals={data.totals} />
      )}
      {data?.months.map(({ key: month, totals }) => (
        <PeriodPanel
          key={month}
          title={formatMonth(month, 'name')}
          totals={totals}
          onPress={() => navigation.navigate('HistoryMonth', { month })}
        />
      ))}
    </ScreenLayout>
  );
}
