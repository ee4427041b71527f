import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countSteps, getValueAtStep } from '../../../domain/fields/stepScale';
import { LinkButton } from '../../../shared/components/LinkButton';
import { Panel } from '../../../shared/components/Panel';
import { ThemedText } from '../../../shared/components/ThemedText';
import { NumberField } from '../../../shared/fields/NumberField';
import { SliderField } from '../../../shared/fields/SliderField';
import { Stepper } from '../../../shared/fields/Stepper';
import { useStableHandler } from '../../../shared/hooks/useStableHandler';
import { SPACING } from '../../../shared/theme/metrics';
import { CalculatorLayout } from '../components/CalculatorLayout';
import { DeviationMeter } from '../components/DeviationMeter';
import { RampTable } from '../components/RampTable';
import { AUGER_CALCULATOR, AUGER_COUNT_SCALE } from '../inputs/augerInputs';
import { getAugerScale } from '../inputs/augerScales';
import { useAugerViewModel } from '../viewmodels/useAugerViewModel';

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
  const rateField =
    rateBasis === 'clean' ? fields.cleanRate : fields.slurryRate;
  const otherBasis = rateBasis === 'clean' ? 'slurry' : 'clean';
  const switchRateBasis = useStableHandler(() =>
    viewModel.setRateBasis(otherBasis),
  );
  const setAugerCount = useStableHandler(viewModel.setAugerCount);
  return (
    <CalculatorLayout calculator={AUGER_CALCULATOR} viewModel={viewModel}>
      <Panel>
        <AugerSlider {...fields.target} />
        <View>
          <View style={styles.rateHeading}>
            <ThemedText variant="label" color="secondaryText">
              {rateField.definition.label}
            </ThemedText>
            <LinkButton
              label={`Use ${otherBasis} rate`}
              icon="repeat"
              onPress={switchRateBasis}
            />
          </View>
          <AugerSlider {...rateField} labelPosition="none" />
        </View>
        {rateBasis === 'slurry' && <NumberField {...fields.proppantSg} />}
        <AugerSlider {...fields.output} />
        <Stepper
          label="Augers running"
          value={augerCount}
          scale={AUGER_COUNT_SCALE}
          onChange={setAugerCount}
        />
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
      {rampTable && (
        <Panel title="Ramp" icon="trending-up">
          <ThemedText variant="caption" color="secondaryText">
            {`With the ${rateBasis} rate held constant.`}
          </ThemedText>
          <RampTable ramp={rampTable} />
        </Panel>
      )}
    </CalculatorLayout>
  );
}

const styles = StyleSheet.create({
  rateHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.xs,
  },
});
