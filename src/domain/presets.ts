export const CALCULATOR_IDS = [
  'brine',
  'acidBrine',
  'cleanRate',
  'screenout',
  'auger',
  'slurry',
  'converter',
] as const;

export type CalculatorId = (typeof CALCULATOR_IDS)[number];

/** A named set of one calculator's inputs. */
export type Preset = {
  id: string;
  calculator: CalculatorId;
  /** 1 to 60 characters. */
  name: string;
  /** Opaque to storage. The calculator validates it on load. */
  inputsJson: string;
  /** ISO 8601 timestamp. */
  savedAt: string;
};
