import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Figure } from '../formatting/Figure';
import { NO_VALUE } from '../formatting/Figure';
import type { TextVariant } from '../theme/typography';
import { FONTS, TYPOGRAPHY } from '../theme/typography';
import { ThemedText } from './ThemedText';

type Props = { figure: Figure; variant: TextVariant; isOnHeader?: boolean };

/** A figure's digits and unit on one line that shrinks to fit. */
export function FigureValue({
  figure,
  variant,
  isOnHeader = false,
}: Props): ReactElement {
  const isLarge = (TYPOGRAPHY[variant].fontSize ?? 0) >= 28;
  return (
    <ThemedText
      variant={variant}
      color={isOnHeader ? 'headerText' : 'text'}
      shrinksToFit
      style={styles.value}
    >
      {figure.text ?? NO_VALUE}
      {figure.text !== null && figure.unit !== '' && (
        <ThemedText
          variant="smallFigure"
          color={isOnHeader ? 'headerUnit' : 'secondaryText'}
          maxFontSizeMultiplier={1.4}
          style={isLarge ? styles.largeUnit : styles.unit}
        >
          {` ${figure.unit}`}
        </ThemedText>
      )}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
  unit: { fontFamily: FONTS.medium, fontSize: 13 },
  largeUnit: { fontSize: 16 },
});
