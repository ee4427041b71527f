import type { TextStyle } from 'react-native';

/** One family per weight: Android ignores `fontWeight` for asset fonts. */
export const FONTS = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

function defineText(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

/**
 * Figures have no line height, which would stay fixed and clip them while
 * `adjustsFontSizeToFit` shrinks the font.
 */
function defineFigure(fontFamily: string, fontSize: number): TextStyle {
  return {
    fontFamily,
    fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: fontSize >= 26 ? fontSize * -0.025 : 0,
    includeFontPadding: false,
  };
}

export const TYPOGRAPHY = {
  pumpRate: defineFigure(FONTS.bold, 76),
  mainFigure: defineFigure(FONTS.bold, 40),
  largeFigure: defineFigure(FONTS.bold, 28),
  figure: defineFigure(FONTS.bold, 18),
  smallFigure: defineFigure(FONTS.semiBold, 15),
  input: defineFigure(FONTS.semiBold, 20),
  tabTitle: { ...defineText(FONTS.bold, 26, 32), letterSpacing: -0.5 },
  title: { ...defineText(FONTS.bold, 18, 23), letterSpacing: -0.3 },
  button: defineText(FONTS.bold, 16, 21),
  strong: defineText(FONTS.semiBold, 15, 20),
  body: defineText(FONTS.medium, 15, 21),
  label: defineText(FONTS.semiBold, 13, 17),
  caption: defineText(FONTS.medium, 13, 18),
  small: defineText(FONTS.semiBold, 12, 16),
  sectionHeading: {
    ...defineText(FONTS.bold, 12, 16),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
