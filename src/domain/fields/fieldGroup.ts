import * as v from 'valibot';
import type { UnitSystem } from '../units/quantities';
import type { UnitId } from '../units/units';
import type { FieldDefinition } from './FieldDefinition';
import type { FieldReading, NumericEntry } from './numericEntry';
import { createDefaultEntry, readEntry, showEntryIn } from './numericEntry';

/** A form's numeric fields, by name. */
export type FieldDefinitions<Name extends string> = Record<
  Name,
  FieldDefinition
>;

export type Entries<Name extends string> = Record<Name, NumericEntry>;

export function mapFields<Name extends string, Result>(
  definitions: FieldDefinitions<Name>,
  mapField: (definition: FieldDefinition, name: Name) => Result,
): Record<Name, Result> {
  const results = {} as Record<Name, Result>;
  for (const name of Object.keys(definitions) as Name[]) {
    results[name] = mapField(definitions[name], name);
  }
  return results;
}

/** `initialValues` are in formula units. The other fields start empty. */
export function createEntries<Name extends string>(
  definitions: FieldDefinitions<Name>,
  unitSystem: UnitSystem,
  initialValues: Partial<Record<NoInfer<Name>, number>> = {},
): Entries<Name> {
  return mapFields(definitions, (definition, name) =>
    createDefaultEntry(definition, unitSystem, initialValues[name]),
  );
}

/** Shows every entry in its default unit under `unitSystem`. */
export function convertEntries<Name extends string>(
  definitions: FieldDefinitions<Name>,
  entries: Entries<Name>,
  unitSystem: UnitSystem,
): Entries<Name> {
  return mapFields(definitions, ({ quantity }, name) =>
    showEntryIn(entries[name], quantity[unitSystem]),
  );
}

export function readEntries<Name extends string>(
  definitions: FieldDefinitions<Name>,
  entries: Entries<Name>,
): Record<Name, FieldReading> {
  return mapFields(definitions, (definition, name) =>
    readEntry(definition, entries[name]),
  );
}

/** Validates a stored entry, whose units must be among `units`. */
export function createEntrySchema(
  units: readonly UnitId[],
): v.GenericSchema<NumericEntry> {
  return v.object({
    text: v.nullable(v.string()),
    value: v.nullable(v.pipe(v.number(), v.finite())),
    typedUnit: v.picklist(units),
    displayUnit: v.picklist(units),
  });
}

export function createEntriesSchema<Name extends string>(
  definitions: FieldDefinitions<Name>,
): v.GenericSchema<Entries<Name>> {
  const entrySchemas = mapFields(definitions, ({ quantity }) =>
    createEntrySchema(quantity.units),
  );
  return v.object(entrySchemas) as v.GenericSchema<Entries<Name>>;
}

export type Readings<Definitions> = Record<keyof Definitions, FieldReading>;
