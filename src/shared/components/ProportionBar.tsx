import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { ColorName } from '../theme/theme';
import { createStyleHook, useTheme } from '../theme/theme';

type BarSegment = { fraction: number; color: ColorName };

type Props = {
  /** Drawn from the left. What their fractions leave of 1 shows the track. */
  segments: BarSegment[];
  /** What the bar shows, in words. Omit it when the text beside it says so. */
  summary?: string;
  height?: number;
};

/** The view box's width, which stretches to the bar's. */
const SCALE = 1000;

export function ProportionBar({
  segments,
  summary,
  height = 8,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const getStart = (index: number): number =>
    segments.slice(0, index).reduce((sum, { fraction }) => sum + fraction, 0);
  return (
    <View
      accessible={summary !== undefined}
      role={summary === undefined ? undefined : 'img'}
      aria-label={summary}
      style={[styles.track, { borderRadius: height / 2 }]}
    >
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${SCALE} ${height}`}
        preserveAspectRatio="none"
      >
        {segments.map(({ fraction, color }, index) => (
          <Rect
            key={color}
            x={getStart(index) * SCALE}
            width={fraction * SCALE}
            height={height}
            fill={colors[color]}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: { overflow: 'hidden', backgroundColor: colors.track },
}));
