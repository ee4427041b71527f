import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/theme';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isDisabled,
}: Props): ReactElement {
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={22} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
