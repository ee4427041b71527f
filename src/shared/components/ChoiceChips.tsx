import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import type { Segment } from './SegmentedControl';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

type Props<Value> = {
  label: string;
  choices: readonly Segment<Value>[];
  /** Null selects no chip. */
  value: Value | null;
  onChange: (value: Value) => void;
};

/** A wrapping row of shortcuts or categories, with the current one filled. */
export function ChoiceChips<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <TouchTarget
            key={choice.value}
            role="radio"
            aria-label={choice.accessibilityLabel ?? choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <ThemedText
              variant="label"
              color={isSelected ? 'onFill' : 'accentText'}
              style={styles.label}
            >
              {choice.label}
            </ThemedText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.accentTint,
  },
  label: { textAlign: 'center' },
  selected: { backgroundColor: colors.accentFill },
}));
