import type { ReactElement, ReactNode } from 'react';
import { useEffect, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { View } from 'react-native';

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

export const DOUBLE_TAP_WINDOW_MS = 450;

/**
 * Absorbs touches just after it mounts. Otherwise the second half of a double
 * tap lands on a button that the first half made appear, such as Replace.
 */
export function DoubleTapGuard({ style, children }: Props): ReactElement {
  const [isGuarding, setIsGuarding] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View pointerEvents={isGuarding ? 'box-only' : 'auto'} style={style}>
      {children}
    </View>
  );
}
