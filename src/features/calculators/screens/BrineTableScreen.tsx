import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import { Panel } from '../../../shared/components/Panel';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import { SPACING } from '../../../shared/theme/metrics';
import { DataTable, TableHeading } from '../components/DataTable';
import { getSaltLabel } from '../results/saltLabels';
import { useBrineTableViewModel } from '../viewmodels/useBrineTableViewModel';

export function BrineTableScreen(): ReactElement {
  const { salt, isApproximate, columns, rows } = useBrineTableViewModel();
  const saltLabel = getSaltLabel(salt);
  return (
    <ScreenLayout
      title={`${saltLabel} table`}
      subtitle="At 68 °F (20 °C). Tap a row to use it."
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
