import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';

type Props = { children: ReactNode };

/** The translucent card inside the header. */
export function HeaderSurface({ children }: Props): ReactElement {
  return <View style={styles.surface}>{children}</View>;
}

const styles = StyleSheet.create({
  surface: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.md + 2,
    borderWidth: 1,
    borderColor: FIXED_COLORS.headerBorder,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.headerSurface,
  },
});
