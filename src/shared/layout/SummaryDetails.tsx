import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureContainer } from '../components/FigureContainer';
import { FigureValue } from '../components/FigureValue';
import { ThemedText } from '../components/ThemedText';
import type { Figure } from '../formatting/Figure';
import { formatFigure } from '../formatting/Figure';
import { SPACING } from '../theme/metrics';

type Props = { figures: Figure[]; isOnHeader?: boolean };

/** Figures longer than this in total use a smaller size, to stay on one line. */
const MAX_FULL_SIZE_LENGTH = 28;

/** Labeled figures side by side. They wrap when they are too long to fit. */
export function SummaryDetails({
  figures,
  isOnHeader = false,
}: Props): ReactElement {
  const minWidth = `${Math.floor(84 / figures.length)}%` as const;
  const isLong =
    figures.map(formatFigure).join('').length > MAX_FULL_SIZE_LENGTH;
  return (
    <View style={styles.row}>
      {figures.map((figure, index) => (
        <FigureContainer
          key={index}
          figure={figure}
          style={[styles.figure, { minWidth }]}
        >
          <ThemedText
            variant="caption"
            color={isOnHeader ? 'headerSecondaryText' : 'secondaryText'}
            maxFontSizeMultiplier={1.3}
          >
            {figure.label}
          </ThemedText>
          <FigureValue
            figure={figure}
            variant={isLong ? 'smallFigure' : 'figure'}
            isOnHeader={isOnHeader}
          />
        </FigureContainer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
