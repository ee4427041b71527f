import Slider from '@react-native-community/slider';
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
import { UNITS } from '../../domain/units/units';
import { ThemedText } from '../components/ThemedText';
import { formatFigure } from '../formatting/Figure';
import { useNumberFormat } from '../formatting/useNumberFormat';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { getAdjustableProps } from './adjustableProps';
import type { NumberFieldProps } from './NumberField';
import { NumberField } from './NumberField';
import { StepButton } from './StepButton';

type Props = Pick<
  NumberFieldProps,
  'definition' | 'entry' | 'onChange' | 'error' | 'placeholder'
> & {
  /** In the entry's display unit. Typed values can lie between or past it. */
  scale: StepScale;
  /** Where the step buttons start while the field has no value. */
  startValue?: number;
};

/** One value set three ways: typed, stepped or dragged. */
export const SliderField = memo(function SliderField({
  scale,
  startValue = scale.min,
  ...fieldProps
}: Props) {
  const { colors } = useTheme();
  const numberFormat = useNumberFormat();
  const { definition, entry, onChange } = fieldProps;
  const { label } = definition;
  const value = getDisplayValue(entry);
  const stepIndex = findNearestStep(scale, value ?? scale.min);
  const canDecrease = value === null || value > scale.min;
  const canIncrease = value === null || value < scale.max;

  function setValue(nextValue: number): void {
    onChange(createEntry(nextValue, entry.displayUnit));
  }

  function onStep(direction: 1 | -1): void {
    if (direction === 1 ? canIncrease : canDecrease) {
      setValue(
        value === null ? startValue : stepValue(scale, value, direction),
      );
    }
  }

  // Positions count from 1, because the slider treats a value of 0 as unset.
  function slideTo(position: number): void {
    const nextStepIndex = Math.round(position) - 1;
    if (nextStepIndex !== stepIndex) {
      setValue(getValueAtStep(scale, nextStepIndex));
    }
  }

  const valueText = formatFigure({
    label,
    text: value === null ? null : numberFormat.formatTrimmed(value),
    unit: UNITS[entry.displayUnit].symbol,
  });

  return (
    <View>
      <ThemedText variant="label" color="secondaryText">
        {label}
      </ThemedText>
      <View style={styles.row}>
        <View style={styles.field}>
          <NumberField {...fieldProps} hidesLabel />
        </View>
        <StepButton
          icon="minus"
          accessibilityLabel={`Decrease ${label}`}
          isDisabled={!canDecrease}
          onStep={() => onStep(-1)}
        />
        <StepButton
          icon="plus"
          accessibilityLabel={`Increase ${label}`}
          isDisabled={!canIncrease}
          onStep={() => onStep(1)}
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
        <View aria-hidden>
          <Slider
            testID={`${label} slider`}
            minimumValue={1}
            maximumValue={countSteps(scale) + 1}
            step={1}
            value={stepIndex + 1}
            onValueChange={slideTo}
            onSlidingComplete={slideTo}
            tapToSeek
            thumbSize={28}
            minimumTrackTintColor={colors.accentFill}
            maximumTrackTintColor={colors.track}
            thumbTintColor={colors.accentFill}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs + 2 },
  field: { flex: 1 },
  // The inset keeps the thumb clear of the edge swipe that goes back.
  track: { marginHorizontal: SPACING.xs, marginBottom: -SPACING.sm },
  slider: { height: TOUCH_TARGET_SIZE },
});
