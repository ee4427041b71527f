import type { Summary } from '../../../shared/layout/Summary';
import type { FormatTerm, Formula } from '../formulas/Formula';
import type { Report } from './report';

/** What `CalculatorLayout` needs from every calculator's view model. */
export type CalculatorViewModel = {
  summary: Summary;
  /** Called only when the user shares. */
  getReport(): Report;
  /** Called only while the formula card is open. */
  getFormula(term: FormatTerm): Formula;
};
