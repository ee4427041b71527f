import type { ReactElement, ReactNode } from 'react';
import { Children, isValidElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

type Props = { children: ReactNode };

/** Stacks rows inside a panel, with a rule between them. */
export function RowGroup({ children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.ruled}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  // Rows bring their own vertical padding.
  group: { marginVertical: -SPACING.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
}));
