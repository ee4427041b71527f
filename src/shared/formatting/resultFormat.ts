import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { countDecimals } from '../../domain/numbers/numberFormat';
import type { Quantity } from '../../domain/units/quantities';
import type { UnitId } from '../../domain/units/units';
import { convertUnit, UNITS } from '../../domain/units/units';
import type { Figure } from './Figure';

/** Formats values, given in formula units, in the units that a screen shows. */
export type ResultFormat = {
  numberFormat: NumberFormat;
  getUnit(quantity: Quantity): UnitId;
  getSymbol(quantity: Quantity): string;
  /** Without the unit. `decimalCount` replaces the unit's own precision. */
  formatValue(value: number, quantity: Quantity, decimalCount?: number): string;
  formatWithUnit(value: number, quantity: Quantity): string;
  createFigure(
    label: string,
    value: number | null,
    quantity: Quantity,
    decimalCount?: number,
  ): Figure;
};

const MIN_SIGNIFICANT_DIGIT_COUNT = 3;
const MAX_RESULT_DECIMAL_COUNT = 6;

function countResultDecimals(value: number, unit: UnitId): number {
  const decimalCount = countDecimals(value, MIN_SIGNIFICANT_DIGIT_COUNT);
  return Math.max(
    UNITS[unit].decimalCount,
    Math.min(decimalCount, MAX_RESULT_DECIMAL_COUNT),
  );
}

export function createResultFormat(
  numberFormat: NumberFormat,
  getUnit: (quantity: Quantity) => UnitId,
  cycleUnit?: (quantity: Quantity) => void,
): ResultFormat {
  const getSymbol = (quantity: Quantity): string =>
    UNITS[getUnit(quantity)].symbol;

  const formatValue: ResultFormat['formatValue'] = (
    value,
    quantity,
    decimalCount,
  ) => {
    const unit = getUnit(quantity);
    const displayValue = convertUnit(value, quantity.imperial, unit);
    return numberFormat.formatFixed(
      displayValue,
      decimalCount ?? countResultDecimals(displayValue, unit),
    );
  };

  return {
    numberFormat,
    getUnit,
    getSymbol,
    formatValue,
    formatWithUnit: (value, quantity) =>
      `${formatValue(value, quantity)} ${getSymbol(quantity)}`.trim(),
    createFigure: (label, value, quantity, decimalCount) => ({
      label,
      text: value === null ? null : formatValue(value, quantity, decimalCount),
      unit: getSymbol(quantity),
      onCycleUnit:
        cycleUnit && value !== null && quantity.units.length > 1
          ? () => cycleUnit(quantity)
          : undefined,
    }),
  };
}
