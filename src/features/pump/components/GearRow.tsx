import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNITS } from '../../../domain/units/units';
import { Columns } from '../../../shared/components/Columns';
import { StatusBadge } from '../../../shared/components/StatusBadge';
import { ThemedText } from '../../../shared/components/ThemedText';
import { FieldFrame } from '../../../shared/fields/FieldFrame';
import { NumberField } from '../../../shared/fields/NumberField';
import { SPACING } from '../../../shared/theme/metrics';
import type { GearFieldName } from '../viewmodels/profileFields';
import { GEAR_FIELDS } from '../viewmodels/profileFields';
import type { GearFields } from '../viewmodels/useProfileEditorViewModel';

type Props = { gearNumber: number; fields: GearFields; isLowered: boolean };

const FIELD_NAMES: GearFieldName[] = ['ratio', 'lockupRpm', 'maxPressurePsi'];

/** Three narrow fields, whose units go in the labels to leave room for digits. */
export function GearRow({
  gearNumber,
  fields,
  isLowered,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <ThemedText variant="strong">{`Gear ${gearNumber}`}</ThemedText>
        {isLowered && (
          <StatusBadge label="Limit lowered" tone="warning" icon="arrow-down" />
        )}
      </View>
      <Columns>
        {FIELD_NAMES.map(name => (
          <FieldFrame
            key={name}
            label={[
              GEAR_FIELDS[name].label,
              UNITS[fields[name].entry.displayUnit].symbol,
            ]
              .filter(Boolean)
              .join(', ')}
          >
            <NumberField {...fields[name]} hidesLabel hidesUnit />
          </FieldFrame>
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  heading: {
    minHeight: SPACING.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
