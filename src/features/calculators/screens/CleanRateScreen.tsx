import type { ReactElement } from 'react';
import { Columns } from '../../../shared/components/Columns';
import { FigureRows } from '../../../shared/components/FigureRows';
import { Panel } from '../../../shared/components/Panel';
import { RowGroup } from '../../../shared/components/RowGroup';
import { ThemedText } from '../../../shared/components/ThemedText';
import { NumberField } from '../../../shared/fields/NumberField';
import { SelectField } from '../../../shared/fields/SelectField';
import { CalculatorLayout } from '../components/CalculatorLayout';
import { ChemicalRow } from '../components/ChemicalRow';
import {
  CLEAN_RATE_CALCULATOR,
  MAX_CHEMICAL_COUNT,
} from '../inputs/cleanRateInputs';
import { useCleanRateViewModel } from '../viewmodels/useCleanRateViewModel';

export function CleanRateScreen(): ReactElement {
  const viewModel = useCleanRateViewModel();
  const { fields, chemicals, hasStageTotals } = viewModel;
  return (
    <CalculatorLayout calculator={CLEAN_RATE_CALCULATOR} viewModel={viewModel}>
      <Panel title="Slurry" icon="activity">
        <Columns>
          <NumberField {...fields.slurryRate} />
          <NumberField {...fields.concentration} />
        </Columns>
        <Columns>
          <NumberField {...fields.proppantSg} />
          <SelectField
            label="Proppant type"
            value={viewModel.proppantName}
            onPress={viewModel.pickProppant}
          />
        </Columns>
      </Panel>
      <Panel
        title="Chemicals"
        icon="filter"
        action={{
          label: 'Add',
          accessibilityLabel: 'Add chemical',
          icon: 'plus',
          isDisabled: !viewModel.canAddChemical,
          onPress: viewModel.addChemical,
        }}
      >
        {chemicals.length > 0 && (
          <RowGroup>
            {chemicals.map(({ chemical, name, rate }) => (
              <ChemicalRow
                key={chemical.id}
                chemical={chemical}
                name={name}
                rate={rate}
                onChange={viewModel.changeChemical}
                onEdit={viewModel.editChemical}
              />
            ))}
          </RowGroup>
        )}
        {!viewModel.canAddChemical && (
          <ThemedText variant="caption" color="secondaryText">
            {`The list holds up to ${MAX_CHEMICAL_COUNT} chemicals.`}
          </ThemedText>
        )}
      </Panel>
      <Panel
        title="Stage totals"
        icon="layers"
        action={{
          label: hasStageTotals ? 'Hide' : 'Add volume',
          accessibilityLabel: hasStageTotals
            ? 'Hide stage totals'
            : 'Add volume',
          icon: hasStageTotals ? 'x' : 'plus',
          onPress: viewModel.toggleStageTotals,
        }}
      >
        {hasStageTotals && <NumberField {...fields.stageVolume} />}
        {hasStageTotals && chemicals.length > 0 && (
          <FigureRows figures={chemicals.map(({ total }) => total)} />
        )}
      </Panel>
    </CalculatorLayout>
  );
}
