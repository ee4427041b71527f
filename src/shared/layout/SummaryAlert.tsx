import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { FIXED_COLORS } from '../theme/colors';
import { SPACING } from '../theme/metrics';

type Props = { title: string; message: string; isCompact: boolean };

export function SummaryAlert({
  title,
  message,
  isCompact,
}: Props): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View accessible role="alert" style={[StyleSheet.absoluteFill, styles.box]}>
      <Icon name="alert-triangle" size={isCompact ? 22 : 32} color="onFill" />
      <View style={styles.text}>
        <ThemedText variant="title" color="onFill" maxFontSizeMultiplier={1.2}>
          {title}
        </ThemedText>
        {!isCompact && (
          <ThemedText color="onFill" maxFontSizeMultiplier={1.2}>
            {message}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: FIXED_COLORS.solidDanger,
  },
  text: { flex: 1, gap: 2 },
});
