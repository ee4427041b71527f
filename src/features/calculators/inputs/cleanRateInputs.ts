import * as v from 'valibot';
import type { FieldLimits } from '../../../domain/fields/FieldDefinition';
import { LIMITS } from '../../../domain/fields/FieldDefinition';
import type { Entries } from '../../../domain/fields/fieldGroup';
import {
  convertEntries,
  createEntries,
  createEntriesSchema,
  createEntrySchema,
} from '../../../domain/fields/fieldGroup';
import type { NumericEntry } from '../../../domain/fields/numericEntry';
import {
  createEntry,
  getDisplayValue,
  showEntryIn,
} from '../../../domain/fields/numericEntry';
import type { Quantity, UnitSystem } from '../../../domain/units/quantities';
import { QUANTITIES } from '../../../domain/units/quantities';
import type { Calculator } from './Calculator';
import {
  CONCENTRATION_FIELD,
  DEFAULT_PROPPANT_SG,
  PROPPANT_SG_FIELD,
  SLURRY_RATE_FIELD,
} from './commonFields';

export const MAX_CHEMICAL_COUNT = 20;

export const CLEAN_RATE_FIELDS = {
  slurryRate: SLURRY_RATE_FIELD,
  concentration: CONCENTRATION_FIELD,
  proppantSg: PROPPANT_SG_FIELD,
  stageVolume: { label: 'Stage clean volume', ...LIMITS.volume },
};

/** The unit of `loading` says whether the chemical is liquid or dry. */
export type Chemical = { id: string; name: string; loading: NumericEntry };

export type CleanRateInputs = {
  /** The last choice in the picker, since two proppants can share an SG. */
  proppantName: string | null;
  hasStageTotals: boolean;
  chemicals: Chemical[];
  entries: Entries<keyof typeof CLEAN_RATE_FIELDS>;
};

type ChemicalForm = { loading: FieldLimits; rate: Quantity; total: Quantity };

const LIQUID: ChemicalForm = {
  loading: { quantity: QUANTITIES.liquidLoading, min: 0, max: 999 },
  rate: QUANTITIES.smallRate,
  total: QUANTITIES.chemicalVolume,
};

const DRY: ChemicalForm = {
  loading: { quantity: QUANTITIES.dryLoading, min: 0, max: 999 },
  rate: QUANTITIES.massRate,
  total: QUANTITIES.smallMass,
};

export function getChemicalForm({ typedUnit }: NumericEntry): ChemicalForm {
  return LIQUID.loading.quantity.units.includes(typedUnit) ? LIQUID : DRY;
}

export function getChemicalName({ name }: Chemical, index: number): string {
  return name.trim() || `Chemical ${index + 1}`;
}

export function createChemical(id: string, unitSystem: UnitSystem): Chemical {
  const unit = LIQUID.loading.quantity[unitSystem];
  return { id, name: '', loading: createEntry(null, unit) };
}

/** Liquid and dry loadings do not convert, so the displayed number stays. */
export function switchChemicalForm(loading: NumericEntry): NumericEntry {
  const form = getChemicalForm(loading);
  const { imperial, metric } = (form === LIQUID ? DRY : LIQUID).loading
    .quantity;
  const isMetric = loading.displayUnit === form.loading.quantity.metric;
  const unit = isMetric ? metric : imperial;
  return loading.typedUnit === loading.displayUnit
    ? { ...loading, typedUnit: unit, displayUnit: unit }
    : createEntry(getDisplayValue(loading), unit);
}

function convertChemical(chemical: Chemical, unitSystem: UnitSystem): Chemical {
  const { quantity } = getChemicalForm(chemical.loading).loading;
  return {
    ...chemical,
    loading: showEntryIn(chemical.loading, quantity[unitSystem]),
  };
}

const chemicalSchema = v.object({
  id: v.string(),
  name: v.string(),
  loading: v.union([
    createEntrySchema(LIQUID.loading.quantity.units),
    createEntrySchema(DRY.loading.quantity.units),
  ]),
});

export const CLEAN_RATE_CALCULATOR: Calculator<CleanRateInputs> = {
  id: 'cleanRate',
  title: 'Chemical & Clean Rate',
  inputsSchema: v.object({
    proppantName: v.nullable(v.string()),
    hasStageTotals: v.boolean(),
    chemicals: v.pipe(v.array(chemicalSchema), v.maxLength(MAX_CHEMICAL_COUNT)),
    entries: createEntriesSchema(CLEAN_RATE_FIELDS),
  }),
  createInputs: unitSystem => ({
    proppantName: null,
    hasStageTotals: false,
    chemicals: [createChemical('initial', unitSystem)],
    entries: createEntries(CLEAN_RATE_FIELDS, unitSystem, {
      proppantSg: DEFAULT_PROPPANT_SG,
    }),
  }),
  convertInputs: (inputs, unitSystem) => ({
    ...inputs,
    chemicals: inputs.chemicals.map(chemical =>
      convertChemical(chemical, unitSystem),
    ),
    entries: convertEntries(CLEAN_RATE_FIELDS, inputs.entries, unitSystem),
  }),
};
