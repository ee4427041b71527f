import type { NumericEntry } from '../../../domain/fields/numericEntry';
import { readEntry } from '../../../domain/fields/numericEntry';
import type { ConverterGroupId } from '../../../domain/units/converterGroups';
import { getCounterpartUnit } from '../../../domain/units/converterGroups';
import type { UnitId } from '../../../domain/units/units';
import { convertUnit, UNITS } from '../../../domain/units/units';
import type { Figure } from '../../../shared/formatting/Figure';
import { formatFigure } from '../../../shared/formatting/Figure';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import type { Summary } from '../../../shared/layout/Summary';
import type { ConverterInputs } from '../inputs/converterInputs';
import { CONVERTER_FIELDS } from '../inputs/converterInputs';

export type ConverterResults = {
  groupId: ConverterGroupId;
  entry: NumericEntry;
  isEmpty: boolean;
  isBelowAbsoluteZero: boolean;
  /** In the entry's typed unit. Null while it is empty or invalid. */
  value: number | null;
};

const MIN_SIGNIFICANT_DIGIT_COUNT = 5;
const MAX_SIGNIFICANT_DIGIT_COUNT = 12;

export function evaluateConverter(inputs: ConverterInputs): ConverterResults {
  const { groupId } = inputs;
  const entry = inputs.entries[groupId];
  const { status } = readEntry(CONVERTER_FIELDS[groupId], entry);
  const isBelowAbsoluteZero =
    groupId === 'temperature' &&
    entry.value !== null &&
    convertUnit(entry.value, entry.typedUnit, 'kelvin') < 0;
  return {
    groupId,
    entry,
    isEmpty: status === 'empty',
    isBelowAbsoluteZero,
    value: status === 'valid' && !isBelowAbsoluteZero ? entry.value : null,
  };
}

/** Five significant digits, or two decimals where that shows more. */
function countSignificantDigits(value: number): number {
  const integerDigitCount = Math.abs(value).toFixed(0).length;
  return Math.min(
    Math.max(integerDigitCount + 2, MIN_SIGNIFICANT_DIGIT_COUNT),
    MAX_SIGNIFICANT_DIGIT_COUNT,
  );
}

export function createConversionFigure(
  { entry, value }: ConverterResults,
  unit: UnitId,
  { numberFormat }: ResultFormat,
): Figure {
  const { symbol } = UNITS[unit];
  if (value === null) {
    return { label: symbol, text: null, unit: symbol };
  }
  const convertedValue = convertUnit(value, entry.typedUnit, unit);
  const text = numberFormat.formatTrimmed(
    convertedValue,
    countSignificantDigits(convertedValue),
  );
  return { label: symbol, text, unit: symbol };
}

export function summarizeConverter(
  results: ConverterResults,
  format: ResultFormat,
): Summary {
  const fromUnit = results.entry.displayUnit;
  const toUnit = getCounterpartUnit(results.groupId, fromUnit);
  const from = createConversionFigure(results, fromUnit, format);
  const to = createConversionFigure(results, toUnit, format);
  const label =
    from.text === null
      ? `${from.unit} to ${to.unit}`
      : `${formatFigure(from)} equals`;
  return {
    main: { ...to, label },
    details: [],
    hint: results.isEmpty ? 'Enter Value' : 'Check Value',
  };
}
