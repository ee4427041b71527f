import type { ReactElement } from 'react';
import { Columns } from '../../../shared/components/Columns';
import { LinkButton } from '../../../shared/components/LinkButton';
import { Panel } from '../../../shared/components/Panel';
import { ThemedText } from '../../../shared/components/ThemedText';
import { NumberField } from '../../../shared/fields/NumberField';
import { CalculatorLayout } from '../components/CalculatorLayout';
import { PressureRampChart } from '../components/PressureRampChart';
import { RampTable } from '../components/RampTable';
import { SLURRY_CALCULATOR } from '../inputs/slurryInputs';
import { useSlurryViewModel } from '../viewmodels/useSlurryViewModel';

export function SlurryScreen(): ReactElement {
  const viewModel = useSlurryViewModel();
  const { fields, hasForecast, rampChart, rampTable } = viewModel;
  return (
    <CalculatorLayout calculator={SLURRY_CALCULATOR} viewModel={viewModel}>
      <Panel>
        <Columns>
          <NumberField {...fields.concentration} />
          <NumberField {...fields.tvd} />
        </Columns>
        <Columns>
          <NumberField {...fields.fluidSg} />
          <NumberField {...fields.proppantSg} />
        </Columns>
        {hasForecast && <NumberField {...fields.surfacePressure} />}
        <LinkButton
          label={
            hasForecast ? 'Remove the forecast' : 'Forecast surface pressure'
          }
          icon={hasForecast ? 'x' : 'plus'}
          isAtPanelEnd
          onPress={viewModel.toggleForecast}
        />
      </Panel>
      {rampTable && (
        <Panel title="As sand ramps" icon="trending-down">
          <ThemedText variant="caption" color="secondaryText">
            {viewModel.scopeNote}
          </ThemedText>
          {rampChart && <PressureRampChart {...rampChart} />}
          <RampTable ramp={rampTable} />
        </Panel>
      )}
    </CalculatorLayout>
  );
}
