import { useCallback, useMemo } from 'react';
import type {
  Entries,
  FieldDefinitions,
} from '../../../domain/fields/fieldGroup';
import type { NumericEntry } from '../../../domain/fields/numericEntry';
import type { EntryField } from '../../../shared/fields/useEntryFields';
import { useEntryFields } from '../../../shared/fields/useEntryFields';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import { useResultFormat } from '../../../shared/formatting/useResultFormat';
import { useWithdrawUndo } from '../../../shared/overlays/ToastHost';
import { useSelector, useStore } from '../../../shared/state/hooks';
import type { RootState } from '../../../app/store';
import { selectStoredInputs, setInputs } from '../calculatorsSlice';
import type { Calculator } from '../inputs/Calculator';

/**
 * Merges a change into the latest inputs, and returns them as they were. Its
 * identity is stable.
 */
export type UpdateInputs<Inputs> = (
  change: Partial<Inputs> | ((inputs: Inputs) => Partial<Inputs>),
) => Inputs;

type CalculatorState<Name extends string, Inputs> = {
  inputs: Inputs;
  updateInputs: UpdateInputs<Inputs>;
  fields: Record<Name, EntryField>;
  format: ResultFormat;
};

export function selectInputs<Inputs>(
  state: RootState,
  calculator: Calculator<Inputs>,
): Inputs {
  return (
    selectStoredInputs(state.calculators, calculator) ??
    calculator.createInputs(state.settings.unitSystem)
  );
}

/** A calculator's persisted inputs, its bound fields and its result format. */
export function useCalculatorInputs<
  Name extends string,
  Inputs extends { entries: Entries<Name> },
>(
  calculator: Calculator<Inputs>,
  definitions: FieldDefinitions<Name>,
): CalculatorState<Name, Inputs> {
  const store = useStore();
  const withdrawUndo = useWithdrawUndo();
  const unitSystem = useSelector(state => state.settings.unitSystem);
  const storedInputs = useSelector(state =>
    selectStoredInputs(state.calculators, calculator),
  );
  const inputs = useMemo(
    () => storedInputs ?? calculator.createInputs(unitSystem),
    [calculator, storedInputs, unitSystem],
  );

  const updateInputs = useCallback<UpdateInputs<Inputs>>(
    change => {
      withdrawUndo();
      const latest = selectInputs(store.getState(), calculator);
      const changes = typeof change === 'function' ? change(latest) : change;
      store.dispatch(
        setInputs({ id: calculator.id, inputs: { ...latest, ...changes } }),
      );
      return latest;
    },
    [calculator, store, withdrawUndo],
  );
  const setEntry = useCallback(
    (name: Name, entry: NumericEntry) =>
      updateInputs(latest => ({
        ...latest,
        entries: { ...latest.entries, [name]: entry },
      })),
    [updateInputs],
  );

  return {
    inputs,
    updateInputs,
    fields: useEntryFields(definitions, inputs.entries, setEntry),
    format: useResultFormat(calculator.id),
  };
}
