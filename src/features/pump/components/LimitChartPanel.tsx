import type { ReactElement } from 'react';
import { Fragment, memo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { shallowEqual } from 'react-redux';
import type { LimitPoint } from '../../../domain/pump/chartSeries';
import { listLimitSeries } from '../../../domain/pump/chartSeries';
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
  selectGaugeStatus,
  selectGearNumber,
  selectJobMaximum,
  selectOperatingPoint,
  selectPressureLimit,
  selectTreatingPressure,
} from '../viewmodels/pumpSelectors';
import { usePressureFormat } from '../viewmodels/usePressureFormat';
import {
  createPlot,
  OperatingPointMarker,
  PLOT_HEIGHT,
  PlotAxes,
} from './plot';

type Props = { profile: PumpProfile };

type MarkerProps = Props & {
  getCoordinates: (point: LimitPoint) => { x: number; y: number };
};

/** The only part of the chart that follows engine speed and pressure. */
function LimitMarkers({
  profile,
  getCoordinates,
}: MarkerProps): ReactElement | null {
  const { colors } = useTheme();
  const point = useSelector(
    state => selectOperatingPoint(state, profile),
    shallowEqual,
  );
  const limitPsi = useSelector(
    state => selectPressureLimit(state, profile)?.limitPsi,
  );
  const pressurePsi = useSelector(selectTreatingPressure);
  const isOverLimit = useSelector(
    state => selectGaugeStatus(state, profile) === 'overLimit',
  );
  if (point === null || limitPsi === undefined) {
    return null;
  }
  const rateBpm = calculatePumpRate(point);
  const limit = getCoordinates({ rateBpm, limitPsi });
  return (
    <>
      <Circle
        cx={limit.x}
        cy={limit.y}
        r={5}
        fill={colors.surface}
        stroke={colors.accentText}
        strokeWidth={2.5}
      />
      {pressurePsi !== null && (
        <OperatingPointMarker
          {...getCoordinates({ rateBpm, limitPsi: pressurePsi })}
          fill={isOverLimit ? colors.dangerFill : colors.sand}
        />
      )}
    </>
  );
}

type Position = { x: number; y: number };

function createLinePath(positions: Position[]): string {
  return `M${positions.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

function createAreaPath(positions: Position[], baseY: number): string {
  return `${createLinePath(positions)}V${baseY}H${positions[0]?.x}Z`;
}

export const LimitChartPanel = memo(function LimitChartPanel({
  profile,
}: Props) {
  const { colors } = useTheme();
  const format = useResultFormat('pump');
  const { unit, symbol, formatPressure } = usePressureFormat();
  const selectedGear = useSelector(state => selectGearNumber(state, profile));
  const jobMaxPressurePsi = useSelector(state => selectJobMaximum(state).value);
  const { rate } = QUANTITIES;
  const toDisplayRate = (rateBpm: number): number =>
    convertUnit(rateBpm, 'bpm', format.getUnit(rate));
  const toDisplayPressure = (pressurePsi: number): number =>
    convertUnit(pressurePsi, 'psi', unit);
  const series = listLimitSeries({ profile, jobMaxPressurePsi }).map(
    ({ gearNumber, points }) => ({
      gearNumber,
      points,
      topSpeed: points.reduce((fastest, point) =>
        point.rateBpm > fastest.rateBpm ? point : fastest,
      ),
    }),
  );
  const summaries = series.map(
    ({ gearNumber, topSpeed }) =>
      `gear ${gearNumber} ${formatPressure(topSpeed.limitPsi)} ${symbol} at ${format.formatWithUnit(topSpeed.rateBpm, rate)}`,
  );

  return (
    <Panel title="Pressure limit by rate" icon="trending-down">
      <Chart
        height={PLOT_HEIGHT}
        summary={`Pressure limit against rate: ${summaries.join(', ')}.`}
      >
        {width => {
          const plot = createPlot(width, {
            minX: 0,
            maxX: toDisplayRate(
              Math.max(...series.map(({ topSpeed }) => topSpeed.rateBpm)),
            ),
            maxY: toDisplayPressure(profile.ironRatingPsi),
          });
          const getCoordinates: MarkerProps['getCoordinates'] = ({
            rateBpm,
            limitPsi,
          }) => ({
            x: plot.getX(toDisplayRate(rateBpm)),
            y: Math.max(plot.getY(toDisplayPressure(limitPsi)), plot.top - 8),
          });
          return (
            <>
              {series.map(({ gearNumber, points }) => (
                <Path
                  key={gearNumber}
                  d={createAreaPath(points.map(getCoordinates), plot.base)}
                  fill={colors.accentFill}
                  fillOpacity={gearNumber === selectedGear ? 0.3 : 0.06}
                />
              ))}
              <PlotAxes
                plot={plot}
                xTitle={format.getSymbol(rate)}
                yTitle={symbol}
              />
              {series.map(({ gearNumber, points, topSpeed }) => {
                const isSelected = gearNumber === selectedGear;
                const end = getCoordinates(topSpeed);
                return (
                  <Fragment key={gearNumber}>
                    <Path
                      d={createLinePath(points.map(getCoordinates))}
                      fill="none"
                      stroke={
                        isSelected ? colors.accentText : colors.secondaryText
                      }
                      strokeWidth={isSelected ? 3.5 : 1.5}
                      strokeOpacity={isSelected ? 1 : 0.55}
                    />
                    <ChartLabel
                      x={end.x + 5}
                      y={end.y - 6}
                      color={isSelected ? 'accentText' : 'secondaryText'}
                      isBold={isSelected}
                    >
                      {String(gearNumber)}
                    </ChartLabel>
                  </Fragment>
                );
              })}
              <LimitMarkers profile={profile} getCoordinates={getCoordinates} />
            </>
          );
        }}
      </Chart>
      <ThemedText variant="caption" color="secondaryText">
        Each block is what one gear can hold, from idle to top speed. The ring
        is the limit now, and the dot is your treating pressure.
      </ThemedText>
    </Panel>
  );
});
