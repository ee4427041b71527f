import type { ComponentProps, ReactElement } from 'react';
import { countSteps, getValueAtStep } from '../../../domain/fields/stepScale';
import { Panel } from '../../../shared/components/Panel';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { ThemedText } from '../../../shared/components/ThemedText';
import { NumberField } from '../../../shared/fields/NumberField';
import { SliderField } from '../../../shared/fields/SliderField';
import { Stepper } from '../../../shared/fields/Stepper';
import { CalculatorLayout } from '../components/CalculatorLayout';
import { DataTable } from '../components/DataTable';
import { DeviationMeter } from '../components/DeviationMeter';
import { AUGER_CALCULATOR, AUGER_COUNT_SCALE } from '../inputs/augerInputs';
import { getAugerScale } from '../inputs/augerScales';
import { useAugerViewModel } from '../viewmodels/useAugerViewModel';

const RATE_BASES = [
  { value: 'clean', label: 'Clean', accessibilityLabel: 'Enter a clean rate' },
  {
    value: 'slurry',
    label: 'Slurry',
    accessibilityLabel: 'Enter a slurry rate',
  },
] as const;

function AugerSlider(
  props: Omit<ComponentProps<typeof SliderField>, 'scale'>,
): ReactElement {
  const scale = getAugerScale(props.entry.displayUnit);
  const middleValue = getValueAtStep(scale, Math.round(countSteps(scale) / 2));
  return <SliderField scale={scale} startValue={middleValue} {...props} />;
}

export function AugerScreen(): ReactElement {
  const viewModel = useAugerViewModel();
  const { fields, rateBasis, augerCount, deviation, rampTable } = viewModel;
  return (
    <CalculatorLayout calculator={AUGER_CALCULATOR} viewModel={viewModel}>
      <Panel>
        <AugerSlider {...fields.target} />
        {rateBasis === 'clean' && <AugerSlider {...fields.cleanRate} />}
        {rateBasis === 'slurry' && <AugerSlider {...fields.slurryRate} />}
        <AugerSlider {...fields.output} />
      </Panel>
      <Panel
        title={augerCount === 1 ? 'Check the speed' : 'Check each auger'}
        icon="crosshair"
        action={{
          label: 'Clear',
          accessibilityLabel: 'Clear actual speed',
          icon: 'x',
          isDisabled: !viewModel.hasActualSpeed,
          onPress: viewModel.clearActualSpeed,
        }}
      >
        <AugerSlider
          {...fields.actualSpeed}
          placeholder={augerCount === 1 ? 'Optional' : 'Per auger'}
          startValue={viewModel.actualSpeedStartRpm}
          error={viewModel.actualSpeedError}
        />
        {deviation && <DeviationMeter {...deviation} />}
      </Panel>
      <Panel title="Blender" icon="sliders">
        <Stepper
          label="Augers running"
          value={augerCount}
          scale={AUGER_COUNT_SCALE}
          onChange={viewModel.setAugerCount}
        />
        <SegmentedControl
          label="Rate is entered as"
          showsLabel
          segments={RATE_BASES}
          value={rateBasis}
          onChange={viewModel.setRateBasis}
        />
        {rateBasis === 'slurry' && <NumberField {...fields.proppantSg} />}
      </Panel>
      {rampTable && (
        <Panel title="Ramp" icon="trending-up">
          <ThemedText variant="caption" color="secondaryText">
            {`With the ${rateBasis} rate held constant.`}
          </ThemedText>
          <DataTable {...rampTable} />
        </Panel>
      )}
    </CalculatorLayout>
  );
}
