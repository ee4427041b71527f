import * as v from 'valibot';
import { LIMITS } from '../../../domain/fields/FieldDefinition';
import type { Entries } from '../../../domain/fields/fieldGroup';
import {
  convertEntries,
  createEntries,
  createEntriesSchema,
} from '../../../domain/fields/fieldGroup';
import type { Salt } from '../../../domain/reference/salts';
import { SALTS } from '../../../domain/reference/salts';
import type { Calculator } from './Calculator';

export const ACID_BRINE_FIELDS = {
  acidVolume: { label: 'Acid volume', ...LIMITS.volume },
  acidSg: { label: 'Acid SG', ...LIMITS.fluidSg },
  brineVolume: { label: 'Brine volume', ...LIMITS.volume },
  brineSg: { label: 'Brine SG', ...LIMITS.fluidSg },
  extraSalt: { label: 'Extra salt', ...LIMITS.mass, min: 0 },
};

export type AcidBrineInputs = {
  salt: Salt;
  entries: Entries<keyof typeof ACID_BRINE_FIELDS>;
};

export const ACID_BRINE_CALCULATOR: Calculator<AcidBrineInputs> = {
  id: 'acidBrine',
  title: 'Acid-Brine',
  inputsSchema: v.object({
    salt: v.picklist(SALTS),
    entries: createEntriesSchema(ACID_BRINE_FIELDS),
  }),
  createInputs: unitSystem => ({
    salt: 'KCl',
    entries: createEntries(ACID_BRINE_FIELDS, unitSystem),
  }),
  convertInputs: (inputs, unitSystem) => ({
    ...inputs,
    entries: convertEntries(ACID_BRINE_FIELDS, inputs.entries, unitSystem),
  }),
};
