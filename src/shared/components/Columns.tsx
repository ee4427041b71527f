import type { ReactElement, ReactNode } from 'react';
import { Children, isValidElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme/metrics';

type Props = { children: ReactNode };

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Equal-width columns, which stack when the system text size is large. */
export function Columns({ children }: Props): ReactElement {
  const isStacked =
    useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={!isStacked && styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm + 2 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
