import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Totals } from '../../../domain/bonus/totals';
import { Icon } from '../../../shared/components/Icon';
import { Panel } from '../../../shared/components/Panel';
import { RowGroup } from '../../../shared/components/RowGroup';
import { ThemedText } from '../../../shared/components/ThemedText';
import { TouchTarget } from '../../../shared/components/TouchTarget';
import { formatCount } from '../../../shared/formatting/formatCount';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { SPACING } from '../../../shared/theme/metrics';
import { describeTotals, TotalsBlock } from './TotalsBlock';

type Props = {
  title: string;
  /** One entry per currency. They are never added together. */
  totals: Totals[];
  onPress?: () => void;
};

export function PeriodPanel({ title, totals, onPress }: Props): ReactElement {
  const numberFormat = useNumberFormat();
  const workedDayCount = totals.reduce(
    (sum, entry) => sum + entry.workedDayCount,
    0,
  );
  const panel = (
    <Panel>
      <View style={styles.heading}>
        <ThemedText variant="title" style={styles.title}>
          {title}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {`${formatCount(workedDayCount, 'day')} worked`}
        </ThemedText>
        {onPress && <Icon name="chevron-right" />}
      </View>
      <RowGroup>
        {totals.map(entry => (
          <TotalsBlock key={entry.currency} totals={entry} />
        ))}
      </RowGroup>
    </Panel>
  );
  if (!onPress) {
    return panel;
  }
  const descriptions = totals.map(entry => describeTotals(entry, numberFormat));
  return (
    <TouchTarget
      aria-label={[title, ...descriptions].join('. ')}
      onPress={onPress}
    >
      {panel}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});
