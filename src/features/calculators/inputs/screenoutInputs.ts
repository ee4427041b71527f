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

export const SCREENOUT_FIELDS = {
  casingId: { label: 'Casing ID', ...LIMITS.diameter },
  bottomDepth: { label: 'Bottom depth (MD)', ...LIMITS.depth },
  heelDepth: { label: 'Heel depth (MD)', ...LIMITS.depth },
  proppantLeft: { label: 'Proppant left', ...LIMITS.mass, min: 0 },
  bulkDensity: { label: 'Bulk density', ...LIMITS.bulkDensity },
  concentration: CONCENTRATION_FIELD,
  proppantSg: PROPPANT_SG_FIELD,
  flushVolume: { label: 'Flush pumped', ...LIMITS.volume, min: 0 },
};

export type ScreenoutInputs = {
  wellShape: 'vertical' | 'horizontal';
  /** Whether the proppant left is typed, or derived from concentration and flush. */
  proppantSource: 'typed' | 'flush';
  entries: Entries<keyof typeof SCREENOUT_FIELDS>;
};

export const SCREENOUT_CALCULATOR: Calculator<ScreenoutInputs> = {
  id: 'screenout',
  title: 'Screenout',
  inputsSchema: v.object({
    wellShape: v.picklist(['vertical', 'horizontal']),
    proppantSource: v.picklist(['typed', 'flush']),
    entries: createEntriesSchema(SCREENOUT_FIELDS),
  }),
  createInputs: unitSystem => ({
    wellShape: 'vertical',
    proppantSource: 'typed',
    entries: createEntries(SCREENOUT_FIELDS, unitSystem, {
      bulkDensity: 100,
      proppantSg: DEFAULT_PROPPANT_SG,
    }),
  }),
  convertInputs: (inputs, unitSystem) => ({
    ...inputs,
    entries: convertEntries(SCREENOUT_FIELDS, inputs.entries, unitSystem),
  }),
};
