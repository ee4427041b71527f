import type { ReactElement, ReactNode } from 'react';
import { memo, useState } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/theme';
import { FONTS } from '../theme/typography';

type ChartProps = {
  /** What the picture shows, in words, for screen readers. */
  summary: string;
  height: number;
  /** Draws in points, so that text keeps its size at any `width`. */
  children: (width: number) => ReactNode;
};

/** The inner width of a panel on a small phone; used until the first layout. */
const INITIAL_WIDTH = 298;

export function Chart({ summary, height, children }: ChartProps): ReactElement {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || INITIAL_WIDTH)
      }
    >
      <Svg width="100%" height={height}>
        {children(width)}
      </Svg>
    </View>
  );
}

/** iOS picks an SVG font by weight within its family; Android, by name only. */
const BOLD_FONT_WEIGHT = Platform.OS === 'ios' ? '700' : undefined;

type ChartLabelProps = {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
  size?: number;
  isBold?: boolean;
  children: string;
};

export const ChartLabel = memo(function ChartLabel({
  x,
  y,
  anchor = 'start',
  color = 'secondaryText',
  size = 12,
  isBold = false,
  children,
}: ChartLabelProps) {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors[color]}
      fontSize={size}
      fontFamily={isBold ? FONTS.bold : FONTS.medium}
      fontWeight={isBold ? BOLD_FONT_WEIGHT : undefined}
    >
      {children}
    </SvgText>
  );
});
