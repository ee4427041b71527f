import { toMajorUnits } from '../../domain/money/amounts';
import { getCurrency } from '../../domain/money/currencies';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import type { Figure } from './Figure';

/** Formats integer minor units of one currency. Only `formatCompact` rounds. */
export type MoneyFormat = {
  /** `$1,050.00` */
  format(amountMinor: number): string;
  /** `$1,050`, but `$1,050.50` */
  formatShort(amountMinor: number): string;
  /** `1.5k`, for a chart axis. */
  formatCompact(amountMinor: number): string;
  /** With the ISO code as its unit, unless the code is already the symbol. */
  createFigure(label: string, amountMinor: number | null): Figure;
  /** For use beside the ISO code, which it does not repeat. */
  createShortFigure(label: string, amountMinor: number | null): Figure;
};

const MAGNITUDES = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

export function createMoneyFormat(
  currency: string,
  numberFormat: NumberFormat,
): MoneyFormat {
  const { symbol, decimals } = getCurrency(currency);
  const prefix = /[A-Za-z]$/.test(symbol) ? `${symbol}\u00a0` : symbol;

  const format = (amountMinor: number): string =>
    prefix +
    numberFormat.formatFixed(toMajorUnits(amountMinor, currency), decimals);

  function formatShort(amountMinor: number): string {
    const amount = toMajorUnits(amountMinor, currency);
    return Number.isInteger(amount)
      ? prefix + numberFormat.formatFixed(amount, 0)
      : format(amountMinor);
  }

  function formatCompact(amountMinor: number): string {
    const amount = toMajorUnits(amountMinor, currency);
    const { size = 1, suffix = '' } =
      MAGNITUDES.find(magnitude => amount >= magnitude.size) ?? {};
    return numberFormat.formatTrimmed(amount / size, 3) + suffix;
  }

  return {
    format,
    formatShort,
    formatCompact,
    createFigure: (label, amountMinor) => ({
      label,
      text: amountMinor === null ? null : format(amountMinor),
      unit: symbol === currency ? '' : currency,
    }),
    createShortFigure: (label, amountMinor) => ({
      label,
      text:
        amountMinor === null
          ? null
          : formatShort(amountMinor).replace(`${currency}\u00a0`, ''),
      unit: '',
    }),
  };
}
