import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

export type Segment<Value> = {
  value: Value;
  label: string;
  accessibilityLabel?: string;
};

type Props<Value> = {
  label: string;
  showsLabel?: boolean;
  segments: readonly Segment<Value>[];
  /** Null selects no segment. */
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  showsLabel = false,
  segments,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {showsLabel && (
        <ThemedText variant="label" color="secondaryText">
          {label}
        </ThemedText>
      )}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {segments.map(segment => {
          const isSelected = segment.value === value;
          return (
            <TouchTarget
              key={segment.value}
              role="radio"
              aria-label={segment.accessibilityLabel ?? segment.label}
              aria-checked={isSelected}
              onPress={() => onChange(segment.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <ThemedText
                variant="smallFigure"
                color={isSelected ? 'onFill' : 'secondaryText'}
                shrinksToFit
              >
                {segment.label}
              </ThemedText>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: { gap: SPACING.xs + 2 },
  track: {
    flexDirection: 'row',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
    backgroundColor: colors.inputSurface,
  },
  segment: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    borderRadius: RADIUS.chip,
  },
  selected: { backgroundColor: colors.accentFill },
}));
