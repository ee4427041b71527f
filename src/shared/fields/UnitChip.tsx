import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { TouchTarget } from '../components/TouchTarget';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

type Props = {
  fieldLabel: string;
  symbol: string;
  /** Without it, the unit is plain text. */
  onPress?: () => void;
};

/** A longer symbol takes the icon's room, to leave the digits theirs. */
const MAX_SYMBOL_LENGTH_WITH_ICON = 4;

export const UnitChip = memo(function UnitChip({
  fieldLabel,
  symbol,
  onPress,
}: Props) {
  const styles = useStyles();
  const text = (
    <ThemedText
      variant="label"
      color={onPress ? 'accentText' : 'secondaryText'}
      maxFontSizeMultiplier={1.4}
    >
      {symbol}
    </ThemedText>
  );
  if (!onPress) {
    return <View style={styles.suffix}>{text}</View>;
  }
  return (
    <TouchTarget
      aria-label={`${fieldLabel} unit: ${symbol}`}
      accessibilityHint="Changes the unit"
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.chip}>
        {text}
        {symbol.length <= MAX_SYMBOL_LENGTH_WITH_ICON && (
          <Icon name="repeat" size={12} color="accentText" />
        )}
      </View>
    </TouchTarget>
  );
});

const useStyles = createStyleHook(colors => ({
  suffix: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  target: { alignSelf: 'stretch', padding: SPACING.xs },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm - 1,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.accentTint,
  },
}));
