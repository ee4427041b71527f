import type { ReactElement } from 'react';
import { memo } from 'react';
import { Text, View } from 'react-native';
import {
  SHRINK_PROPS,
  ThemedText,
} from '../../../shared/components/ThemedText';
import { TouchTarget } from '../../../shared/components/TouchTarget';
import { RADIUS, SPACING } from '../../../shared/theme/metrics';
import { createStyleHook } from '../../../shared/theme/theme';
import { TYPOGRAPHY } from '../../../shared/theme/typography';

export type TableColumn = { title: string; unit: string };

export type TableRow = {
  cells: string[];
  isHighlighted: boolean;
  onPress?: () => void;
};

type RowProps = TableRow & { label: string; isRuled: boolean };

const MAX_FULL_SIZE_COLUMN_COUNT = 4;

/** `label` contains every cell, so equal labels mean equal cells. */
function areRowsEqual(previous: RowProps, next: RowProps): boolean {
  return (
    previous.label === next.label &&
    previous.isHighlighted === next.isHighlighted &&
    previous.onPress === next.onPress
  );
}

type CellProps = {
  text: string;
  isFirst: boolean;
  isDense: boolean;
  isHighlighted: boolean;
};

const Cell = memo(function Cell({
  text,
  isFirst,
  isDense,
  isHighlighted,
}: CellProps) {
  const styles = useStyles();
  return (
    <Text
      {...SHRINK_PROPS}
      style={[
        styles.figure,
        isFirst ? styles.firstCell : styles.cell,
        isDense && styles.dense,
        isHighlighted && styles.highlightedFigure,
      ]}
    >
      {text}
    </Text>
  );
});

const Row = memo(function Row({
  cells,
  label,
  isRuled,
  isHighlighted,
  onPress,
}: RowProps) {
  const styles = useStyles();
  const style = [
    styles.row,
    isRuled && styles.ruled,
    isHighlighted && styles.highlighted,
  ];
  const isDense = cells.length > MAX_FULL_SIZE_COLUMN_COUNT;
  const content = cells.map((text, index) => (
    <Cell
      key={index}
      text={text}
      isFirst={index === 0}
      isDense={isDense}
      isHighlighted={isHighlighted}
    />
  ));
  return onPress ? (
    <TouchTarget
      aria-label={isHighlighted ? `${label}, current` : label}
      onPress={onPress}
      style={style}
    >
      {content}
    </TouchTarget>
  ) : (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[style, styles.compactRow]}
    >
      {content}
    </View>
  );
}, areRowsEqual);

type HeadingProps = { columns: TableColumn[]; isOnHeader?: boolean };

export function TableHeading({
  columns,
  isOnHeader = false,
}: HeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.heading}>
      {columns.map(({ title, unit }, index) => (
        <ThemedText
          key={index}
          variant="small"
          color={isOnHeader ? 'headerSecondaryText' : 'secondaryText'}
          maxFontSizeMultiplier={1.2}
          style={index === 0 ? styles.firstCell : styles.cell}
        >
          {`${title}\n${unit}`}
        </ThemedText>
      ))}
    </View>
  );
}

type Props = {
  columns: TableColumn[];
  rows: TableRow[];
  /** For a screen that pins the heading in its header. */
  hidesHeading?: boolean;
};

export function DataTable({
  columns,
  rows,
  hidesHeading = false,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      {!hidesHeading && <TableHeading columns={columns} />}
      {rows.map((row, rowIndex) => (
        <Row
          key={rowIndex}
          {...row}
          isRuled={rowIndex > 0 || !hidesHeading}
          label={columns
            .map(({ title, unit }, index) =>
              `${title} ${row.cells[index]} ${unit}`.trim(),
            )
            .join(', ')}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  // The highlight extends into the panel's padding.
  table: { marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs - 2 },
  heading: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs + 2,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  compactRow: { minHeight: 38 },
  highlighted: {
    borderRadius: RADIUS.chip,
    borderTopColor: colors.accentTint,
    backgroundColor: colors.accentTint,
  },
  firstCell: { flex: 0.7 },
  cell: { flex: 1, textAlign: 'right' },
  figure: { ...TYPOGRAPHY.smallFigure, color: colors.text },
  dense: { fontSize: 14 },
  highlightedFigure: { color: colors.accentText },
}));
