import * as v from 'valibot';
import { LIMITS } from '../../../domain/fields/FieldDefinition';
import type { Entries } from '../../../domain/fields/fieldGroup';
import {
  convertEntries,
  createEntries,
  createEntriesSchema,
  createEntrySchema,
} from '../../../domain/fields/fieldGroup';
import type { NumericEntry } from '../../../domain/fields/numericEntry';
import { createEntry, showEntryIn } from '../../../domain/fields/numericEntry';
import type { Salt } from '../../../domain/reference/salts';
import { SALTS } from '../../../domain/reference/salts';
import { QUANTITIES } from '../../../domain/units/quantities';
import { convertUnit } from '../../../domain/units/units';
import { isStrengthUnit, TARGET_UNITS } from './brineTarget';
import type { Calculator } from './Calculator';

const { fluidDensity } = QUANTITIES;

export const BRINE_FIELDS = {
  finalVolume: { label: 'Final volume', ...LIMITS.volume },
  purity: {
    label: 'Salt purity',
    quantity: QUANTITIES.percent,
    min: 50,
    max: 100,
  },
  sackSize: {
    label: 'Sack size',
    ...LIMITS.mass,
    quantity: QUANTITIES.smallMass,
  },
  startingDensity: {
    label: 'Starting density',
    quantity: fluidDensity,
    min: convertUnit(LIMITS.fluidSg.min, 'sg', 'ppg'),
    max: convertUnit(LIMITS.fluidSg.max, 'sg', 'ppg'),
  },
};

export type BrineInputs = {
  salt: Salt;
  target: NumericEntry;
  hasStartingBrine: boolean;
  entries: Entries<keyof typeof BRINE_FIELDS>;
};

export const BRINE_CALCULATOR: Calculator<BrineInputs> = {
  id: 'brine',
  title: 'Brine',
  inputsSchema: v.object({
    salt: v.picklist(SALTS),
    target: createEntrySchema(TARGET_UNITS),
    hasStartingBrine: v.boolean(),
    entries: createEntriesSchema(BRINE_FIELDS),
  }),
  createInputs: unitSystem => ({
    salt: 'KCl',
    target: createEntry(null, 'weightPercent'),
    hasStartingBrine: false,
    entries: {
      ...createEntries(BRINE_FIELDS, unitSystem, { purity: 100 }),
      sackSize:
        unitSystem === 'metric' ? createEntry(25, 'kg') : createEntry(50, 'lb'),
    },
  }),
  convertInputs: (inputs, unitSystem) => ({
    ...inputs,
    target: isStrengthUnit(inputs.target.displayUnit)
      ? inputs.target
      : showEntryIn(inputs.target, fluidDensity[unitSystem]),
    entries: convertEntries(BRINE_FIELDS, inputs.entries, unitSystem),
  }),
};
