import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

export type LinkButtonProps = {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Replaces `label` for screen readers when it needs more context. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Lets the touch target extend into the panel's bottom padding. */
  isAtPanelEnd?: boolean;
};

/** A text button in the accent color, for a panel's secondary actions. */
export const LinkButton = memo(function LinkButton({
  label,
  icon,
  onPress,
  accessibilityLabel = label,
  isDisabled,
  isAtPanelEnd,
}: LinkButtonProps) {
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isAtPanelEnd && styles.atPanelEnd]}
    >
      <Icon name={icon} size={16} color="accentText" />
      <ThemedText variant="strong" color="accentText" style={styles.label}>
        {label}
      </ThemedText>
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    flexShrink: 1,
    gap: SPACING.xs + 2,
  },
  atPanelEnd: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  label: { flexShrink: 1 },
});
