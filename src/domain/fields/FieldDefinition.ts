import type { Quantity } from '../units/quantities';
import { QUANTITIES } from '../units/quantities';

/** What a numeric field accepts. Limits are in `quantity.imperial`. */
export type FieldLimits = {
  quantity: Quantity;
  /** Inclusive. Without it, the value must be greater than 0. */
  min?: number;
  max: number;
  maxDecimalCount?: number;
};

export type FieldDefinition = FieldLimits & {
  /** The visible label and the accessibility label. */
  label: string;
};

/** The limits that every calculator shares. */
export const LIMITS = {
  volume: { quantity: QUANTITIES.volume, max: 100_000 },
  rate: { quantity: QUANTITIES.rate, max: 300 },
  depth: { quantity: QUANTITIES.depth, max: 50_000 },
  diameter: { quantity: QUANTITIES.diameter, min: 0.5, max: 30 },
  mass: { quantity: QUANTITIES.mass, max: 5_000_000 },
  pressure: { quantity: QUANTITIES.pressure, min: 0, max: 30_000 },
  fluidSg: { quantity: QUANTITIES.fluidSg, min: 0.5, max: 2.5 },
  proppantSg: { quantity: QUANTITIES.unitless, min: 1, max: 5 },
  bulkDensity: { quantity: QUANTITIES.bulkDensity, min: 30, max: 200 },
  concentration: { quantity: QUANTITIES.concentration, min: 0, max: 30 },
  augerOutput: { quantity: QUANTITIES.augerOutput, max: 200 },
} satisfies Record<string, FieldLimits>;
