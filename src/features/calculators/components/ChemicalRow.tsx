import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureContainer } from '../../../shared/components/FigureContainer';
import { FigureValue } from '../../../shared/components/FigureValue';
import { IconButton } from '../../../shared/components/IconButton';
import { ThemedText } from '../../../shared/components/ThemedText';
import { NumberField } from '../../../shared/fields/NumberField';
import type { Figure } from '../../../shared/formatting/Figure';
import {
  LARGE_TOUCH_TARGET_SIZE,
  SPACING,
} from '../../../shared/theme/metrics';
import type { Chemical } from '../inputs/cleanRateInputs';
import { getChemicalForm, switchChemicalForm } from '../inputs/cleanRateInputs';

type ControlProps = {
  chemical: Chemical;
  name: string;
  onChange: (chemical: Chemical) => void;
  onEdit: (chemical: Chemical, name: string) => void;
};

/** Memoized apart from the rate, which follows every keystroke in the slurry. */
const ChemicalControls = memo(function ChemicalControls({
  chemical,
  name,
  onChange,
  onEdit,
}: ControlProps) {
  const { loading } = chemical;
  return (
    <>
      <View style={styles.loading}>
        <NumberField
          definition={{
            ...getChemicalForm(loading).loading,
            label: `${name} loading`,
          }}
          hidesLabel
          entry={loading}
          onChange={entry => onChange({ ...chemical, loading: entry })}
          onCycleUnit={() =>
            onChange({ ...chemical, loading: switchChemicalForm(loading) })
          }
        />
      </View>
      <IconButton
        icon="edit-2"
        accessibilityLabel={`Rename or remove ${name}`}
        onPress={() => onEdit(chemical, name)}
      />
    </>
  );
});

export function ChemicalRow({
  rate,
  ...controlProps
}: ControlProps & { rate: Figure }): ReactElement {
  return (
    <View style={styles.row}>
      <FigureContainer figure={rate} style={styles.rate}>
        <ThemedText variant="caption" color="secondaryText">
          {controlProps.name}
        </ThemedText>
        <FigureValue figure={rate} variant="figure" />
      </FigureContainer>
      <ChemicalControls {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -SPACING.md,
    paddingVertical: SPACING.sm,
  },
  rate: {
    flex: 1,
    minHeight: LARGE_TOUCH_TARGET_SIZE,
    marginRight: SPACING.sm,
  },
  loading: { flex: 1.1 },
});
