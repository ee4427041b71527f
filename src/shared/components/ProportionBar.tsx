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
      <Svg width="100%" height={height}>
        {segments.map(({ fraction, color }, index) => (
          <Rect
            key={color}
            x={formatPercent(getStart(index))}
            width={formatPercent(fraction)}
            height={height}
            fill={colors[color]}
          />
        ))}
      </Svg>
    </View>
  );
}

function formatPercent(fraction: number): string {
  return `${(Math.min(Math.max(fraction, 0), 1) * 100).toFixed(2)}%`;
}

const useStyles = createStyleHook(colors => ({
  track: { overflow: 'hidden', backgroundColor: colors.track },
}));
