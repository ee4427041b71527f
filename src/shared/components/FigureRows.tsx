import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Figure } from '../formatting/Figure';
import { SPACING } from '../theme/metrics';
import { FigureContainer } from './FigureContainer';
import { FigureValue } from './FigureValue';
import { RowGroup } from './RowGroup';
import { ThemedText } from './ThemedText';

type Props = { figures: Figure[] };

/** Results inside a panel: each label at the left, its value at the right. */
export function FigureRows({ figures }: Props): ReactElement {
  return (
    <RowGroup>
      {figures.map((figure, index) => (
        <FigureContainer key={index} figure={figure} style={styles.row}>
          <ThemedText style={styles.label}>{figure.label}</ThemedText>
          <FigureValue figure={figure} variant="figure" />
        </FigureContainer>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1, minWidth: 72 },
});
