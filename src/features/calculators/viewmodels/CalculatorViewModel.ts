import type { Summary } from '../../../shared/layout/Summary';
import type { FormatTerm, Formula } from '../formulas/Formula';
import type { Report } from './report';

/** What `CalculatorLayout` needs from every calculator's view model. */
export type CalculatorViewModel = {
  summary: Summary;
  /** Called only for Share and the open formula card. */
  getReport(): Report;
  /** Called only while the formula card is open. */
  getFormula(formatTerm: FormatTerm): Formula;
};
