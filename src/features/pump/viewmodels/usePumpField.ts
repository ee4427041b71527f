import { useCallback } from 'react';
import type { NumericEntry } from '../../../domain/fields/numericEntry';
import type { EntryField } from '../../../shared/fields/useEntryFields';
import { useDispatch, useSelector } from '../../../shared/state/hooks';
import type { PumpFieldName } from '../pumpSlice';
import { PUMP_FIELDS, setPumpEntry } from '../pumpSlice';

export function usePumpField(name: PumpFieldName): EntryField {
  const dispatch = useDispatch();
  return {
    definition: PUMP_FIELDS[name],
    entry: useSelector(state => state.pump.entries[name]),
    onChange: useCallback(
      (entry: NumericEntry) => dispatch(setPumpEntry({ name, entry })),
      [dispatch, name],
    ),
  };
}
