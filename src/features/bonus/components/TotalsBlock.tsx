import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Totals } from '../../../domain/bonus/totals';
import { calculateTotalPay } from '../../../domain/bonus/totals';
import type { NumberFormat } from '../../../domain/numbers/numberFormat';
import { ProportionBar } from '../../../shared/components/ProportionBar';
import { StatusBadge } from '../../../shared/components/StatusBadge';
import { ThemedText } from '../../../shared/components/ThemedText';
import { formatCount } from '../../../shared/formatting/formatCount';
import { createMoneyFormat } from '../../../shared/formatting/moneyFormat';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { LegendItem } from '../../../shared/components/LegendItem';
import { SPACING } from '../../../shared/theme/metrics';

export function describeTotals(
  totals: Totals,
  numberFormat: NumberFormat,
): string {
  const { format, formatShort } = createMoneyFormat(
    totals.currency,
    numberFormat,
  );
  return [
    `${totals.currency} total ${format(calculateTotalPay(totals))}`,
    formatCount(totals.stageCount, 'stage'),
    `bonus ${formatShort(totals.bonusMinor)}`,
    `day pay ${formatShort(totals.dayPayMinor)}`,
  ].join(', ');
}

/** One currency's total, split into bonus and day pay. */
export function TotalsBlock({ totals }: { totals: Totals }): ReactElement {
  const numberFormat = useNumberFormat();
  const money = createMoneyFormat(totals.currency, numberFormat);
  const totalMinor = calculateTotalPay(totals);
  const getFraction = (amountMinor: number): number =>
    totalMinor === 0 ? 0 : amountMinor / totalMinor;

  return (
    <View
      accessible
      role="group"
      aria-label={describeTotals(totals, numberFormat)}
      style={styles.block}
    >
      <View style={styles.totalRow}>
        <StatusBadge label={totals.currency} tone="accent" />
        <ThemedText variant="figure" shrinksToFit style={styles.total}>
          {money.format(totalMinor)}
        </ThemedText>
      </View>
      <ProportionBar
        segments={[
          { fraction: getFraction(totals.bonusMinor), color: 'accentFill' },
          { fraction: getFraction(totals.dayPayMinor), color: 'secondSeries' },
        ]}
      />
      <View style={styles.parts}>
        <View style={styles.stages}>
          <ThemedText variant="caption" color="secondaryText">
            Stages
          </ThemedText>
          <ThemedText variant="smallFigure">
            {numberFormat.formatFixed(totals.stageCount, 0)}
          </ThemedText>
        </View>
        <View style={styles.bonus}>
          <LegendItem label="Bonus" color="accentFill" />
          <ThemedText variant="smallFigure" shrinksToFit>
            {money.createShortFigure('Bonus', totals.bonusMinor).text}
          </ThemedText>
        </View>
        <View style={styles.dayPay}>
          <LegendItem label="Day pay" color="secondSeries" />
          <ThemedText variant="smallFigure" shrinksToFit>
            {money.createShortFigure('Day pay', totals.dayPayMinor).text}
          </ThemedText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, paddingVertical: SPACING.md },
  totalRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  total: { flex: 1, textAlign: 'right' },
  parts: { flexDirection: 'row', gap: SPACING.sm },
  stages: { minWidth: '20%' },
  bonus: { flexGrow: 1, flexShrink: 1 },
  dayPay: { flexShrink: 1, alignItems: 'flex-end' },
});
