import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StepScale } from '../../domain/fields/stepScale';
import { stepValue } from '../../domain/fields/stepScale';
import { FigureValue } from '../components/FigureValue';
import type { IconName } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { formatFigure } from '../formatting/Figure';
import { useNumberFormat } from '../formatting/useNumberFormat';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { getAdjustableProps } from './adjustableProps';
import { StepButton } from './StepButton';

type Props = {
  label: string;
  value: number;
  scale: StepScale;
  /** Follows the value: `RPM`, `of 40`. */
  unit?: string;
  onChange: (value: number) => void;
  decrementIcon?: IconName;
  incrementIcon?: IconName;
};

/** A labeled value with a pair of step buttons. */
export const Stepper = memo(function Stepper({
  label,
  value,
  scale,
  unit = '',
  onChange,
  decrementIcon = 'minus',
  incrementIcon = 'plus',
}: Props) {
  const figure = { label, text: useNumberFormat().formatTrimmed(value), unit };
  const onStep = (direction: 1 | -1): void =>
    onChange(stepValue(scale, value, direction));

  return (
    <View style={styles.row}>
      <View
        {...getAdjustableProps({
          label,
          scale,
          value,
          valueText: formatFigure(figure),
          onStep,
        })}
        style={styles.value}
      >
        <ThemedText variant="label" color="secondaryText">
          {label}
        </ThemedText>
        <FigureValue figure={figure} variant="input" />
      </View>
      <StepButton
        icon={decrementIcon}
        accessibilityLabel={`Decrease ${label}`}
        isDisabled={value <= scale.min}
        onStep={() => onStep(-1)}
      />
      <StepButton
        icon={incrementIcon}
        accessibilityLabel={`Increase ${label}`}
        isDisabled={value >= scale.max}
        onStep={() => onStep(1)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    gap: 2,
  },
});
