import type { ReactElement } from 'react';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Rect } from 'react-native-svg';
import type { MonthTotals } from '../../../domain/bonus/totals';
import { calculateTotalPay } from '../../../domain/bonus/totals';
import { getYear, listMonths } from '../../../domain/dates/calendarDate';
import { formatMonth } from '../../../domain/dates/dateLabels';
import { toMinorUnits } from '../../../domain/money/amounts';
import { listAxisTicks } from '../../../domain/numbers/axisScale';
import { Chart, ChartLabel } from '../../../shared/components/Chart';
import { LegendItem } from '../../../shared/components/LegendItem';
import { Panel } from '../../../shared/components/Panel';
import type { MoneyFormat } from '../../../shared/formatting/moneyFormat';
import { SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import type { Paging } from './Pager';
import { Pager } from './Pager';

type Props = {
  selectedMonth: string;
  currency: string;
  money: MoneyFormat;
  monthTotals: MonthTotals[];
  paging: Paging;
};

const HEIGHT = 150;
const TOP_Y = 26;
const BASE_Y = 128;
const AXIS_WIDTH = 38;
const MAX_BAR_WIDTH = 28;
const SEGMENT_GAP = 1.5;
/** The top of the axis in a year with no pay, in major units. */
const EMPTY_AXIS_AMOUNT = 1000;

export function MonthlyChartPanel({
  selectedMonth,
  currency,
  money,
  monthTotals,
  paging,
}: Props): ReactElement {
  const { colors } = useTheme();
  const year = getYear(selectedMonth);
  const maxPayMinor = Math.max(0, ...monthTotals.map(calculateTotalPay));
  const ticks = listAxisTicks(
    maxPayMinor || toMinorUnits(EMPTY_AXIS_AMOUNT, currency),
    3,
  );
  const getHeight = (amountMinor: number): number =>
    ((BASE_Y - TOP_Y) * amountMinor) / Math.max(...ticks);
  const monthSummaries = monthTotals.map(
    totals =>
      `${formatMonth(totals.month, 'name')} ${money.formatShort(calculateTotalPay(totals))}`,
  );

  function drawMonth(
    month: string,
    centerX: number,
    barWidth: number,
  ): ReactElement {
    const totals = monthTotals.find(candidate => candidate.month === month);
    const dayPayHeight = getHeight(totals?.dayPayMinor ?? 0);
    const bonusHeight = getHeight(totals?.bonusMinor ?? 0);
    const bar = { x: centerX - barWidth / 2, width: barWidth, rx: 3 };
    const isSelected = month === selectedMonth;
    return (
      <Fragment key={month}>
        <Rect
          {...bar}
          y={BASE_Y - dayPayHeight}
          height={dayPayHeight}
          fill={colors.secondSeries}
        />
        <Rect
          {...bar}
          y={BASE_Y - dayPayHeight - bonusHeight - SEGMENT_GAP}
          height={bonusHeight}
          fill={colors.accentFill}
        />
        <ChartLabel
          x={centerX}
          y={HEIGHT - 4}
          anchor="middle"
          color={isSelected ? 'accentText' : 'secondaryText'}
          isBold={isSelected}
        >
          {formatMonth(month, 'initial')}
        </ChartLabel>
      </Fragment>
    );
  }

  return (
    <Panel>
      <View style={styles.heading}>
        <Pager label={String(year)} noun="year" {...paging} />
        <View style={styles.legend}>
          <LegendItem label="Bonus" color="accentFill" />
          <LegendItem label="Day pay" color="secondSeries" />
        </View>
      </View>
      <Chart
        height={HEIGHT}
        summary={`Pay by month in ${year}, ${currency}: ${monthSummaries.join(', ') || 'no days logged'}`}
      >
        {width => {
          const slotWidth = (width - AXIS_WIDTH) / 12;
          const barWidth = Math.min(slotWidth * 0.68, MAX_BAR_WIDTH);
          return (
            <>
              <ChartLabel x={0} y={11} isBold>
                {currency}
              </ChartLabel>
              {ticks.map(tick => {
                const y = BASE_Y - getHeight(tick);
                return (
                  <Fragment key={tick}>
                    <Line
                      x1={AXIS_WIDTH}
                      x2={width}
                      y1={y}
                      y2={y}
                      stroke={colors.border}
                    />
                    <ChartLabel x={0} y={y + 4}>
                      {money.formatCompact(tick)}
                    </ChartLabel>
                  </Fragment>
                );
              })}
              {listMonths(year).map((month, index) =>
                drawMonth(
                  month,
                  AXIS_WIDTH + (index + 0.5) * slotWidth,
                  barWidth,
                ),
              )}
            </>
          );
        }}
      </Chart>
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: -SPACING.md,
    marginVertical: -SPACING.sm - 2,
  },
  legend: { flexDirection: 'row', gap: SPACING.md },
});
