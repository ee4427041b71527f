import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { createNumberFormat } from '../../domain/numbers/numberFormat';
import { useServices } from '../services/useServices';

const numberFormats = new Map<string, NumberFormat>();

function getNumberFormat(locale: string): NumberFormat {
  const numberFormat = numberFormats.get(locale) ?? createNumberFormat(locale);
  numberFormats.set(locale, numberFormat);
  return numberFormat;
}

export function useNumberFormat(): NumberFormat {
  return getNumberFormat(useServices().locale);
}
