/** A labeled result, ready to display. */
export type Figure = {
  label: string;
  /** Null when the result depends on a missing or invalid input. */
  text: string | null;
  unit: string;
  onCycleUnit?: () => void;
};

export const NO_VALUE = '—';

/** The value with its unit: `25.6 lb/bbl`, or `—`. */
export function formatFigure({ text, unit }: Figure): string {
  return text === null ? NO_VALUE : `${text} ${unit}`.trim();
}

/** The label and the value: `Salt per barrel: 25.6 lb/bbl`. */
export function describeFigure(figure: Figure): string {
  return `${figure.label}: ${formatFigure(figure)}`;
}
