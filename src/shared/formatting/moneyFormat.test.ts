import { createNumberFormat } from '../../domain/numbers/numberFormat';
import { createMoneyFormat } from './moneyFormat';

const EN_US = createNumberFormat('en-US');

it.each([
  ['USD', 105_000, '$1,050.00'],
  ['JPY', 202, '¥202'],
  ['KWD', 1500, 'KWD\u00a01.500'],
])('writes %s with its own decimals', (currency, amountMinor, expected) => {
  expect(createMoneyFormat(currency, EN_US).format(amountMinor)).toBe(expected);
});

it.each([
  [105_000, '$1,050'],
  [105_050, '$1,050.50'],
])('shortens %d cents without rounding', (amountMinor, expected) => {
  expect(createMoneyFormat('USD', EN_US).formatShort(amountMinor)).toBe(
    expected,
  );
});

it.each([
  [0, '0'],
  [250_000, '2.5k'],
  [1_500_000_000, '15M'],
])('abbreviates %d cents for an axis', (amountMinor, expected) => {
  expect(createMoneyFormat('USD', EN_US).formatCompact(amountMinor)).toBe(
    expected,
  );
});
