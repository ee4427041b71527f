import fc from 'fast-check';
import { createNumberFormat } from './numberFormat';
import { parseNumber } from './parseNumber';

const LOCALES = [
  'en-US',
  'en-IN',
  'es-AR',
  'fr-CA',
  'de-CH',
  'ar-EG',
  'ar-DZ',
  'ru-RU',
];

it.each([
  ['en-US', '1,234,567.50'],
  ['en-IN', '12,34,567.50'],
  ['es-AR', '1.234.567,50'],
  ['fr-CA', '1\u00a0234\u00a0567,50'],
  ['ar-EG', '1,234,567.50'],
])('writes the separators of %s with Latin digits', (locale, expected) => {
  expect(createNumberFormat(locale).formatFixed(1_234_567.5, 2)).toBe(expected);
});

describe('in en-US', () => {
  const { formatFixed, formatTrimmed, formatEditable } =
    createNumberFormat('en-US');

  it('drops the sign of a value that rounds to zero', () => {
    expect(formatFixed(-0.001, 1)).toBe('0.0');
  });

  it('writes no exponent for a very large value', () => {
    expect(formatFixed(1e21, 0)).toBe('1,000,000,000,000,000,000,000');
  });

  it.each([
    [2.5, '2.5'],
    [0.000123456, '0.00012346'],
    [123_456.7, '123,457'],
    [9.99999, '10'],
  ])('trims %d to %s', (value, expected) => {
    expect(formatTrimmed(value)).toBe(expected);
  });

  it('writes no grouping into a field', () => {
    expect(formatEditable(73_000.5, 2)).toBe('73000.50');
  });
});

it.each(LOCALES)('loses nothing from format to parse in %s', locale => {
  const { decimalMark, formatFixed, formatEditable } =
    createNumberFormat(locale);
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 999_999_999_999 }),
      fc.integer({ min: 0, max: 4 }),
      fc.constantFrom(formatFixed, formatEditable),
      (digits, decimalCount, format) => {
        const value = digits / 10 ** decimalCount;
        const { status, ...readings } = parseNumber(
          format(value, decimalCount),
          { decimalMark, isBelowThousand: false },
        );
        expect(Object.values(readings)).toContain(value);
      },
    ),
  );
});
