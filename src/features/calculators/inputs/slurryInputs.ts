import * as v from 'valibot';
import { LIMITS } from '../../../domain/fields/FieldDefinition';
import type { Entries } from '../../../domain/fields/fieldGroup';
import {
  convertEntries,
  createEntries,
  createEntriesSchema,
} from '../../../domain/fields/fieldGroup';
import type { Calculator } from './Calculator';
import {
  CONCENTRATION_FIELD,
  DEFAULT_PROPPANT_SG,
  PROPPANT_SG_FIELD,
} from './commonFields';

export const SLURRY_FIELDS = {
  concentration: CONCENTRATION_FIELD,
  tvd: { label: 'TVD', ...LIMITS.depth },
  fluidSg: { label: 'Base fluid SG', ...LIMITS.fluidSg },
  proppantSg: PROPPANT_SG_FIELD,
  surfacePressure: {
    label: 'Surface pressure on clean fluid',
    ...LIMITS.pressure,
  },
};

export type SlurryInputs = {
  hasForecast: boolean;
  entries: Entries<keyof typeof SLURRY_FIELDS>;
};

export const SLURRY_CALCULATOR: Calculator<SlurryInputs> = {
  id: 'slurry',
  title: 'Slurry Hydrostatic',
  inputsSchema: v.object({
    hasForecast: v.boolean(),
    entries: createEntriesSchema(SLURRY_FIELDS),
  }),
  createInputs: unitSystem => ({
    hasForecast: false,
    entries: createEntries(SLURRY_FIELDS, unitSystem, {
      fluidSg: 1,
      proppantSg: DEFAULT_PROPPANT_SG,
    }),
  }),
  convertInputs: (inputs, unitSystem) => ({
    ...inputs,
    entries: convertEntries(SLURRY_FIELDS, inputs.entries, unitSystem),
  }),
};
