import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import { Panel } from '../../../shared/components/Panel';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../shared/theme/metrics';
import { DataTable, TableHeading } from '../components/DataTable';
import { getSaltLabel } from '../results/saltLabels';
import { useBrineTableViewModel } from '../viewmodels/useBrineTableViewModel';

const ROWS_ABOVE_HIGHLIGHT = 4;

export function BrineTableScreen(): ReactElement {
  const { salt, isApproximate, columns, rows } = useBrineTableViewModel();
  const highlightedIndex = rows.findIndex(row => row.isHighlighted);
  const saltLabel = getSaltLabel(salt);
  return (
    <ScreenLayout
      title={`${saltLabel} table`}
      subtitle="At 68 °F (20 °C). Tap a row to use it."
      initialScrollY={
        (highlightedIndex - ROWS_ABOVE_HIGHLIGHT) * TOUCH_TARGET_SIZE
      }
      headerContent={
        <View style={styles.heading}>
          <TableHeading columns={columns} isOnHeader />
        </View>
      }
    >
      {isApproximate && (
        <Notice
          message={`${saltLabel} densities are approximate: computed, not measured.`}
        />
      )}
      <Panel>
        <DataTable columns={columns} rows={rows} hidesHeading />
      </Panel>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  // Lines the titles up with the cells inside the panel.
  heading: { paddingHorizontal: SPACING.sm - 1, marginVertical: -SPACING.sm },
});
