import { memo } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native';
import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/theme';
import type { TextVariant } from '../theme/typography';
import { TYPOGRAPHY } from '../theme/typography';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Keeps the text on one line and shrinks it instead of truncating it. */
  shrinksToFit?: boolean;
};

export const SHRINK_PROPS: TextProps = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.4,
};

export const ThemedText = memo(function ThemedText({
  variant = 'body',
  color = 'text',
  shrinksToFit = false,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...(shrinksToFit && SHRINK_PROPS)}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
    />
  );
});
