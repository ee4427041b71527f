import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { IconName } from './Icon';
import { Icon } from './Icon';

const TONES = {
  tinted: { fill: 'accentTint', glyph: 'accentText' },
  solid: { fill: 'accentFill', glyph: 'onFill' },
  danger: { fill: 'dangerTint', glyph: 'dangerText' },
} as const;

type Props = { icon: IconName; tone?: keyof typeof TONES };

export function IconTile({ icon, tone = 'tinted' }: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, glyph } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
