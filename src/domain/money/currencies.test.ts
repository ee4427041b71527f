import { CURRENCIES, getCurrency, searchCurrencies } from './currencies';

function searchCodes(query: string): string[] {
  return searchCurrencies(query).map(({ code }) => code);
}

test('codes are unique', () => {
  expect(new Set(CURRENCIES.map(({ code }) => code)).size).toBe(
    CURRENCIES.length,
  );
});

test.each([
  ['USD', 2],
  ['JPY', 0],
  ['KWD', 3],
  ['IQD', 3],
  ['COP', 2],
])('%s has %i decimals', (code, expectedDecimals) => {
  expect(getCurrency(code).decimals).toBe(expectedDecimals);
});

test('an unknown code throws', () => {
  expect(() => getCurrency('ZZZ')).toThrow('Unknown currency code: ZZZ');
});

test('an empty search starts with the oilfield currencies', () => {
  expect(searchCodes('').slice(0, 3)).toEqual(['USD', 'CAD', 'ARS']);
});

test('a code match comes before a name match', () => {
  expect(searchCodes(' cad')[0]).toBe('CAD');
  expect(searchCodes('rub')).toEqual(['RUB', 'AWG', 'BYN']);
});

test('a name matches without its accents', () => {
  expect(searchCodes('bolivar')).toEqual(['VES']);
});
