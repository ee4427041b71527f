import { useMemo } from 'react';
import type { FieldDefinition } from '../../domain/fields/FieldDefinition';
import type { Entries, FieldDefinitions } from '../../domain/fields/fieldGroup';
import { mapFields } from '../../domain/fields/fieldGroup';
import type { NumericEntry } from '../../domain/fields/numericEntry';
import { writeEntryValue } from '../../domain/fields/numericEntry';

/** The props that connect a `NumberField` to its state. */
export type EntryField = {
  definition: FieldDefinition;
  entry: NumericEntry;
  onChange: (entry: NumericEntry) => void;
};

/**
 * Binds a form's fields. While `setEntry` is stable, so is each `onChange`, and
 * a keystroke re-renders only the field that received it.
 */
export function useEntryFields<Name extends string>(
  definitions: FieldDefinitions<Name>,
  entries: Entries<Name>,
  setEntry: (name: Name, entry: NumericEntry) => void,
): Record<Name, EntryField> {
  const changeHandlers = useMemo(
    () =>
      mapFields(
        definitions,
        (_definition, name) => (entry: NumericEntry) => setEntry(name, entry),
      ),
    [definitions, setEntry],
  );
  return mapFields(definitions, (definition, name) => ({
    definition,
    entry: entries[name],
    onChange: changeHandlers[name],
  }));
}

/** Sets a picked value, given in formula units, and keeps the display unit. */
export function writeFieldValue(
  { definition, entry, onChange }: EntryField,
  value: number,
): void {
  onChange(writeEntryValue(definition, entry, value));
}
