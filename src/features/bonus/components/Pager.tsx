import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { ThemedText } from '../../../shared/components/ThemedText';

export type Paging = {
  hasPrevious: boolean;
  hasNext: boolean;
  step(direction: -1 | 1): void;
};

type Props = Paging & {
  label: string;
  /** What one step is: `year`, `month`, `period`. */
  noun: string;
  isOnHeader?: boolean;
};

export function Pager({
  label,
  noun,
  hasPrevious,
  hasNext,
  step,
  isOnHeader = false,
}: Props): ReactElement {
  const color = isOnHeader ? 'headerText' : 'text';
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={`Previous ${noun}`}
        color={color}
        isDisabled={!hasPrevious}
        onPress={() => step(-1)}
      />
      <ThemedText
        role="heading"
        variant="button"
        color={color}
        style={styles.label}
      >
        {label}
      </ThemedText>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={`Next ${noun}`}
        color={color}
        isDisabled={!hasNext}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flexGrow: 1, flexShrink: 1, textAlign: 'center' },
});
