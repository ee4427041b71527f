import { useToast } from '../../../shared/overlays/ToastHost';
import { useStore } from '../../../shared/state/hooks';
import { selectStoredInputs, setInputs } from '../calculatorsSlice';
import type { Calculator } from '../inputs/Calculator';

/**
 * Returns a function that replaces all of a calculator's inputs and offers
 * Undo. Undefined inputs are the defaults.
 */
export function useReplaceInputs<Inputs>(
  calculator: Calculator<Inputs>,
): (inputs: Inputs | undefined, message: string) => void {
  const store = useStore();
  const showToast = useToast();
  const { id } = calculator;

  return (inputs, message) => {
    const previousInputs = selectStoredInputs(
      store.getState().calculators,
      calculator,
    );
    // A second tap on Reset must not replace the toast that can still undo.
    if (inputs === previousInputs) {
      return;
    }
    store.dispatch(setInputs({ id, inputs }));
    showToast({
      message,
      onUndo: () => store.dispatch(setInputs({ id, inputs: previousInputs })),
    });
  };
}
