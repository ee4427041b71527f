import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStableHandler } from '../hooks/useStableHandler';
import { SPACING } from '../theme/metrics';
import type { Choice } from './RadioOption';
import { RadioOption } from './RadioOption';

type Props<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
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
  const onSelect = useStableHandler(onChange);
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {choices.map(choice => (
        <RadioOption
          key={choice.value}
          {...choice}
          appearance="chip"
          isSelected={choice.value === value}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
});
