import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';
import { ON_TARGET_BAND_PERCENT } from '../../../domain/calculators/auger';
import { Chart, ChartLabel } from '../../../shared/components/Chart';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useTheme } from '../../../shared/theme/theme';

export type Deviation = {
  /** Negative under the target. */
  percent: number;
  isOnTarget: boolean;
  advice: string;
};

const HEIGHT = 46;
const BAR_Y = 12;
const MARKER_RADIUS = 10;
/** A larger deviation rests at the end of the scale. */
const SCALE_PERCENT = 15;

export function DeviationMeter({
  percent,
  isOnTarget,
  advice,
}: Deviation): ReactElement {
  const { colors } = useTheme();
  const clampedPercent = Math.min(
    Math.max(percent, -SCALE_PERCENT),
    SCALE_PERCENT,
  );
  const side = percent < 0 ? 'under' : 'over';
  return (
    <>
      <Chart
        height={HEIGHT}
        summary={`Delivered concentration is ${isOnTarget ? 'on' : side} target`}
      >
        {width => {
          const center = width / 2;
          const pointsPerPercent = (center - MARKER_RADIUS - 2) / SCALE_PERCENT;
          const halfBand = ON_TARGET_BAND_PERCENT * pointsPerPercent;
          return (
            <>
              <Rect
                x={0}
                y={BAR_Y - 5}
                width={width}
                height={10}
                rx={5}
                fill={colors.track}
              />
              <Rect
                x={center - halfBand}
                y={BAR_Y - 5}
                width={halfBand * 2}
                height={10}
                fill={colors.successFill}
              />
              <Circle
                cx={center + clampedPercent * pointsPerPercent}
                cy={BAR_Y}
                r={MARKER_RADIUS}
                fill={isOnTarget ? colors.successFill : colors.warningFill}
                stroke={colors.surface}
                strokeWidth={3}
              />
              <ChartLabel x={0} y={HEIGHT - 5}>
                Under
              </ChartLabel>
              <ChartLabel x={center} y={HEIGHT - 5} anchor="middle">
                {`Target ±${ON_TARGET_BAND_PERCENT}%`}
              </ChartLabel>
              <ChartLabel x={width} y={HEIGHT - 5} anchor="end">
                Over
              </ChartLabel>
            </>
          );
        }}
      </Chart>
      <ThemedText
        variant="strong"
        color={isOnTarget ? 'successText' : 'warningText'}
      >
        {advice}
      </ThemedText>
    </>
  );
}
