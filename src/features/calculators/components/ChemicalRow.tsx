import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureValue } from '../../../shared/components/FigureValue';
import { IconButton } from '../../../shared/components/IconButton';
import { ThemedText } from '../../../shared/components/ThemedText';
import { TouchTarget } from '../../../shared/components/TouchTarget';
import { NumberField } from '../../../shared/fields/NumberField';
import type { Figure } from '../../../shared/formatting/Figure';
import { describeFigure } from '../../../shared/formatting/Figure';
import { useStableHandler } from '../../../shared/hooks/useStableHandler';
import {
  LARGE_TOUCH_TARGET_SIZE,
  SPACING,
} from '../../../shared/theme/metrics';
import type { Chemical } from '../inputs/cleanRateInputs';
import { getChemicalForm, switchChemicalForm } from '../inputs/cleanRateInputs';

type InputProps = {
  chemical: Chemical;
  name: string;
  onChange: (chemical: Chemical) => void;
  onEdit: (chemical: Chemical, name: string) => void;
};

type ControlProps = InputProps & { onCycleUnit: () => void };

/**
 * All of the row but the rate, which changes in up to 20 rows on each keystroke
 * in the slurry fields, and is drawn over the name's button.
 */
const ChemicalControls = memo(function ChemicalControls({
  chemical,
  name,
  onChange,
  onEdit,
  onCycleUnit,
}: ControlProps) {
  const { loading } = chemical;
  return (
    <View style={styles.row}>
      <TouchTarget
        aria-label={`Change the unit of ${name} rate`}
        onPress={onCycleUnit}
        style={styles.name}
      >
        <ThemedText
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.2}
        >
          {name}
        </ThemedText>
      </TouchTarget>
      <View style={styles.loading}>
        <NumberField
          definition={{
            ...getChemicalForm(loading).loading,
            label: `${name} loading`,
          }}
          hidesLabel
          entry={loading}
          onChange={entry => onChange({ ...chemical, loading: entry })}
          onCycleUnit={() =>
            onChange({ ...chemical, loading: switchChemicalForm(loading) })
          }
        />
      </View>
      <IconButton
        icon="edit-2"
        accessibilityLabel={`Rename or remove ${name}`}
        onPress={() => onEdit(chemical, name)}
      />
    </View>
  );
});

export function ChemicalRow({
  rate,
  ...inputProps
}: InputProps & { rate: Figure }): ReactElement {
  const onCycleUnit = useStableHandler(rate.onCycleUnit);
  return (
    <>
      <ChemicalControls {...inputProps} onCycleUnit={onCycleUnit} />
      <View
        accessible
        role="group"
        aria-label={describeFigure(rate)}
        style={styles.rate}
      >
        <FigureValue figure={rate} variant="figure" />
      </View>
    </>
  );
}

const NAME_WIDTH = '42%';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -SPACING.md,
    paddingVertical: SPACING.sm,
  },
  name: {
    width: NAME_WIDTH,
    height: LARGE_TOUCH_TARGET_SIZE,
    justifyContent: 'flex-start',
    paddingTop: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  loading: { flex: 1 },
  rate: {
    position: 'absolute',
    top: SPACING.xxxl,
    width: NAME_WIDTH,
    pointerEvents: 'none',
  },
});
