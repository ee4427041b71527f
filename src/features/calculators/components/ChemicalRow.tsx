import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTextSchema, MAX_NAME_LENGTH } from '../../../domain/bonus/names';
import { Columns } from '../../../shared/components/Columns';
import { FigureContainer } from '../../../shared/components/FigureContainer';
import { FigureValue } from '../../../shared/components/FigureValue';
import { IconButton } from '../../../shared/components/IconButton';
import { findTextError } from '../../../shared/fields/findTextError';
import { NumberField } from '../../../shared/fields/NumberField';
import { TextField } from '../../../shared/fields/TextField';
import type { Figure } from '../../../shared/formatting/Figure';
import { SPACING } from '../../../shared/theme/metrics';
import type { Chemical } from '../inputs/cleanRateInputs';
import {
  getChemicalForm,
  getChemicalName,
  switchChemicalForm,
} from '../inputs/cleanRateInputs';

type InputProps = {
  chemical: Chemical;
  index: number;
  onChange: (chemical: Chemical) => void;
};

type RemoveProps = { onRemove: (chemical: Chemical, index: number) => void };

const chemicalNameSchema = createTextSchema(MAX_NAME_LENGTH);

// The inputs are memoized apart from the rate, which changes on every keystroke
// in the slurry fields.

const ChemicalName = memo(function ChemicalName({
  chemical,
  index,
  onChange,
  onRemove,
}: InputProps & RemoveProps) {
  return (
    <View style={styles.nameRow}>
      <View style={styles.name}>
        <TextField
          label={`Chemical ${index + 1} name`}
          hidesLabel
          placeholder={`Chemical ${index + 1}`}
          value={chemical.name}
          onChangeText={name => onChange({ ...chemical, name })}
          error={findTextError(chemicalNameSchema, chemical.name)}
        />
      </View>
      <IconButton
        icon="x"
        accessibilityLabel={`Remove ${getChemicalName(chemical, index)}`}
        onPress={() => onRemove(chemical, index)}
      />
    </View>
  );
});

const ChemicalLoading = memo(function ChemicalLoading({
  chemical,
  index,
  onChange,
}: InputProps) {
  const { loading } = chemical;
  return (
    <NumberField
      definition={{
        ...getChemicalForm(loading).loading,
        label: `${getChemicalName(chemical, index)} loading`,
      }}
      hidesLabel
      placeholder="Loading"
      entry={loading}
      onChange={entry => onChange({ ...chemical, loading: entry })}
      onCycleUnit={() =>
        onChange({ ...chemical, loading: switchChemicalForm(loading) })
      }
    />
  );
});

export function ChemicalRow({
  rate,
  onRemove,
  ...inputProps
}: InputProps & RemoveProps & { rate: Figure }): ReactElement {
  return (
    <View style={styles.row}>
      <ChemicalName {...inputProps} onRemove={onRemove} />
      <Columns>
        <ChemicalLoading {...inputProps} />
        <FigureContainer figure={rate} style={styles.rate}>
          <FigureValue figure={rate} variant="input" />
        </FigureContainer>
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
  nameRow: { flexDirection: 'row', marginRight: -SPACING.sm },
  name: { flex: 1 },
  rate: { minHeight: 52, alignItems: 'flex-end' },
});
