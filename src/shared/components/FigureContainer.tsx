import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../formatting/Figure';
import { describeFigure } from '../formatting/Figure';
import { TOUCH_TARGET_SIZE } from '../theme/metrics';
import { TouchTarget } from './TouchTarget';

type Props = {
  figure: Figure;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Reads a figure out as one phrase, and cycles its unit when tapped. */
export function FigureContainer({
  figure,
  style,
  children,
}: Props): ReactElement {
  const label = describeFigure(figure);
  return figure.onCycleUnit ? (
    <TouchTarget
      aria-label={label}
      accessibilityHint="Changes the unit"
      onPress={figure.onCycleUnit}
      style={style}
    >
      {children}
    </TouchTarget>
  ) : (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.box, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
