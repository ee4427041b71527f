import type { NumberFormat } from '../numbers/numberFormat';
import { countTrimmedDecimals } from '../numbers/numberFormat';
import type { DecimalMark, ParsedNumber } from '../numbers/parseNumber';
import { parseNumber } from '../numbers/parseNumber';
import type { UnitSystem } from '../units/quantities';
import type { UnitId } from '../units/units';
import { convertUnit } from '../units/units';
import type { FieldLimits } from './FieldDefinition';

/** The state of a numeric field, as stored in memory, on disk and in presets. */
export type NumericEntry = {
  /** The text as typed, or null when the app wrote `value`. */
  text: string | null;
  /** In `typedUnit`. Null when `text` is empty or not one number. */
  value: number | null;
  typedUnit: UnitId;
  displayUnit: UnitId;
};

export type FieldReading =
  | { status: 'valid'; value: number }
  | { status: 'empty' | 'invalid'; value: null };

const EXACT_DIGIT_COUNT = 14;

/** An entry that the app writes: `value` in `unit`, or an empty one for null. */
export function createEntry(value: number | null, unit: UnitId): NumericEntry {
  return { text: null, value, typedUnit: unit, displayUnit: unit };
}

/** An entry of `value`, given in formula units, shown in the default unit. */
export function createDefaultEntry(
  limits: FieldLimits,
  unitSystem: UnitSystem,
  value: number | null = null,
): NumericEntry {
  const { quantity } = limits;
  return showEntryIn(
    createEntry(value, quantity.imperial),
    quantity[unitSystem],
  );
}

/** Replaces the value, given in formula units, and keeps the display unit. */
export function writeEntryValue(
  limits: FieldLimits,
  entry: NumericEntry,
  value: number,
): NumericEntry {
  return showEntryIn(
    createEntry(value, limits.quantity.imperial),
    entry.displayUnit,
  );
}

export function parseFieldText(
  limits: FieldLimits,
  text: string,
  unit: UnitId,
  decimalMark: DecimalMark,
): ParsedNumber {
  const max = convertUnit(limits.max, limits.quantity.imperial, unit);
  return parseNumber(text, {
    decimalMark,
    isBelowThousand: max < 1000,
    maxDecimalCount: limits.maxDecimalCount,
  });
}

/** The entry after the user types `text` into a field that shows `unit`. */
export function createTypedEntry(
  limits: FieldLimits,
  text: string,
  unit: UnitId,
  decimalMark: DecimalMark,
): NumericEntry {
  const parsed = parseFieldText(limits, text, unit, decimalMark);
  const value = parsed.status === 'valid' ? parsed.value : null;
  return { text, value, typedUnit: unit, displayUnit: unit };
}

export function isEntryEmpty(entry: NumericEntry): boolean {
  return entry.value === null && (entry.text ?? '').trim() === '';
}

/**
 * Changes the display unit. Text that is not a number keeps its unit, because
 * it cannot be converted and must not be relabeled.
 */
export function showEntryIn(entry: NumericEntry, unit: UnitId): NumericEntry {
  if (isEntryEmpty(entry)) {
    return createEntry(null, unit);
  }
  return entry.value === null ? entry : { ...entry, displayUnit: unit };
}

/** The entry's value in its display unit, whether or not it is in range. */
export function getDisplayValue(entry: NumericEntry): number | null {
  return entry.value === null
    ? null
    : convertUnit(entry.value, entry.typedUnit, entry.displayUnit);
}

export function getDisplayText(
  limits: FieldLimits,
  entry: NumericEntry,
  numberFormat: NumberFormat,
): string {
  if (entry.text !== null && entry.typedUnit === entry.displayUnit) {
    return entry.text;
  }
  const value = getDisplayValue(entry);
  if (value === null) {
    return '';
  }
  return numberFormat.formatEditable(value, countFieldDecimals(limits, value));
}

/** A field with a decimal limit, such as an amount, shows every digit. */
function countFieldDecimals(limits: FieldLimits, value: number): number {
  if (limits.maxDecimalCount === undefined || Number.isInteger(value)) {
    return countTrimmedDecimals(value);
  }
  return Math.max(
    limits.maxDecimalCount,
    countTrimmedDecimals(value, EXACT_DIGIT_COUNT),
  );
}

export function hasTooManyDecimals(
  limits: FieldLimits,
  value: number,
): boolean {
  return (
    limits.maxDecimalCount !== undefined &&
    Number(value.toFixed(limits.maxDecimalCount)) !== value
  );
}

/** Checks the entry against `limits` and gives its value in formula units. */
export function readEntry(
  limits: FieldLimits,
  entry: NumericEntry,
): FieldReading {
  if (entry.value === null) {
    return { status: isEntryEmpty(entry) ? 'empty' : 'invalid', value: null };
  }
  const { quantity, min, max } = limits;
  const value = convertUnit(entry.value, entry.typedUnit, quantity.imperial);
  const isValid =
    (min === undefined ? value > 0 : value >= min) &&
    value <= max &&
    !hasTooManyDecimals(limits, value);
  return isValid
    ? { status: 'valid', value }
    : { status: 'invalid', value: null };
}

/** For an optional field: an empty one reads as `value`. */
export function withDefault(
  reading: FieldReading,
  value: number,
): FieldReading {
  return reading.status === 'empty' ? { status: 'valid', value } : reading;
}
