import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LOGGED_STAGE_COUNT_RANGE } from '../../../domain/bonus/dayLog';
import { stepValue } from '../../../domain/fields/stepScale';
import { ThemedText } from '../../../shared/components/ThemedText';
import { getAdjustableProps } from '../../../shared/fields/adjustableProps';
import { StepButton } from '../../../shared/fields/StepButton';
import { formatCount } from '../../../shared/formatting/formatCount';

type Props = { value: number; onChange: (value: number) => void };

const LABEL = 'Stages pumped';
const SCALE = { ...LOGGED_STAGE_COUNT_RANGE, step: 1 };

/** The day editor's main control, larger than the standard stepper. */
export function StageCountStepper({ value, onChange }: Props): ReactElement {
  const onStep = (direction: 1 | -1): void =>
    onChange(stepValue(SCALE, value, direction));
  return (
    <View style={styles.row}>
      <StepButton
        isLarge
        icon="minus"
        accessibilityLabel={`Decrease ${LABEL}`}
        isDisabled={value <= SCALE.min}
        onStep={() => onStep(-1)}
      />
      <View
        {...getAdjustableProps({
          label: LABEL,
          scale: SCALE,
          value,
          valueText: formatCount(value, 'stage'),
          onStep,
        })}
        style={styles.value}
      >
        <ThemedText variant="label" color="secondaryText">
          {LABEL}
        </ThemedText>
        <ThemedText variant="mainFigure" shrinksToFit style={styles.count}>
          {value}
        </ThemedText>
      </View>
      <StepButton
        isLarge
        isSolid
        icon="plus"
        accessibilityLabel={`Increase ${LABEL}`}
        isDisabled={value >= SCALE.max}
        onStep={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  value: { flex: 1, alignItems: 'center' },
  count: { fontSize: 52 },
});
