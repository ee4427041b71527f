import type { FeatherIconName } from '@react-native-vector-icons/feather/static';
import { Feather } from '@react-native-vector-icons/feather/static';
import { memo } from 'react';
import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/theme';

export type IconName = FeatherIconName;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the accessibility label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'secondaryText',
}: Props) {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
});
