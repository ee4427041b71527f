import fc from 'fast-check';
import { parseNumber } from './parseNumber';

const POINT = { decimalMark: '.', isBelowThousand: false } as const;
const COMMA = { decimalMark: ',', isBelowThousand: false } as const;

describe.each([POINT, COMMA])(
  'on a phone whose decimal mark is $decimalMark',
  options => {
    it.each([
      ['2,65', 2.65],
      ['2.65', 2.65],
      ['4,778', 4.778],
      ['4.778', 4.778],
    ])(
      'reads %s as %d in a field whose maximum is below 1,000',
      (text, value) => {
        expect(
          parseNumber(text, { ...options, isBelowThousand: true }),
        ).toEqual({ status: 'valid', value });
      },
    );

    it.each([
      ['١٥٠٫٥', 150.5],
      ['٢٫٥٠٠', 2.5],
      ['١٥٬٠٠٠', 15_000],
      ['۱۵۰', 150],
      [' 15 000 ', 15_000],
      ['\u200e15\u00a0000', 15_000],
      ['15’000', 15_000],
      ['.5', 0.5],
      ['5.', 5],
      ['007', 7],
      ['−4', -4],
      ['-0', 0],
    ])('reads %j as %d', (text, value) => {
      expect(parseNumber(text, options)).toEqual({ status: 'valid', value });
    });

    it.each([
      '12abc',
      '1.2.3',
      '1,2,3',
      '1e5',
      '0x10',
      'Infinity',
      '.',
      '-',
      '--4',
      '4-',
    ])('rejects %j', text => {
      expect(parseNumber(text, options)).toEqual({ status: 'malformed' });
    });

    it('reads spaces alone as empty', () => {
      expect(parseNumber('  ', options)).toEqual({ status: 'empty' });
    });

    it('rejects more decimals than maxDecimalCount', () => {
      expect(
        parseNumber('1500.505', { ...options, maxDecimalCount: 2 }),
      ).toEqual({ status: 'tooManyDecimals' });
    });

    it('refuses text over 32 characters', () => {
      expect(parseNumber('9'.repeat(33), options)).toEqual({
        status: 'tooLong',
      });
    });

    it('never gives a value that is not finite', () => {
      const numberLikeText = fc.string({
        unit: fc.constantFrom(...'0123456789.,- e٫٬٥'),
        maxLength: 40,
      });
      fc.assert(
        fc.property(
          fc.oneof(numberLikeText, fc.string({ unit: 'binary' })),
          text => {
            const { status, ...values } = parseNumber(text, options);
            expect(Object.values(values).every(Number.isFinite)).toBe(true);
          },
        ),
        { numRuns: 3000 },
      );
    });
  },
);

describe('on a phone with a decimal point', () => {
  it.each([
    ['15,000', 15_000],
    ['1,50,000', 150_000],
    ['1,500,000.50', 1_500_000.5],
    ['2.500', 2.5],
  ])('reads %s as %d', (text, value) => {
    expect(parseNumber(text, POINT)).toEqual({ status: 'valid', value });
  });

  it.each(['15,00', '1,5000', '0,500', '1.500,5'])(
    'rejects the groups in %s',
    text => {
      expect(parseNumber(text, POINT)).toEqual({ status: 'malformed' });
    },
  );
});

describe('on a phone with a decimal comma', () => {
  it.each([
    ['1.500.000,50', 1_500_000.5],
    ['1.500.000', 1_500_000],
    ['73\u202f000,5', 73_000.5],
    ['2.5', 2.5],
    ['0,500', 0.5],
    ['1500.250', 1500.25],
  ])('reads %s as %d', (text, value) => {
    expect(parseNumber(text, COMMA)).toEqual({ status: 'valid', value });
  });

  it.each([
    ['2.500', 2500, 2.5],
    ['15,000', 15_000, 15],
  ])('offers both readings of %s', (text, groupedValue, decimalValue) => {
    expect(parseNumber(text, COMMA)).toEqual({
      status: 'ambiguous',
      groupedValue,
      decimalValue,
    });
  });
});
