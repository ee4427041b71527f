import { memo } from 'react';
import { View } from 'react-native';
import type { NumericEntry } from '../../../domain/fields/numericEntry';
import { ThemedText } from '../../../shared/components/ThemedText';
import { NumberField } from '../../../shared/fields/NumberField';
import {
  LARGE_TOUCH_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '../../../shared/theme/metrics';
import { createStyleHook } from '../../../shared/theme/theme';
import { getAmountLimits } from '../viewmodels/templateForm';

type InputProps = {
  index: number;
  currency: string;
  entry: NumericEntry;
  error: string | undefined;
  onChange: (index: number, entry: NumericEntry) => void;
  onFocus: (index: number) => void;
};

type Props = InputProps & { isLast: boolean; runningTotal: string };

/** Memoized apart from the row, whose total changes with every row above it. */
const StageInput = memo(function StageInput({
  index,
  currency,
  onChange,
  onFocus,
  ...fieldProps
}: InputProps) {
  return (
    <NumberField
      {...fieldProps}
      definition={{
        ...getAmountLimits(currency),
        label: `Stage ${index + 1} amount`,
      }}
      hidesLabel
      onChange={entry => onChange(index, entry)}
      onFocus={() => onFocus(index)}
    />
  );
});

export const StageRow = memo(function StageRow({
  isLast,
  runningTotal,
  ...inputProps
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.number}>
        <ThemedText variant="smallFigure" color="accentText" shrinksToFit>
          {`${inputProps.index + 1}${isLast ? '+' : ''}`}
        </ThemedText>
      </View>
      <View style={styles.input}>
        <StageInput {...inputProps} />
      </View>
      <View style={styles.total}>
        <ThemedText
          variant="caption"
          color="secondaryText"
          style={styles.totalText}
        >
          {`Total ${runningTotal}`}
        </ThemedText>
      </View>
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  number: {
    width: 40,
    height: 40,
    marginTop: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    backgroundColor: colors.accentTint,
  },
  input: { flex: 6 },
  total: {
    flex: 5,
    minHeight: LARGE_TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  totalText: { textAlign: 'right' },
}));
