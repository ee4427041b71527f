const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DIRECTION_OR_ZERO_WIDTH_MARK = /[\u061c\u200b\u200e\u200f\u2060]/g;

/** Replaces Arabic-Indic digits and separators with `0-9`, `.` and `,`. */
export function normalizeDigits(text: string): string {
  return (
    text
      .replace(DIRECTION_OR_ZERO_WIDTH_MARK, '')
      // Both digit blocks start at a multiple of 16.
      .replace(ARABIC_INDIC_DIGIT, digit => String(digit.charCodeAt(0) % 16))
      .replace(/\u066b/g, '.')
      .replace(/[\u060c\u066c]/g, ',')
  );
}
