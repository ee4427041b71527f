import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { ThemedText } from '../../../shared/components/ThemedText';
import { TouchTarget } from '../../../shared/components/TouchTarget';
import { RADIUS, SPACING } from '../../../shared/theme/metrics';
import { createStyleHook } from '../../../shared/theme/theme';

type Props = { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, since the system's is too small for a glove. */
export function WorkedDaySwitch({ isOn, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <TouchTarget
      role="switch"
      aria-label="Worked day"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Icon name="briefcase" size={18} color="accentText" />
      <ThemedText style={styles.label}>Worked day</ThemedText>
      <ThemedText variant="strong">{isOn ? 'Yes' : 'No day pay'}</ThemedText>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </TouchTarget>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flex: 1 },
  track: {
    width: 52,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.secondaryText,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: colors.onFill,
  },
}));
