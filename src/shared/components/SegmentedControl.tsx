import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStableHandler } from '../hooks/useStableHandler';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import type { Choice } from './RadioOption';
import { RadioOption } from './RadioOption';
import { ThemedText } from './ThemedText';

type Props<Value> = {
  label: string;
  showsLabel?: boolean;
  segments: readonly Choice<Value>[];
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
  const onSelect = useStableHandler(onChange);
  return (
    <View style={styles.container}>
      {showsLabel && (
        <ThemedText variant="label" color="secondaryText">
          {label}
        </ThemedText>
      )}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {segments.map(segment => (
          <RadioOption
            key={segment.value}
            {...segment}
            appearance="segment"
            isSelected={segment.value === value}
            onSelect={onSelect}
          />
        ))}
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
}));
