import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

const TONES = {
  info: { icon: 'info', text: 'secondaryText', tint: 'inputSurface' },
  success: { icon: 'check-circle', text: 'successText', tint: 'successTint' },
  warning: { icon: 'alert-triangle', text: 'warningText', tint: 'warningTint' },
  danger: { icon: 'alert-circle', text: 'dangerText', tint: 'dangerTint' },
} as const;

type Props = { tone?: keyof typeof TONES; title?: string; message: string };

/** An inline message. All tones but `info` are announced. */
export const Notice = memo(function Notice({
  tone = 'info',
  title,
  message,
}: Props) {
  const { colors } = useTheme();
  const { icon, text, tint } = TONES[tone];
  const isAlert = tone !== 'info';
  useAnnouncement(isAlert ? (title ?? message) : null);
  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon} size={18} color={text} />
      <View style={styles.text}>
        {title !== undefined && (
          <ThemedText variant="strong" color={text}>
            {title}
          </ThemedText>
        )}
        <ThemedText variant="caption" color={text}>
          {message}
        </ThemedText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm + 2,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
  },
  text: { flex: 1, gap: 2 },
});
