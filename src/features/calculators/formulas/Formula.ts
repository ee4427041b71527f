export type FormulaStep = {
  equation: string;
  /** The equation's right side with the user's numbers, and its result. */
  substitution: string;
};

/** The content of a calculator's formula card, in field units. */
export type Formula = { steps: FormulaStep[]; assumptions: string[] };

/** Formats a number for a substitution, or "—" while it is unknown. */
export type FormatTerm = (value: number | null | undefined) => string;
