import type { ReactElement } from 'react';
import { ActionButton } from '../../../shared/components/ActionButton';
import { ChoiceChips } from '../../../shared/components/ChoiceChips';
import { QueryStatus } from '../../../shared/components/QueryStatus';
import { HeaderButton } from '../../../shared/layout/HeaderButton';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { CalendarPanel } from '../components/CalendarPanel';
import { FirstScheduleState } from '../components/FirstScheduleState';
import { MonthlyChartPanel } from '../components/MonthlyChartPanel';
import { useBonusHomeViewModel } from '../viewmodels/useBonusHomeViewModel';

export function BonusHomeScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { query, earnings, logToday } = useBonusHomeViewModel();
  return (
    <ScreenLayout
      isTab
      title="Bonus"
      summary={earnings?.summary}
      actions={
        <>
          <HeaderButton
            icon="layers"
            label="Templates"
            onPress={() => navigation.navigate('Templates')}
          />
          <HeaderButton
            icon="clock"
            label="History"
            onPress={() => navigation.navigate('History')}
          />
        </>
      }
    >
      {!query.data && <QueryStatus query={query} />}
      {query.data && !earnings && <FirstScheduleState />}
      {earnings && (
        <>
          <ActionButton label="Log today" icon="plus" onPress={logToday} />
          {earnings.currencies.length > 1 && (
            <ChoiceChips
              label="Currency"
              choices={earnings.currencies.map(code => ({
                value: code,
                label: code,
              }))}
              value={earnings.currency}
              onChange={earnings.setCurrency}
            />
          )}
          <MonthlyChartPanel
            selectedMonth={earnings.month}
            currency={earnings.currency}
            money={earnings.money}
            monthTotals={earnings.monthTotals}
            paging={earnings.yearPaging}
          />
          <CalendarPanel
            month={earnings.month}
            today={earnings.today}
            dayLogs={earnings.dayLogs}
            paging={earnings.monthPaging}
            onSelectDate={date =>
              navigation.navigate('DayEditor', { date, mode: 'edit' })
            }
          />
        </>
      )}
    </ScreenLayout>
  );
}
