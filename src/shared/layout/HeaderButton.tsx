import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../components/Icon';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { TouchTarget } from '../components/TouchTarget';
import { FIXED_COLORS } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';

type Props = {
  icon: IconName;
  /** Shown beside the icon. Without it the button is a square. */
  label?: string;
  /** Required when there is no `label`. */
  accessibilityLabel?: string;
  /** Puts the icon after the label, as for a drop-down. */
  hasTrailingIcon?: boolean;
  onPress: () => void;
};

export const HeaderButton = memo(function HeaderButton({
  icon,
  label,
  accessibilityLabel = label,
  hasTrailingIcon = false,
  onPress,
}: Props) {
  const hasLabel = label !== undefined;
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[
        styles.button,
        hasLabel && styles.labeled,
        hasTrailingIcon && styles.reversed,
      ]}
    >
      <Icon name={icon} size={hasLabel ? 16 : 22} color="headerText" />
      {hasLabel && (
        <ThemedText
          variant="label"
          color="headerText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </ThemedText>
      )}
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    borderWidth: 1,
    borderColor: FIXED_COLORS.headerBorder,
    borderRadius: RADIUS.button,
    backgroundColor: FIXED_COLORS.headerSurface,
  },
  labeled: { flexShrink: 1, maxWidth: 220, paddingHorizontal: SPACING.md },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
});
