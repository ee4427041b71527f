import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { LARGE_TOUCH_TARGET_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createStyleHook, useTheme } from '../theme/theme';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

type Props = {
  label: string;
  /** Replaces `label` for screen readers when it needs more context. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function ActionButton({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = variant === 'secondary' ? 'text' : 'onFill';
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={19} color={color} />}
      <ThemedText variant="button" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    minHeight: LARGE_TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  primary: { backgroundColor: colors.accentFill },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: { backgroundColor: colors.solidDanger },
  label: { flexShrink: 1, textAlign: 'center' },
}));
