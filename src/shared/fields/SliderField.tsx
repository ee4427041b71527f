import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createEntry, getDisplayValue } from '../../domain/fields/numericEntry';
import type { StepScale } from '../../domain/fields/stepScale';
import {
  countSteps,
  findNearestStep,
  getValueAtStep,
  stepValue,
} from '../../domain/fields/stepScale';
import { convertUnit, UNITS } from '../../domain/units/units';
import { ThemedText } from '../components/ThemedText';
import { formatFigure } from '../formatting/Figure';
import { useNumberFormat } from '../formatting/useNumberFormat';
import { useStableHandler } from '../hooks/useStableHandler';
import { LARGE_TOUCH_TARGET_SIZE, SPACING } from '../theme/metrics';
import { getAdjustableProps } from './adjustableProps';
import { FieldFrame } from './FieldFrame';
import type { NumberFieldProps } from './NumberField';
import { NumberField } from './NumberField';
import { SliderTrack } from './SliderTrack';
import { StepButton } from './StepButton';

type Props = Pick<
  NumberFieldProps,
  'definition' | 'entry' | 'onChange' | 'error' | 'placeholder'
> & {
  /** The slider's range, in the display unit. The field's limits can be wider. */
  scale: StepScale;
  /** Where the step buttons start while the field has no value. */
  startValue?: number;
  /** `none` is for a caller that shows the label itself. */
  labelPosition?: 'above' | 'left' | 'none';
};

/** One value set three ways: typed, stepped or dragged. */
export const SliderField = memo(function SliderField({
  scale,
  startValue = scale.min,
  labelPosition = 'above',
  error,
  ...fieldProps
}: Props) {
  const numberFormat = useNumberFormat();
  const { definition, entry, onChange } = fieldProps;
  const { label, quantity } = definition;
  const unit = entry.displayUnit;
  const value = getDisplayValue(entry);
  const buttonScale = {
    ...scale,
    max: convertUnit(definition.max, quantity.imperial, unit),
  };
  const canDecrease = value === null || value > buttonScale.min;
  const canIncrease = value === null || value < buttonScale.max;
  const valueText = formatFigure({
    label,
    text: value === null ? null : numberFormat.formatTrimmed(value),
    unit: UNITS[unit].symbol,
  });

  function onStep(direction: 1 | -1): void {
    if (direction === 1 ? canIncrease : canDecrease) {
      const nextValue =
        value === null ? startValue : stepValue(buttonScale, value, direction);
      onChange(createEntry(nextValue, unit));
    }
  }

  const stepDown = useStableHandler(() => onStep(-1));
  const stepUp = useStableHandler(() => onStep(1));

  return (
    // `error` goes below the slider, which must not move during a drag.
    <FieldFrame
      label={labelPosition === 'above' ? label : undefined}
      error={error}
    >
      <View style={styles.row}>
        {labelPosition === 'left' && (
          <View style={styles.leftLabel}>
            <ThemedText variant="label" color="secondaryText">
              {label}
            </ThemedText>
          </View>
        )}
        <View style={styles.field}>
          <NumberField
            {...fieldProps}
            hidesLabel
            isInvalid={error !== undefined}
          />
        </View>
        <StepButton
          icon="minus"
          accessibilityLabel={`Decrease ${label}`}
          isDisabled={!canDecrease}
          onStep={stepDown}
        />
        <StepButton
          icon="plus"
          accessibilityLabel={`Increase ${label}`}
          isDisabled={!canIncrease}
          onStep={stepUp}
        />
      </View>
      <View
        {...getAdjustableProps({
          label: `${label} slider`,
          scale,
          value: value ?? scale.min,
          valueText,
          onStep,
        })}
        style={styles.track}
      >
        <SliderTrack
          testID={`${label} slider`}
          stepCount={countSteps(scale)}
          stepIndex={findNearestStep(scale, value ?? scale.min)}
          onChange={stepIndex =>
            onChange(createEntry(getValueAtStep(scale, stepIndex), unit))
          }
        />
      </View>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  leftLabel: {
    flex: 1,
    height: LARGE_TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  field: { flex: 2.4 },
  // The inset keeps the thumb clear of the edge swipe that goes back.
  track: {
    marginHorizontal: SPACING.xs,
    marginTop: -SPACING.xs - 2,
    marginBottom: -SPACING.sm,
  },
});
