import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatDateRange } from '../../../domain/dates/dateLabels';
import { countDays } from '../../../domain/dates/dateRange';
import { Panel } from '../../../shared/components/Panel';
import { RowGroup } from '../../../shared/components/RowGroup';
import { formatCount } from '../../../shared/formatting/formatCount';
import { HeaderButton } from '../../../shared/layout/HeaderButton';
import { HeaderSurface } from '../../../shared/layout/HeaderSurface';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import { SPACING } from '../../../shared/theme/metrics';
import { Pager } from '../components/Pager';
import { RangeDetails } from '../components/RangeDetails';
import { ValueRow } from '../components/ValueRow';
import { usePayPeriodViewModel } from '../viewmodels/usePayPeriodViewModel';

export function PayPeriodScreen(): ReactElement {
  const viewModel = usePayPeriodViewModel();
  const { range } = viewModel;
  return (
    <ScreenLayout
      title="Pay period"
      subtitle={formatCount(countDays(range), 'day')}
      actions={
        <HeaderButton
          icon="share"
          label="CSV"
          accessibilityLabel="Share as CSV"
          onPress={viewModel.shareCsv}
        />
      }
      headerContent={
        <HeaderSurface>
          <View style={styles.pager}>
            <Pager
              label={formatDateRange(range)}
              noun="period"
              isOnHeader
              {...viewModel.paging}
            />
          </View>
        </HeaderSurface>
      }
    >
      <Panel>
        <RowGroup>
          <ValueRow
            icon="calendar"
            label="First day"
            value={formatDate(range.from)}
            onPress={viewModel.pickFromDate}
          />
          <ValueRow
            icon="calendar"
            label="Last day"
            value={formatDate(range.to)}
            onPress={viewModel.pickToDate}
          />
        </RowGroup>
      </Panel>
      <RangeDetails query={viewModel.query} />
      {viewModel.datePickerDialog}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -SPACING.md, marginVertical: 2 },
});
