import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProportionBar } from '../../../shared/components/ProportionBar';
import { ThemedText } from '../../../shared/components/ThemedText';
import { SPACING } from '../../../shared/theme/metrics';

type Props = { fraction: number; limitText: string; isOverLimit: boolean };

export function SaturationBar({
  fraction,
  limitText,
  isOverLimit,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <ProportionBar
        segments={[
          { fraction, color: isOverLimit ? 'dangerFill' : 'accentFill' },
        ]}
        summary={
          isOverLimit
            ? 'The target is over the solubility limit'
            : `The target is ${Math.round(fraction * 100)}% of the solubility limit`
        }
      />
      <View style={styles.labels}>
        <ThemedText
          variant={isOverLimit ? 'label' : 'caption'}
          color={isOverLimit ? 'dangerText' : 'secondaryText'}
          style={styles.start}
        >
          {isOverLimit ? `Enter ${limitText} or less.` : 'Fresh water'}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {`Limit ${limitText}`}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs + 2 },
  labels: { flexDirection: 'row', gap: SPACING.sm },
  start: { flex: 1 },
});
