import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { TouchTarget } from '../components/TouchTarget';
import { SPACING } from '../theme/metrics';
import { FieldFrame, useFieldBoxStyles } from './FieldFrame';

type Props = {
  label: string;
  value: string;
  onPress: () => void;
  /** Shows a lock. `onPress` still runs, so that it can say why. */
  isLocked?: boolean;
};

/** A field whose value is chosen in a sheet. */
export function SelectField({
  label,
  value,
  onPress,
  isLocked = false,
}: Props): ReactElement {
  const boxStyles = useFieldBoxStyles();
  return (
    <FieldFrame label={label}>
      <TouchTarget
        aria-label={`${label}: ${value}`}
        onPress={() => onPress()}
        style={[boxStyles.box, styles.box]}
      >
        <ThemedText variant="strong" numberOfLines={2} style={styles.value}>
          {value}
        </ThemedText>
        <Icon name={isLocked ? 'lock' : 'chevron-down'} size={18} />
      </TouchTarget>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.xs, paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  value: { flexGrow: 1, flexShrink: 1 },
});
