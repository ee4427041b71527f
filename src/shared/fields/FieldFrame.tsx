import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../components/ThemedText';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { LARGE_TOUCH_TARGET_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

type Props = {
  /** Omit it when the row already labels the field. */
  label?: string;
  error?: string;
  children: ReactNode;
};

/** The label above a control and the error below it. */
export function FieldFrame({ label, error, children }: Props): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      {label !== undefined && (
        <ThemedText variant="label" color="secondaryText">
          {label}
        </ThemedText>
      )}
      {children}
      {error !== undefined && (
        <ThemedText role="alert" variant="label" color="dangerText">
          {error}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: SPACING.xs + 2 } });

/** The box of a text or select field. */
export const useFieldBoxStyles = createStyleHook(colors => ({
  box: {
    minHeight: LARGE_TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
    backgroundColor: colors.inputSurface,
  },
  focused: { borderColor: colors.accentFill },
  invalid: { borderColor: colors.dangerFill },
}));
