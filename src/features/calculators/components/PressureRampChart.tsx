import type { ReactElement } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { Chart, ChartLabel } from '../../../shared/components/Chart';
import { useTheme } from '../../../shared/theme/theme';

export type PressureRamp = {
  isRise: boolean;
  /** Both fractions run from 0 on clean fluid to 1 at the last step. */
  points: { concentrationFraction: number; changeFraction: number }[];
  concentrationText: string;
  changeText: string;
};

const HEIGHT = 112;
const TOP_Y = 22;
const BOTTOM_Y = 86;
const MARKER_RADIUS = 5;

/** Surface pressure against concentration, measured from clean fluid. */
export function PressureRampChart({
  isRise,
  points,
  concentrationText,
  changeText,
}: PressureRamp): ReactElement {
  const { colors } = useTheme();
  const [cleanY, endY] = isRise ? [BOTTOM_Y, TOP_Y] : [TOP_Y, BOTTOM_Y];
  const changeLabel = `${isRise ? '+' : '−'}${changeText} at ${concentrationText}`;
  const getLabelY = (y: number): number => (y === TOP_Y ? y - 10 : y + 21);
  return (
    <Chart
      height={HEIGHT}
      summary={`Surface pressure ${isRise ? 'rises' : 'drops'} by ${changeText} as sand ramps to ${concentrationText}`}
    >
      {width => {
        const endX = width - MARKER_RADIUS;
        const line = `M${points
          .map(
            ({ concentrationFraction, changeFraction }) =>
              `${concentrationFraction * endX} ${cleanY + changeFraction * (endY - cleanY)}`,
          )
          .join('L')}`;
        return (
          <>
            <Path d={`${line}V${cleanY}Z`} fill={colors.accentTint} />
            <Line
              x1={0}
              x2={endX}
              y1={cleanY}
              y2={cleanY}
              stroke={colors.secondaryText}
              strokeDasharray="4 3"
            />
            <Path
              d={line}
              fill="none"
              stroke={colors.accentFill}
              strokeWidth={3}
            />
            <Circle
              cx={endX}
              cy={endY}
              r={MARKER_RADIUS}
              fill={colors.accentFill}
            />
            <ChartLabel x={0} y={getLabelY(cleanY)}>
              Surface pressure on clean fluid
            </ChartLabel>
            <ChartLabel
              x={width}
              y={getLabelY(endY)}
              anchor="end"
              size={13}
              color="text"
              isBold
            >
              {changeLabel}
            </ChartLabel>
          </>
        );
      }}
    </Chart>
  );
}
