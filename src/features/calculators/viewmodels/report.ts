import {
  getDisplayValue,
  isEntryEmpty,
} from '../../../domain/fields/numericEntry';
import type { NumberFormat } from '../../../domain/numbers/numberFormat';
import { UNITS } from '../../../domain/units/units';
import type { EntryField } from '../../../shared/fields/useEntryFields';
import type { Figure } from '../../../shared/formatting/Figure';
import { describeFigure } from '../../../shared/formatting/Figure';
import type { Summary } from '../../../shared/layout/Summary';

type ReportField = Pick<EntryField, 'definition' | 'entry'>;

export type Report = {
  /** Lines for the inputs that are not numeric fields: `Salt: KCl`. */
  choices?: string[];
  fields: ReportField[];
  /** The results beyond those in the header. */
  results?: Figure[];
  notes?: string[];
};

function describeField(
  { definition, entry }: ReportField,
  numberFormat: NumberFormat,
): string {
  const value = getDisplayValue(entry);
  return describeFigure({
    label: definition.label,
    text: value === null ? null : numberFormat.formatTrimmed(value),
    unit: UNITS[entry.displayUnit].symbol,
  });
}

/** The plain text that Share sends. Empty inputs and results are left out. */
export function formatReport(
  title: string,
  { main, details, badge, alert }: Summary,
  { choices = [], fields, results = [], notes = [] }: Report,
  numberFormat: NumberFormat,
): string {
  const inputLines = fields
    .filter(({ entry }) => !isEntryEmpty(entry))
    .map(field => describeField(field, numberFormat));
  const resultLines = [...details, ...results]
    .filter(({ text }) => text !== null)
    .map(describeFigure);
  return [
    `FracTally: ${title}`,
    '',
    'Inputs',
    ...choices,
    ...inputLines,
    '',
    'Results',
    alert ? `${alert.title}. ${alert.message}` : describeFigure(main),
    ...resultLines,
    ...(badge ? [badge.label] : []),
    ...notes,
  ].join('\n');
}
