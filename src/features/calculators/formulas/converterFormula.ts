import { getCounterpartUnit } from '../../../domain/units/converterGroups';
import { convertUnit, UNITS } from '../../../domain/units/units';
import type { ConverterResults } from '../results/converterResults';
import type { FormatTerm, Formula } from './Formula';

export function describeConverterFormula(
  { groupId, entry, value }: ConverterResults,
  formatTerm: FormatTerm,
): Formula {
  const fromUnit = entry.displayUnit;
  const toUnit = getCounterpartUnit(groupId, fromUnit);
  const offset = convertUnit(0, fromUnit, toUnit);
  const factor = convertUnit(1, fromUnit, toUnit) - offset;
  const offsetText =
    offset === 0
      ? ''
      : ` ${offset > 0 ? '+' : '−'} ${formatTerm(Math.abs(offset))}`;
  const operation = `× ${formatTerm(factor)}${offsetText}`;
  const formatIn = (unit: typeof fromUnit): string =>
    formatTerm(
      value === null ? null : convertUnit(value, entry.typedUnit, unit),
    );
  return {
    steps: [
      {
        equation: `${UNITS[toUnit].symbol} = ${UNITS[fromUnit].symbol} ${operation}`,
        substitution: `${formatIn(fromUnit)} ${operation} = ${formatIn(toUnit)} ${UNITS[toUnit].symbol}`,
      },
    ],
    assumptions: [
      'Conversions use exact factors; the factor above is rounded for display.',
      'Gallons and tons are US units. A barrel is 42 gallons.',
      'SG is relative to water at 8.33 ppg.',
    ],
  };
}
