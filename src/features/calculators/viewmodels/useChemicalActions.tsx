import { useCallback } from 'react';
import { usePresentModal } from '../../../shared/overlays/ModalHost';
import { useToast } from '../../../shared/overlays/ToastHost';
import type { ChemicalEdit } from '../components/ChemicalNameForm';
import { ChemicalNameForm } from '../components/ChemicalNameForm';
import type { Chemical, CleanRateInputs } from '../inputs/cleanRateInputs';
import type { UpdateInputs } from './useCalculatorInputs';

/** Both keep their identity, so that the rows' controls stay memoized. */
export type ChemicalActions = {
  changeChemical(chemical: Chemical): void;
  /** Opens the sheet that renames or removes the chemical. */
  editChemical(chemical: Chemical, name: string): Promise<void>;
};

export function useChemicalActions(
  updateInputs: UpdateInputs<CleanRateInputs>,
): ChemicalActions {
  const presentModal = usePresentModal();
  const showToast = useToast();

  const changeChemical = useCallback(
    (changed: Chemical) =>
      updateInputs(({ chemicals }) => ({
        chemicals: chemicals.map(chemical =>
          chemical.id === changed.id ? changed : chemical,
        ),
      })),
    [updateInputs],
  );

  const editChemical = useCallback(
    async (chemical: Chemical, name: string) => {
      const edit = await presentModal<ChemicalEdit>(name, close => (
        <ChemicalNameForm initialName={chemical.name} onClose={close} />
      ));
      if (edit?.action === 'rename') {
        changeChemical({ ...chemical, name: edit.name });
      } else if (edit?.action === 'remove') {
        const previousInputs = updateInputs(({ chemicals }) => ({
          chemicals: chemicals.filter(({ id }) => id !== chemical.id),
        }));
        showToast({
          message: `Removed ${name}`,
          onUndo: () => updateInputs(previousInputs),
        });
      }
    },
    [changeChemical, presentModal, showToast, updateInputs],
  );

  return { changeChemical, editChemical };
}
