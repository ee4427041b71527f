import * as v from 'valibot';
import { LIMITS } from '../../../domain/fields/FieldDefinition';
import type { Entries } from '../../../domain/fields/fieldGroup';
import {
  convertEntries,
  createEntries,
  createEntriesSchema,
} from '../../../domain/fields/fieldGroup';
import { QUANTITIES } from '../../../domain/units/quantities';
import type { Calculator } from './Calculator';
import {
  DEFAULT_PROPPANT_SG,
  PROPPANT_SG_FIELD,
  SLURRY_RATE_FIELD,
} from './commonFields';

export const AUGER_COUNT_SCALE = { min: 1, max: 6, step: 1 };

export const AUGER_FIELDS = {
  target: { label: 'Target concentration', ...LIMITS.concentration },
  cleanRate: { label: 'Clean rate', ...LIMITS.rate },
  slurryRate: SLURRY_RATE_FIELD,
  proppantSg: PROPPANT_SG_FIELD,
  output: { label: 'Auger output', ...LIMITS.augerOutput },
  actualSpeed: {
    label: 'Actual speed',
    quantity: QUANTITIES.speed,
    min: 0,
    max: 999,
  },
};

export type AugerInputs = {
  rateBasis: 'clean' | 'slurry';
  augerCount: number;
  entries: Entries<keyof typeof AUGER_FIELDS>;
};

export const AUGER_CALCULATOR: Calculator<AugerInputs> = {
  id: 'auger',
  title: 'Auger',
  inputsSchema: v.object({
    rateBasis: v.picklist(['clean', 'slurry']),
    augerCount: v.pipe(
      v.number(),
      v.integer(),
      v.minValue(AUGER_COUNT_SCALE.min),
      v.maxValue(AUGER_COUNT_SCALE.max),
    ),
    entries: createEntriesSchema(AUGER_FIELDS),
  }),
  createInputs: unitSystem => ({
    rateBasis: 'clean',
    augerCount: 1,
    entries: createEntries(AUGER_FIELDS, unitSystem, {
      target: 1,
      cleanRate: 80,
      proppantSg: DEFAULT_PROPPANT_SG,
      output: 30,
    }),
  }),
  convertInputs: (inputs, unitSystem) => ({
    ...inputs,
    entries: convertEntries(AUGER_FIELDS, inputs.entries, unitSystem),
  }),
};
