import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { ThemedText } from './ThemedText';

type Side = { label: string; text: string; note?: string };

type Props = { before: Side; after: Side };

/** Two versions of one record, one above the other. */
export function Comparison({ before, after }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {[before, after].map(({ label, text, note }, index) => (
        <View
          key={label}
          accessible
          style={[styles.side, index > 0 && styles.ruled]}
        >
          <ThemedText variant="caption" color="secondaryText">
            {label}
          </ThemedText>
          <ThemedText variant="strong">{text}</ThemedText>
          {Boolean(note) && (
            <ThemedText variant="caption" numberOfLines={2}>
              {note}
            </ThemedText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  box: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.inputSurface,
  },
  side: { gap: 2, paddingVertical: SPACING.sm + 2 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.track },
}));
