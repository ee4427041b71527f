import { getCurrency } from './currencies';

/** Upper limit of a stage amount or a base salary, in major units. */
export const MAX_AMOUNT = 999_999_999;

function getMinorUnitFactor(currency: string): number {
  return 10 ** getCurrency(currency).decimals;
}

/** USD 150.02 becomes 15002. Exact for an `amount` with no `findAmountError`. */
export function toMinorUnits(amount: number, currency: string): number {
  return Math.round(amount * getMinorUnitFactor(currency));
}

/** 15002 becomes USD 150.02. For display and files; add only minor units. */
export function toMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / getMinorUnitFactor(currency);
}

export type AmountError = 'outOfRange' | 'tooManyDecimals';

/** Checks a stage amount or a base salary, given in major units. */
export function findAmountError(
  amount: number,
  currency: string,
): AmountError | null {
  if (!(amount >= 0 && amount <= MAX_AMOUNT)) {
    return 'outOfRange';
  }
  const roundedAmount = toMajorUnits(toMinorUnits(amount, currency), currency);
  return roundedAmount === amount ? null : 'tooManyDecimals';
}
