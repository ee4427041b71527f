import type { ColorName } from './theme';
import { THEMES } from './theme';

/** WCAG 2 relative luminance of `#rrggbb`. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrast(first: string, second: string) {
  const luminances = [first, second].map(
    color => calculateLuminance(color) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

/** The lightest gradient stop under the header card's 7% white. */
const HEADER_CARD_COLOR = '#2e486a';

const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['secondaryText', 'background'],
  ['secondaryText', 'surface'],
  ['secondaryText', 'inputSurface'],
  ['secondaryText', 'dangerTint'],
  ['accentText', 'surface'],
  ['accentText', 'accentTint'],
  ['successText', 'successTint'],
  ['warningText', 'warningTint'],
  ['dangerText', 'dangerTint'],
  ['onFill', 'accentFill'],
  ['onFill', 'solidDanger'],
  ['onBrightFill', 'solidSuccess'],
  ['onBrightFill', 'solidWarning'],
];

describe.each(Object.values(THEMES))('the $colorScheme theme', ({ colors }) => {
  it.each(TEXT_ON_BACKGROUND)(
    'gives %s on %s a contrast of 4.5',
    (text, background) => {
      expect(
        calculateContrast(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each([
    'headerText',
    'headerSecondaryText',
    'headerUnit',
    'solidWarning',
  ] as const)('gives %s on the header card a contrast of 4.5', text => {
    expect(
      calculateContrast(colors[text], HEADER_CARD_COLOR),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
