import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { ThemedText } from '../../../shared/components/ThemedText';
import { TouchTarget } from '../../../shared/components/TouchTarget';
import type { Figure } from '../../../shared/formatting/Figure';
import { NO_VALUE } from '../../../shared/formatting/Figure';
import { SPACING } from '../../../shared/theme/metrics';

type Props = { figure: Figure; isFromUnit: boolean; onPress: () => void };

export function ConversionRow({
  figure,
  isFromUnit,
  onPress,
}: Props): ReactElement {
  const color = isFromUnit ? 'accentText' : 'text';
  const text = figure.text ?? NO_VALUE;
  return (
    <TouchTarget
      role="radio"
      aria-label={`${figure.unit}: ${text}`}
      aria-checked={isFromUnit}
      accessibilityHint="Converts from this unit"
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isFromUnit ? 'check-circle' : 'circle'}
        size={18}
        color={isFromUnit ? 'accentText' : 'secondaryText'}
      />
      <ThemedText color={color}>{figure.unit}</ThemedText>
      <ThemedText
        variant="figure"
        color={color}
        shrinksToFit
        style={styles.value}
      >
        {text}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  value: { flex: 1, textAlign: 'right' },
});
