import type { NumberFormat } from '../numbers/numberFormat';
import { countDecimals } from '../numbers/numberFormat';
import type { UnitId } from '../units/units';
import { convertUnit, removeFloatNoise, UNITS } from '../units/units';
import type { FieldLimits } from './FieldDefinition';
import type { NumericEntry } from './numericEntry';
import { hasTooManyDecimals, parseFieldText, readEntry } from './numericEntry';

export type EntryProblem = {
  message: string;
  /** True when more typing can fix it, so the message waits for blur. */
  isIncomplete: boolean;
  /** The values that ambiguous text can mean, in the typed unit. */
  candidateValues?: number[];
};

const LIMIT_SIGNIFICANT_DIGIT_COUNT = 5;
const DIGITS_AND_MARKS = /^\s*\d[\d\s.,]*$/;

/** Rounds a converted limit toward the valid side, so that typing it passes. */
function formatLimit(
  value: number,
  round: (value: number) => number,
  numberFormat: NumberFormat,
): string {
  const scale = 10 ** countDecimals(value, LIMIT_SIGNIFICANT_DIGIT_COUNT);
  const roundedValue = round(removeFloatNoise(value * scale)) / scale;
  return numberFormat.formatTrimmed(roundedValue);
}

function describeRange(
  { quantity, min, max }: FieldLimits,
  unit: UnitId,
  numberFormat: NumberFormat,
): string {
  const convert = (value: number): number =>
    convertUnit(value, quantity.imperial, unit);
  const maxNumber = formatLimit(convert(max), Math.floor, numberFormat);
  const maxText = `${maxNumber} ${UNITS[unit].symbol}`.trim();
  if (min === undefined) {
    return `Enter more than 0, up to ${maxText}.`;
  }
  const minText = formatLimit(convert(min), Math.ceil, numberFormat);
  return `Enter ${minText} to ${maxText}.`;
}

function describeDecimalLimit({ maxDecimalCount }: FieldLimits): EntryProblem {
  const message =
    maxDecimalCount === 0
      ? 'Enter a whole number.'
      : `Use at most ${maxDecimalCount} decimals.`;
  return { message, isIncomplete: true };
}

function describeMalformedText(
  limits: FieldLimits,
  text: string,
  numberFormat: NumberFormat,
): string {
  if (limits.maxDecimalCount === 0) {
    return 'Enter a whole number.';
  }
  return DIGITS_AND_MARKS.test(text)
    ? `Check the separators, as in ${numberFormat.formatFixed(1500.5, 1)}.`
    : 'Enter a number in digits.';
}

function describeUnparsedText(
  limits: FieldLimits,
  entry: NumericEntry,
  numberFormat: NumberFormat,
): EntryProblem {
  const { decimalMark } = numberFormat;
  const text = entry.text ?? '';
  const parsed = parseFieldText(limits, text, entry.typedUnit, decimalMark);
  switch (parsed.status) {
    case 'ambiguous':
      return {
        message: 'Which do you mean?',
        isIncomplete: false,
        candidateValues: [parsed.groupedValue, parsed.decimalValue],
      };
    case 'tooManyDecimals':
      return describeDecimalLimit(limits);
    case 'tooLong':
      return { message: 'That number is too long.', isIncomplete: false };
    default:
      return {
        message: describeMalformedText(limits, text, numberFormat),
        isIncomplete: true,
      };
  }
}

/** Why the entry is invalid, in the user's words. Null if valid or empty. */
export function findEntryProblem(
  limits: FieldLimits,
  entry: NumericEntry,
  numberFormat: NumberFormat,
): EntryProblem | null {
  if (readEntry(limits, entry).status !== 'invalid') {
    return null;
  }
  if (entry.value === null) {
    return describeUnparsedText(limits, entry, numberFormat);
  }
  if (hasTooManyDecimals(limits, entry.value)) {
    return describeDecimalLimit(limits);
  }
  const { imperial } = limits.quantity;
  const value = convertUnit(entry.value, entry.typedUnit, imperial);
  return {
    message: describeRange(limits, entry.displayUnit, numberFormat),
    isIncomplete: entry.value >= 0 && value <= limits.max,
  };
}
