import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ThemedText } from '../../../shared/components/ThemedText';
import { SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';

export type PressureRamp = {
  isRise: boolean;
  /** Both fractions run from 0 on clean fluid to 1 at the last step. */
  points: { concentrationFraction: number; changeFraction: number }[];
  concentrationText: string;
  changeText: string;
};

const VIEW_WIDTH = 300;
const HEIGHT = 68;
const TOP_Y = 2;
const BOTTOM_Y = HEIGHT - TOP_Y;

/** Memoized, because the curve's shape does not depend on the depth. */
const Curve = memo(function Curve({
  line,
  cleanY,
}: {
  line: string;
  cleanY: number;
}) {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${VIEW_WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path d={`${line}V${cleanY}Z`} fill={colors.accentTint} />
      <Path
        d={`M0 ${cleanY}H${VIEW_WIDTH}`}
        stroke={colors.secondaryText}
        strokeDasharray="4 3"
      />
      <Path d={line} fill="none" stroke={colors.accentFill} strokeWidth={3} />
    </Svg>
  );
});

/** Surface pressure against concentration, measured from clean fluid. */
export function PressureRampChart({
  isRise,
  points,
  concentrationText,
  changeText,
}: PressureRamp): ReactElement {
  const [cleanY, endY] = isRise ? [BOTTOM_Y, TOP_Y] : [TOP_Y, BOTTOM_Y];
  const positions = points.map(
    ({ concentrationFraction, changeFraction }) =>
      `${(concentrationFraction * VIEW_WIDTH).toFixed(1)} ${(cleanY + changeFraction * (endY - cleanY)).toFixed(1)}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Surface pressure ${isRise ? 'rises' : 'drops'} by ${changeText} as sand ramps to ${concentrationText}`}
      style={[styles.chart, isRise && styles.rising]}
    >
      <ThemedText variant="small" color="secondaryText">
        Surface pressure on clean fluid
      </ThemedText>
      <Curve line={`M${positions.join('L')}`} cleanY={cleanY} />
      <ThemedText variant="label" style={styles.change}>
        {`${isRise ? '+' : '−'}${changeText} at ${concentrationText}`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  rising: { flexDirection: 'column-reverse' },
  change: { textAlign: 'right' },
});
