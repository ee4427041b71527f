import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../../shared/components/Icon';
import { Icon } from '../../../shared/components/Icon';
import { ThemedText } from '../../../shared/components/ThemedText';
import { TouchTarget } from '../../../shared/components/TouchTarget';
import { SPACING } from '../../../shared/theme/metrics';

type Props = {
  icon: IconName;
  label: string;
  value: string;
  onPress: () => void;
};

/** A labeled value that opens its picker. */
export function ValueRow({ icon, label, value, onPress }: Props): ReactElement {
  return (
    <TouchTarget
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon name={icon} size={18} color="accentText" />
      <ThemedText>{label}</ThemedText>
      <ThemedText variant="strong" style={styles.value}>
        {value}
      </ThemedText>
      <Icon name="chevron-right" />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  value: { flex: 1, textAlign: 'right' },
});
