import * as v from 'valibot';
import type { FieldDefinition } from '../../../domain/fields/FieldDefinition';
import type {
  Entries,
  FieldDefinitions,
} from '../../../domain/fields/fieldGroup';
import {
  convertEntries,
  createEntries,
  createEntriesSchema,
} from '../../../domain/fields/fieldGroup';
import type { ConverterGroupId } from '../../../domain/units/converterGroups';
import {
  CONVERTER_GROUP_IDS,
  CONVERTER_GROUPS,
} from '../../../domain/units/converterGroups';
import type { Calculator } from './Calculator';

/** Keeps every conversion below the size at which numbers need an exponent. */
const MAX_MAGNITUDE = 1e12;

function defineField(groupId: ConverterGroupId): FieldDefinition {
  const { imperialUnits, metricUnits } = CONVERTER_GROUPS[groupId];
  return {
    label: 'Value',
    quantity: {
      id: groupId,
      imperial: imperialUnits[0],
      metric: metricUnits[0],
      units: [...imperialUnits, ...metricUnits],
    },
    min: groupId === 'temperature' ? -MAX_MAGNITUDE : 0,
    max: MAX_MAGNITUDE,
  };
}

/** One field per group, so that a change of category relabels nothing. */
export const CONVERTER_FIELDS = Object.fromEntries(
  CONVERTER_GROUP_IDS.map(groupId => [groupId, defineField(groupId)]),
) as FieldDefinitions<ConverterGroupId>;

export type ConverterInputs = {
  groupId: ConverterGroupId;
  entries: Entries<ConverterGroupId>;
};

export const CONVERTER_CALCULATOR: Calculator<ConverterInputs> = {
  id: 'converter',
  title: 'Unit Converter',
  inputsSchema: v.object({
    groupId: v.picklist(CONVERTER_GROUP_IDS),
    entries: createEntriesSchema(CONVERTER_FIELDS),
  }),
  createInputs: unitSystem => ({
    groupId: 'length',
    entries: createEntries(CONVERTER_FIELDS, unitSystem),
  }),
  convertInputs: (inputs, unitSystem) => ({
    ...inputs,
    entries: convertEntries(CONVERTER_FIELDS, inputs.entries, unitSystem),
  }),
};
