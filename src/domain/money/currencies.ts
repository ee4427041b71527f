import currencyData from './currencies.json';

export type Currency = {
  code: string;
  name: string;
  /** ISO 4217 minor unit exponent. Stored amounts depend on it: never edit. */
  decimals: number;
  /** Equal to `code` when the currency has no unambiguous symbol. */
  symbol: string;
};

/** Oilfield currencies first, then the rest by code. */
export const CURRENCIES: readonly Currency[] = currencyData;

const CURRENCIES_BY_CODE = new Map(
  CURRENCIES.map(currency => [currency.code, currency]),
);

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code);
}

/** Throws for an unknown `code`. Check external input with `isCurrencyCode`. */
export function getCurrency(code: string): Currency {
  const currency = CURRENCIES_BY_CODE.get(code);
  if (!currency) {
    throw new RangeError(`Unknown currency code: ${code}`);
  }
  return currency;
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase();
}

/** Matches on code or name, ignoring case and accents. Code matches lead. */
export function searchCurrencies(query: string): Currency[] {
  const searchText = normalizeSearchText(query.trim());
  const codeMatches = CURRENCIES.filter(({ code }) =>
    code.startsWith(searchText),
  );
  const nameMatches = CURRENCIES.filter(
    ({ code, name }) =>
      !code.startsWith(searchText) &&
      normalizeSearchText(name).includes(searchText),
  );
  return [...codeMatches, ...nameMatches];
}
