import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Stepper } from '../../../shared/fields/Stepper';
import { useSelector } from '../../../shared/state/hooks';
import { SPACING } from '../../../shared/theme/metrics';
import { selectGearNumber } from '../viewmodels/pumpSelectors';

type Props = { profile: PumpProfile; onShift: (gearNumber: number) => void };

const MAX_GEARS_PER_ROW = 8;

export const GearControls = memo(function GearControls({
  profile,
  onShift,
}: Props) {
  const gearNumber = useSelector(state => selectGearNumber(state, profile));
  const gearCount = profile.gears.length;
  const segments = profile.gears.map((_, index) => ({
    value: index + 1,
    label: String(index + 1),
    accessibilityLabel: `Gear ${index + 1}`,
  }));
  const half = Math.ceil(gearCount / 2);
  const rows =
    gearCount > MAX_GEARS_PER_ROW
      ? [segments.slice(0, half), segments.slice(half)]
      : [segments];

  return (
    <View style={styles.controls}>
      <Stepper
        label="Gear"
        value={gearNumber}
        unit={`of ${gearCount}`}
        scale={{ min: 1, max: gearCount, step: 1 }}
        decrementIcon="chevron-down"
        incrementIcon="chevron-up"
        onChange={onShift}
      />
      {rows.map((row, index) => (
        <SegmentedControl
          key={index}
          label="Gears"
          segments={row}
          value={gearNumber}
          onChange={onShift}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ controls: { gap: SPACING.sm } });
