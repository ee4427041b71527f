import type { ReactElement } from 'react';
import { Fragment } from 'react';
import { Circle, Line } from 'react-native-svg';
import { listAxisTicks } from '../../../domain/numbers/axisScale';
import { ChartLabel } from '../../../shared/components/Chart';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { useTheme } from '../../../shared/theme/theme';

export const PLOT_HEIGHT = 230;
const TOP_Y = 26;
const BASE_Y = 190;
const LEFT_X = 48;
const RIGHT_MARGIN = 20;
const MAX_TICK_INTERVAL_COUNT = 5;

/** The coordinate system of a transmission chart, in display units. */
type Plot = {
  xTicks: number[];
  yTicks: number[];
  left: number;
  right: number;
  top: number;
  base: number;
  getX(value: number): number;
  getY(value: number): number;
};

type Extent = { minX: number; maxX: number; maxY: number };

export function createPlot(width: number, { minX, maxX, maxY }: Extent): Plot {
  const right = width - RIGHT_MARGIN;
  const yTicks = listAxisTicks(maxY || 1, MAX_TICK_INTERVAL_COUNT);
  return {
    xTicks: listAxisTicks(maxX, MAX_TICK_INTERVAL_COUNT).filter(
      tick => tick >= minX && tick <= maxX,
    ),
    yTicks,
    left: LEFT_X,
    right,
    top: TOP_Y,
    base: BASE_Y,
    getX: value =>
      LEFT_X + ((right - LEFT_X) * (value - minX)) / (maxX - minX || 1),
    getY: value => BASE_Y - ((BASE_Y - TOP_Y) * value) / Math.max(...yTicks),
  };
}

type AxesProps = { plot: Plot; xTitle: string; yTitle: string };

export function PlotAxes({ plot, xTitle, yTitle }: AxesProps): ReactElement {
  const { colors } = useTheme();
  const { formatTrimmed } = useNumberFormat();
  return (
    <>
      <ChartLabel x={0} y={11} isBold>
        {yTitle}
      </ChartLabel>
      {plot.yTicks.map(tick => (
        <Fragment key={tick}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={plot.getY(tick)}
            y2={plot.getY(tick)}
            stroke={colors.border}
          />
          <ChartLabel x={plot.left - 6} y={plot.getY(tick) + 4} anchor="end">
            {formatTrimmed(tick)}
          </ChartLabel>
        </Fragment>
      ))}
      {plot.xTicks.map(tick => (
        <ChartLabel
          key={tick}
          x={plot.getX(tick)}
          y={plot.base + 17}
          anchor="middle"
        >
          {formatTrimmed(tick)}
        </ChartLabel>
      ))}
      <ChartLabel
        x={(plot.left + plot.right) / 2}
        y={PLOT_HEIGHT - 4}
        anchor="middle"
        isBold
      >
        {xTitle}
      </ChartLabel>
    </>
  );
}

type MarkerProps = { x: number; y: number; fill: string };

export function OperatingPointMarker({
  x,
  y,
  fill,
}: MarkerProps): ReactElement {
  return (
    <Circle
      cx={x}
      cy={y}
      r={7}
      fill={fill}
      stroke={useTheme().colors.surface}
      strokeWidth={2.5}
    />
  );
}
