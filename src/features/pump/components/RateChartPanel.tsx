import type { ReactElement } from 'react';
import { Fragment, memo } from 'react';
import { Line } from 'react-native-svg';
import { shallowEqual } from 'react-redux';
import type { RatePoint } from '../../../domain/pump/chartSeries';
import { listRateSeries } from '../../../domain/pump/chartSeries';
import { getGear } from '../../../domain/pump/operatingPoint';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import { calculatePumpRate } from '../../../domain/pump/pumpRate';
import { QUANTITIES } from '../../../domain/units/quantities';
import { convertUnit } from '../../../domain/units/units';
import { Chart, ChartLabel } from '../../../shared/components/Chart';
import { Panel } from '../../../shared/components/Panel';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useResultFormat } from '../../../shared/formatting/useResultFormat';
import { useSelector } from '../../../shared/state/hooks';
import { useTheme } from '../../../shared/theme/theme';
import {
  selectGearNumber,
  selectOperatingPoint,
} from '../viewmodels/pumpSelectors';
import {
  createPlot,
  OperatingPointMarker,
  PLOT_HEIGHT,
  PlotAxes,
} from './plot';

type Props = { profile: PumpProfile };

type MarkerProps = Props & {
  getCoordinates: (point: RatePoint) => { x: number; y: number };
};

/** The only part of the chart that follows engine speed. */
function RateMarker({
  profile,
  getCoordinates,
}: MarkerProps): ReactElement | null {
  const { colors } = useTheme();
  const point = useSelector(
    state => selectOperatingPoint(state, profile),
    shallowEqual,
  );
  return (
    point && (
      <OperatingPointMarker
        {...getCoordinates({
          engineRpm: point.engineRpm,
          rateBpm: calculatePumpRate(point),
        })}
        fill={colors.sand}
      />
    )
  );
}

export const RateChartPanel = memo(function RateChartPanel({ profile }: Props) {
  const { colors } = useTheme();
  const format = useResultFormat('pump');
  const selectedGear = useSelector(state => selectGearNumber(state, profile));
  const { rate, speed } = QUANTITIES;
  const toDisplayRate = (rateBpm: number): number =>
    convertUnit(rateBpm, 'bpm', format.getUnit(rate));
  const series = listRateSeries(profile);
  const { lockupRpm } = getGear(profile, selectedGear);
  const lockupText = format.formatWithUnit(lockupRpm, speed);
  const topRates = series.map(
    ({ gearNumber, maximum }) =>
      `gear ${gearNumber} ${format.formatWithUnit(maximum.rateBpm, rate)}`,
  );

  return (
    <Panel title="Rate by gear" icon="trending-up">
      <Chart
        height={PLOT_HEIGHT}
        summary={`Rate against engine speed. Lockup at ${lockupText}. Top rates: ${topRates.join(', ')}.`}
      >
        {width => {
          const plot = createPlot(width, {
            minX: profile.idleRpm,
            maxX: profile.maxEngineRpm,
            maxY: toDisplayRate(
              Math.max(...series.map(({ maximum }) => maximum.rateBpm)),
            ),
          });
          const getCoordinates: MarkerProps['getCoordinates'] = ({
            engineRpm,
            rateBpm,
          }) => ({
            x: plot.getX(engineRpm),
            y: plot.getY(toDisplayRate(rateBpm)),
          });
          const connect = (from: RatePoint, to: RatePoint) => {
            const [start, end] = [getCoordinates(from), getCoordinates(to)];
            return { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
          };
          const lockupX = plot.getX(lockupRpm);
          const labelYs = spreadLabels(
            series.map(({ maximum }) => getCoordinates(maximum).y + 4),
          );
          return (
            <>
              <PlotAxes
                plot={plot}
                xTitle="Engine RPM"
                yTitle={format.getSymbol(rate)}
              />
              <Line
                x1={lockupX}
                x2={lockupX}
                y1={plot.top - 8}
                y2={plot.base}
                stroke={colors.successFill}
                strokeWidth={1.5}
              />
              <ChartLabel
                x={Math.min(Math.max(lockupX, 120), width - 60)}
                y={11}
                anchor="middle"
                color="successText"
              >
                {`Lockup ${lockupText}`}
              </ChartLabel>
              {series.map(({ gearNumber, idle, lockup, maximum }, index) => {
                const isSelected = gearNumber === selectedGear;
                const stroke = isSelected
                  ? { stroke: colors.accentText, strokeWidth: 3.5 }
                  : {
                      stroke: colors.secondaryText,
                      strokeWidth: 1.5,
                      strokeOpacity: 0.55,
                    };
                return (
                  <Fragment key={gearNumber}>
                    <Line
                      {...connect(idle, lockup)}
                      {...stroke}
                      strokeDasharray="5 4"
                    />
                    <Line {...connect(lockup, maximum)} {...stroke} />
                    <ChartLabel
                      x={plot.right + 6}
                      y={labelYs[index] ?? 0}
                      color={isSelected ? 'accentText' : 'secondaryText'}
                      isBold={isSelected}
                    >
                      {String(gearNumber)}
                    </ChartLabel>
                  </Fragment>
                );
              })}
              <RateMarker profile={profile} getCoordinates={getCoordinates} />
            </>
          );
        }}
      </Chart>
      <ThemedText variant="caption" color="secondaryText">
        The dot is where the pump is now. Dashed lines are in converter, where
        slip makes the real rate lower.
      </ThemedText>
    </Panel>
  );
});

const MIN_LABEL_SPACING = 11;

/** Moves labels up, lowest first, until none overlaps the one below it. */
function spreadLabels(labelYs: number[]): number[] {
  const spreadYs: number[] = [];
  for (const y of labelYs) {
    spreadYs.push(
      Math.min(y, (spreadYs.at(-1) ?? Infinity) - MIN_LABEL_SPACING),
    );
  }
  return spreadYs;
}
