import type { ReactElement } from 'react';
import type { DayLog } from '../../../domain/bonus/dayLog';
import { calculateTotalPay } from '../../../domain/bonus/totals';
import { formatDate } from '../../../domain/dates/dateLabels';
import { ListRow } from '../../../shared/components/ListRow';
import { Panel } from '../../../shared/components/Panel';
import { RowGroup } from '../../../shared/components/RowGroup';
import { describeWork } from '../../../shared/formatting/describeDayLog';
import { createMoneyFormat } from '../../../shared/formatting/moneyFormat';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';

export function DayListPanel({ dayLogs }: { dayLogs: DayLog[] }): ReactElement {
  const navigation = useStackNavigation();
  const numberFormat = useNumberFormat();
  return (
    <Panel title="Days" icon="calendar">
      <RowGroup>
        {dayLogs.map(dayLog => (
          <ListRow
            key={dayLog.id}
            title={formatDate(dayLog.date, 'weekday')}
            subtitle={[describeWork(dayLog), dayLog.note]
              .filter(Boolean)
              .join(' · ')}
            subtitleLineCount={2}
            value={createMoneyFormat(dayLog.currency, numberFormat).format(
              calculateTotalPay(dayLog),
            )}
            onPress={() =>
              navigation.navigate('DayEditor', {
                date: dayLog.date,
                mode: 'edit',
              })
            }
          />
        ))}
      </RowGroup>
    </Panel>
  );
}
