import {
  getDisplayValue,
  readEntry,
} from '../../../domain/fields/numericEntry';
import type { NumberFormat } from '../../../domain/numbers/numberFormat';
import { countTrimmedDecimals } from '../../../domain/numbers/numberFormat';
import { UNITS } from '../../../domain/units/units';
import { NO_VALUE } from '../../../shared/formatting/Figure';
import type { FormatTerm, Formula } from '../formulas/Formula';
import type { Report } from './report';

const PLAIN_NUMBER = /\d+(?:\.(\d+))?/g;

/** Written like the constants beside it, so that one pass localizes both. */
const formatTerm: FormatTerm = value =>
  typeof value === 'number'
    ? value.toFixed(countTrimmedDecimals(value))
    : NO_VALUE;

/** `3000 m = 9842.5 ft`, for each input that is not in the formula's unit. */
function listConversions({ fields }: Report): string[] {
  return fields.flatMap(({ definition, entry }) => {
    const formulaUnit = definition.quantity.imperial;
    const { value } = readEntry(definition, entry);
    if (value === null || entry.displayUnit === formulaUnit) {
      return [];
    }
    return `${formatTerm(getDisplayValue(entry))} ${UNITS[entry.displayUnit].symbol} = ${formatTerm(value)} ${UNITS[formulaUnit].symbol}`;
  });
}

/** The formula with the user's numbers, in the phone's separators. */
export function createFormulaCard(
  getFormula: (formatTerm: FormatTerm) => Formula,
  report: Report,
  numberFormat: NumberFormat,
): Formula {
  const { steps, assumptions } = getFormula(formatTerm);
  const conversions = listConversions(report);
  const conversionStep = {
    equation: 'Your inputs in the formula’s units',
    substitution: conversions.join('\n'),
  };
  const localizeNumbers = (text: string): string =>
    text.replace(PLAIN_NUMBER, (digits, fraction: string = '') =>
      numberFormat.formatFixed(Number(digits), fraction.length),
    );

  return {
    steps: [...(conversions.length > 0 ? [conversionStep] : []), ...steps].map(
      ({ equation, substitution }) => ({
        equation: equation.replace(
          /(\d)\.(\d)/g,
          `$1${numberFormat.decimalMark}$2`,
        ),
        substitution: localizeNumbers(substitution),
      }),
    ),
    assumptions,
  };
}
