import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

const TONES = {
  accent: { fill: 'accentTint', text: 'accentText' },
  success: { fill: 'solidSuccess', text: 'onBrightFill' },
  warning: { fill: 'solidWarning', text: 'onBrightFill' },
  danger: { fill: 'solidDanger', text: 'onFill' },
} as const;

export type Badge = {
  label: string;
  tone: keyof typeof TONES;
  icon?: IconName;
};

export const StatusBadge = memo(function StatusBadge({
  label,
  tone,
  icon,
}: Badge) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <ThemedText variant="small" color={text} maxFontSizeMultiplier={1.4}>
        {label}
      </ThemedText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
