import {
  createEntry,
  getDisplayValue,
  showEntryIn,
} from '../../../domain/fields/numericEntry';
import type { ConverterGroupId } from '../../../domain/units/converterGroups';
import type { UnitId } from '../../../domain/units/units';
import { convertUnit, UNITS } from '../../../domain/units/units';
import type { NumberFieldProps } from '../../../shared/fields/NumberField';
import type { Figure } from '../../../shared/formatting/Figure';
import { describeConverterFormula } from '../formulas/converterFormula';
import {
  CONVERTER_CALCULATOR,
  CONVERTER_FIELDS,
} from '../inputs/converterInputs';
import {
  createConversionFigure,
  evaluateConverter,
  summarizeConverter,
} from '../results/converterResults';
import type { CalculatorViewModel } from './CalculatorViewModel';
import { useCalculatorInputs } from './useCalculatorInputs';

type Conversion = { unit: UnitId; figure: Figure; isFromUnit: boolean };

type ConverterViewModel = CalculatorViewModel & {
  groupId: ConverterGroupId;
  setGroupId(groupId: ConverterGroupId): void;
  field: NumberFieldProps;
  /** False until there is a number: typing would replace a lone minus. */
  canToggleSign: boolean;
  toggleSign(): void;
  conversions: Conversion[];
  setFromUnit(unit: UnitId): void;
};

export function useConverterViewModel(): ConverterViewModel {
  const { inputs, updateInputs, fields, format } = useCalculatorInputs(
    CONVERTER_CALCULATOR,
    CONVERTER_FIELDS,
  );
  const { formatTrimmed } = format.numberFormat;
  const results = evaluateConverter(inputs);
  const field = fields[inputs.groupId];
  const { definition, entry, onChange } = field;
  const fromUnit = entry.displayUnit;
  const displayValue = getDisplayValue(entry) ?? 0;
  const conversions = definition.quantity.units.map(unit => ({
    unit,
    figure: createConversionFigure(results, unit, format),
    isFromUnit: unit === fromUnit,
  }));

  return {
    summary: summarizeConverter(results, format),
    groupId: inputs.groupId,
    setGroupId: groupId => updateInputs({ groupId }),
    field: {
      ...field,
      error: results.isBelowAbsoluteZero
        ? `Below absolute zero, which is ${formatTrimmed(convertUnit(0, 'kelvin', fromUnit))} ${UNITS[fromUnit].symbol}.`
        : undefined,
    },
    canToggleSign: displayValue !== 0,
    toggleSign: () => onChange(createEntry(-displayValue, fromUnit)),
    conversions,
    setFromUnit: unit => onChange(showEntryIn(entry, unit)),
    getReport: () => ({
      fields: [field],
      results: conversions.map(({ figure }) => ({ ...figure, unit: '' })),
    }),
    getFormula: formatTerm => describeConverterFormula(results, formatTerm),
  };
}
