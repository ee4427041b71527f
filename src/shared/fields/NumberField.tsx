import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findEntryProblem } from '../../domain/fields/entryProblem';
import type { FieldDefinition } from '../../domain/fields/FieldDefinition';
import type { NumericEntry } from '../../domain/fields/numericEntry';
import {
  createEntry,
  createTypedEntry,
  getDisplayText,
  showEntryIn,
} from '../../domain/fields/numericEntry';
import { getNextUnit } from '../../domain/units/quantities';
import { UNITS } from '../../domain/units/units';
import { ChoiceChips } from '../components/ChoiceChips';
import { useNumberFormat } from '../formatting/useNumberFormat';
import { useStableHandler } from '../hooks/useStableHandler';
import { SPACING } from '../theme/metrics';
import { TextField } from './TextField';
import { UnitChip } from './UnitChip';

export type NumberFieldProps = {
  definition: FieldDefinition;
  entry: NumericEntry;
  onChange: (entry: NumericEntry) => void;
  /** A message from a rule across fields. The field's own message comes first. */
  error?: string;
  /** Holds `error` back until the field loses focus. */
  defersError?: boolean;
  isInvalid?: boolean;
  hidesLabel?: boolean;
  placeholder?: string;
  /** For a field whose label already names the unit. */
  hidesUnit?: boolean;
  /** Replaces the chip's cycling through the quantity's units. */
  onCycleUnit?: () => void;
  onFocus?: () => void;
};

/** The one numeric input: parsing, limits, unit chip and inline messages. */
export const NumberField = memo(function NumberField({
  definition,
  entry,
  onChange,
  error,
  defersError,
  hidesUnit = false,
  onCycleUnit,
  ...textFieldProps
}: NumberFieldProps) {
  const numberFormat = useNumberFormat();
  const { label, quantity } = definition;
  const unit = entry.displayUnit;
  const symbol = hidesUnit ? '' : UNITS[unit].symbol;
  const problem = findEntryProblem(definition, entry, numberFormat);
  const canCycleUnit = onCycleUnit !== undefined || quantity.units.length > 1;
  const cycleUnit = useStableHandler(
    onCycleUnit ??
      (() => onChange(showEntryIn(entry, getNextUnit(quantity.units, unit)))),
  );

  return (
    <View style={styles.field}>
      <TextField
        {...textFieldProps}
        label={label}
        value={getDisplayText(definition, entry, numberFormat)}
        onChangeText={text =>
          onChange(
            createTypedEntry(definition, text, unit, numberFormat.decimalMark),
          )
        }
        keyboardType={
          definition.maxDecimalCount === 0 ? 'number-pad' : 'decimal-pad'
        }
        error={problem?.message ?? error}
        defersError={problem?.isIncomplete ?? defersError}
        accessory={
          symbol !== '' && (
            <UnitChip
              fieldLabel={label}
              symbol={symbol}
              onPress={canCycleUnit ? cycleUnit : undefined}
            />
          )
        }
      />
      {problem?.candidateValues && (
        <ChoiceChips
          label={`${label}: which do you mean?`}
          choices={problem.candidateValues.map(value => ({
            value,
            label: String(value).replace('.', numberFormat.decimalMark),
          }))}
          value={null}
          onChange={value => onChange(createEntry(value, unit))}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ field: { gap: SPACING.xs + 2 } });
