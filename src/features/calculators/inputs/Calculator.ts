import type * as v from 'valibot';
import type { CalculatorId } from '../../../domain/presets';
import type { UnitSystem } from '../../../domain/units/quantities';

/** How one calculator's inputs are created, validated and converted. */
export type Calculator<Inputs> = {
  id: CalculatorId;
  title: string;
  /** Validates inputs that come from storage or from a preset. */
  inputsSchema: v.GenericSchema<Inputs>;
  createInputs(unitSystem: UnitSystem): Inputs;
  /** Shows every field in its default unit under `unitSystem`. */
  convertInputs(inputs: Inputs, unitSystem: UnitSystem): Inputs;
};
