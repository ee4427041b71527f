import { normalizeDigits } from './normalizeDigits';
import type { DecimalMark } from './parseNumber';

/** Writes numbers with a locale's separators and Latin digits. */
export type NumberFormat = {
  decimalMark: DecimalMark;
  /** Grouped, with exactly `decimalCount` decimals: `1,234.50`. */
  formatFixed(value: number, decimalCount: number): string;
  /** Grouped, to `significantDigitCount` digits, without trailing zeros. */
  formatTrimmed(value: number, significantDigitCount?: number): string;
  /** Ungrouped, for a text field, with exactly `decimalCount` decimals. */
  formatEditable(value: number, decimalCount: number): string;
};

const MAX_DECIMAL_COUNT = 20;
/** From here up, `toFixed` writes an exponent. */
const MIN_EXPONENT_NOTATION_VALUE = 1e21;
const DEFAULT_SIGNIFICANT_DIGIT_COUNT = 5;
const WESTERN_GROUP_BOUNDARY = /\B(?=(\d{3})+$)/g;
const INDIAN_GROUP_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;

/** The decimals that `value` needs to show `significantDigitCount` digits. */
export function countDecimals(
  value: number,
  significantDigitCount: number,
): number {
  if (value === 0) {
    return 0;
  }
  const roundedValue = Number(value.toPrecision(significantDigitCount));
  const integerDigitCount = Math.floor(Math.log10(Math.abs(roundedValue))) + 1;
  const decimalCount = significantDigitCount - integerDigitCount;
  return Math.min(Math.max(decimalCount, 0), MAX_DECIMAL_COUNT);
}

/** As `countDecimals`, less the trailing zeros. */
export function countTrimmedDecimals(
  value: number,
  significantDigitCount: number = DEFAULT_SIGNIFICANT_DIGIT_COUNT,
): number {
  const text = value.toFixed(countDecimals(value, significantDigitCount));
  const [, fraction = ''] = text.split('.');
  return fraction.replace(/0+$/, '').length;
}

/**
 * Intl supplies only the separators. On Hermes each Intl call crosses into
 * native code, and Android and iOS round differently.
 */
export function createNumberFormat(locale: string): NumberFormat {
  const sample = normalizeDigits(
    new Intl.NumberFormat(locale, {
      numberingSystem: 'latn',
    } as Intl.NumberFormatOptions).format(1234567.5),
  );
  const decimalMark = sample.endsWith(',5') ? ',' : '.';
  const groupSeparator = /4(\D)5/.exec(sample)?.[1] ?? '';
  const groupBoundary = sample.startsWith(`12${groupSeparator}34`)
    ? INDIAN_GROUP_BOUNDARY
    : WESTERN_GROUP_BOUNDARY;

  function formatDigits(
    value: number,
    decimalCount: number,
    separator: string,
  ): string {
    const magnitude = Math.abs(value);
    const digits =
      magnitude < MIN_EXPONENT_NOTATION_VALUE
        ? magnitude.toFixed(decimalCount)
        : BigInt(magnitude).toString();
    const [integer = '', fraction] = digits.split('.');
    const sign = value < 0 && Number(digits) !== 0 ? '-' : '';
    const groups = integer.replace(groupBoundary, separator);
    return sign + groups + (fraction ? decimalMark + fraction : '');
  }

  return {
    decimalMark,
    formatFixed: (value, decimalCount) =>
      formatDigits(value, decimalCount, groupSeparator),
    formatTrimmed: (value, significantDigitCount) =>
      formatDigits(
        value,
        countTrimmedDecimals(value, significantDigitCount),
        groupSeparator,
      ),
    formatEditable: (value, decimalCount) =>
      formatDigits(value, decimalCount, ''),
  };
}
