import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Colors } from './colors';
import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } from './colors';

export type Theme = {
  colorScheme: 'light' | 'dark';
  colors: Colors & typeof FIXED_COLORS;
};

/** The name of a single color of the theme. */
export type ColorName = Exclude<keyof Theme['colors'], 'headerGradient'>;

export const THEMES: Record<Theme['colorScheme'], Theme> = {
  light: { colorScheme: 'light', colors: { ...LIGHT_COLORS, ...FIXED_COLORS } },
  dark: { colorScheme: 'dark', colors: { ...DARK_COLORS, ...FIXED_COLORS } },
};

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook whose style sheet is built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Theme['colors']) => Styles,
): () => Styles {
  const cache: Partial<Record<Theme['colorScheme'], Styles>> = {};
  const getStyles = ({ colorScheme, colors }: Theme): Styles =>
    (cache[colorScheme] ??= StyleSheet.create(createStyles(colors)));

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
