import type { ReactElement } from 'react';
import { QueryStatus } from '../../../shared/components/QueryStatus';
import { HeaderButton } from '../../../shared/layout/HeaderButton';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import { NoDaysState } from '../components/NoDaysState';
import { PeriodPanel } from '../components/PeriodPanel';
import { readYears } from '../viewmodels/historyQueries';

export function HistoryScreen({
  navigation,
}: ScreenProps<'History'>): ReactElement {
  const query = useRepositoryQuery(readYears);
  return (
    <ScreenLayout
      title="History"
      actions={
        <HeaderButton
          icon="calendar"
          label="Pay period"
          onPress={() => navigation.navigate('PayPeriod')}
        />
      }
    >
      {!query.data && <QueryStatus query={query} />}
      {query.data?.length === 0 && <NoDaysState />}
      {query.data?.map(({ key: year, totals }) => (
        <PeriodPanel
          key={year}
          title={String(year)}
          totals={totals}
          onPress={() => navigation.navigate('HistoryYear', { year })}
        />
      ))}
    </ScreenLayout>
  );
}
