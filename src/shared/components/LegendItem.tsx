import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/theme';
import { ThemedText } from './ThemedText';

type Props = { label: string; color: ColorName };

export const LegendItem = memo(function LegendItem({ label, color }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.item}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <ThemedText variant="caption" color="secondaryText">
        {label}
      </ThemedText>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
