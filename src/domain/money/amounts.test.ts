import fc from 'fast-check';
import { findAmountError, toMajorUnits, toMinorUnits } from './amounts';

test.each([
  [150.02, 'USD', 15_002],
  [1.15, 'USD', 115],
  [20_100, 'JPY', 20_100],
  [1.005, 'KWD', 1005],
])('%d %s is %i minor units', (amount, currency, expectedMinor) => {
  expect(toMinorUnits(amount, currency)).toBe(expectedMinor);
});

test.each([
  [0, 'USD', null],
  [999_999_999, 'KWD', null],
  [999_999_999.01, 'USD', 'outOfRange'],
  [-0.01, 'USD', 'outOfRange'],
  [NaN, 'USD', 'outOfRange'],
  [1.005, 'USD', 'tooManyDecimals'],
  [100.5, 'JPY', 'tooManyDecimals'],
])('the error for %d %s is %s', (amount, currency, expectedError) => {
  expect(findAmountError(amount, currency)).toBe(expectedError);
});

test('conversion to major units and back is lossless up to the largest day', () => {
  fc.assert(
    fc.property(
      fc.bigInt(0n, 100_000_000_000_000n).map(Number),
      fc.constantFrom('USD', 'JPY', 'KWD'),
      (amountMinor, currency) => {
        expect(
          toMinorUnits(toMajorUnits(amountMinor, currency), currency),
        ).toBe(amountMinor);
      },
    ),
  );
});
