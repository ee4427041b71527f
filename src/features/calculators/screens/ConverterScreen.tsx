import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../shared/components/ActionButton';
import { ChoiceChips } from '../../../shared/components/ChoiceChips';
import { Panel } from '../../../shared/components/Panel';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { NumberField } from '../../../shared/fields/NumberField';
import { SPACING } from '../../../shared/theme/metrics';
import { CalculatorLayout } from '../components/CalculatorLayout';
import { ConversionRow } from '../components/ConversionRow';
import { CONVERTER_CALCULATOR } from '../inputs/converterInputs';
import { useConverterViewModel } from '../viewmodels/useConverterViewModel';

const CATEGORIES = [
  { value: 'length', label: 'Length' },
  { value: 'volume', label: 'Volume' },
  { value: 'rate', label: 'Rate' },
  { value: 'pressure', label: 'Pressure' },
  { value: 'density', label: 'Density' },
  { value: 'mass', label: 'Mass' },
  { value: 'solidConcentration', label: 'Concentration' },
  { value: 'temperature', label: 'Temp', accessibilityLabel: 'Temperature' },
] as const;

const CONCENTRATION_GROUPS = [
  { value: 'solidConcentration', label: 'Solid' },
  { value: 'liquidConcentration', label: 'Liquid' },
] as const;

export function ConverterScreen(): ReactElement {
  const viewModel = useConverterViewModel();
  const { groupId, setGroupId } = viewModel;
  const category =
    groupId === 'liquidConcentration' ? 'solidConcentration' : groupId;
  return (
    <CalculatorLayout calculator={CONVERTER_CALCULATOR} viewModel={viewModel}>
      <Panel>
        <ChoiceChips
          label="Category"
          choices={CATEGORIES}
          value={category}
          onChange={setGroupId}
        />
        {category === 'solidConcentration' && (
          <SegmentedControl
            label="Kind of concentration"
            segments={CONCENTRATION_GROUPS}
            value={groupId}
            onChange={setGroupId}
          />
        )}
        <View style={styles.valueRow}>
          <View style={styles.value}>
            <NumberField {...viewModel.field} hidesLabel placeholder="Value" />
          </View>
          {groupId === 'temperature' && (
            <View style={styles.sign}>
              <ActionButton
                label="±"
                accessibilityLabel="Change sign"
                variant="secondary"
                isDisabled={!viewModel.canToggleSign}
                onPress={viewModel.toggleSign}
              />
            </View>
          )}
        </View>
      </Panel>
      <Panel title="In every unit" icon="shuffle">
        <View role="radiogroup" aria-label="From unit">
          <RowGroup>
            {viewModel.conversions.map(({ unit, figure, isFromUnit }) => (
              <ConversionRow
                key={unit}
                figure={figure}
                isFromUnit={isFromUnit}
                onPress={() => viewModel.setFromUnit(unit)}
              />
            ))}
          </RowGroup>
        </View>
      </Panel>
    </CalculatorLayout>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: 'row', gap: SPACING.sm },
  value: { flex: 1 },
  sign: { minWidth: 60 },
});
