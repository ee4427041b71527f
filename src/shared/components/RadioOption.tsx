import type { ReactElement } from 'react';
import { memo } from 'react';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

export type Choice<Value> = {
  value: Value;
  label: string;
  accessibilityLabel?: string;
};

type Props<Value> = Choice<Value> & {
  appearance: 'segment' | 'chip';
  isSelected: boolean;
  onSelect: (value: Value) => void;
};

function UnmemoizedRadioOption<Value>({
  value,
  label,
  accessibilityLabel = label,
  appearance,
  isSelected,
  onSelect,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const isChip = appearance === 'chip';
  const idleColor = isChip ? 'accentText' : 'secondaryText';
  return (
    <TouchTarget
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onSelect(value)}
      style={[styles[appearance], isSelected && styles.selected]}
    >
      <ThemedText
        variant={isChip ? 'label' : 'smallFigure'}
        color={isSelected ? 'onFill' : idleColor}
        shrinksToFit={!isChip}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

/** One option of a `SegmentedControl` or of `ChoiceChips`. */
export const RadioOption = memo(
  UnmemoizedRadioOption,
) as typeof UnmemoizedRadioOption;

const useStyles = createStyleHook(colors => ({
  segment: { flex: 1, minWidth: 0, borderRadius: RADIUS.chip },
  chip: {
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.accentTint,
  },
  selected: { backgroundColor: colors.accentFill },
  label: { textAlign: 'center' },
}));
