import type { ReactElement } from 'react';
import { Notice } from '../../../shared/components/Notice';
import { QueryStatus } from '../../../shared/components/QueryStatus';
import type { RepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import type { RangeData } from '../viewmodels/historyQueries';
import { DayListPanel } from './DayListPanel';
import { NoDaysState } from './NoDaysState';
import { PeriodPanel } from './PeriodPanel';

type Props = { query: RepositoryQuery<RangeData> };

/** The totals and the days of a month or a pay period. */
export function RangeDetails({ query }: Props): ReactElement {
  if (!query.data) {
    return <QueryStatus query={query} />;
  }
  const { totals, dayLogs } = query.data;
  if (totals.length === 0) {
    return <NoDaysState message="Nothing was logged between these dates." />;
  }
  return (
    <>
      <PeriodPanel title="Total" totals={totals} />
      {dayLogs ? (
        <DayListPanel dayLogs={dayLogs} />
      ) : (
        <Notice message="This period is too long to list by day. The CSV has every day." />
      )}
    </>
  );
}
