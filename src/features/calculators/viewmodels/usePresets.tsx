import { nanoid } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { createUniqueName } from '../../../domain/names';
import type { Preset } from '../../../domain/presets';
import { usePresentModal } from '../../../shared/overlays/ModalHost';
import { useToast } from '../../../shared/overlays/ToastHost';
import { useDialogs } from '../../../shared/overlays/useDialogs';
import { useRepositoryConnection } from '../../../shared/services/repositoryConnection';
import { useServices } from '../../../shared/services/useServices';
import { useStore } from '../../../shared/state/hooks';
import type { PresetChoice } from '../components/PresetList';
import { PresetList } from '../components/PresetList';
import { PresetNameForm } from '../components/PresetNameForm';
import type { Calculator } from '../inputs/Calculator';
import { selectInputs } from './useCalculatorInputs';
import { useReplaceInputs } from './useReplaceInputs';

export type PresetActions = {
  saveInputs(): Promise<void>;
  openPresets(): Promise<void>;
};

function parsePresetInputs<Inputs>(
  { inputsSchema }: Calculator<Inputs>,
  { inputsJson }: Preset,
): Inputs | undefined {
  try {
    return v.parse(inputsSchema, JSON.parse(inputsJson));
  } catch {
    return undefined;
  }
}

export function usePresets<Inputs>(
  calculator: Calculator<Inputs>,
): PresetActions {
  const store = useStore();
  const { getNow } = useServices();
  const { getRepository } = useRepositoryConnection();
  const presentModal = usePresentModal();
  const { confirm } = useDialogs();
  const showToast = useToast();
  const replaceInputs = useReplaceInputs(calculator);

  /** Asks for a name and saves `preset` under it, numbered if it is taken. */
  function promptAndSave(
    title: string,
    preset: Preset,
  ): Promise<string | undefined> {
    return presentModal<string>(title, close => (
      <PresetNameForm
        initialName={preset.name}
        save={async (repository, typedName) => {
          const otherNames = (await repository.listPresets(calculator.id))
            .filter(({ id }) => id !== preset.id)
            .map(({ name }) => name);
          const name = createUniqueName(typedName, otherNames);
          await repository.savePreset({ ...preset, name });
          return name;
        }}
        onSaved={close}
      />
    ));
  }

  async function saveInputs(): Promise<void> {
    const name = await promptAndSave('Save inputs', {
      id: nanoid(),
      calculator: calculator.id,
      name: '',
      inputsJson: JSON.stringify(selectInputs(store.getState(), calculator)),
      savedAt: getNow().toISOString(),
    });
    if (name !== undefined) {
      showToast({ message: `Saved as “${name}”` });
    }
  }

  function loadPreset(preset: Preset): void {
    const inputs = parsePresetInputs(calculator, preset);
    if (inputs === undefined) {
      const message = `“${preset.name}” is damaged and was not loaded.`;
      showToast({ message, isError: true });
    } else {
      replaceInputs(inputs, `Loaded “${preset.name}”`);
    }
  }

  async function deletePreset({ id, name }: Preset): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this preset?',
      message: `“${name}” will be removed from this phone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await getRepository()
        .then(repository => repository.deletePreset(id))
        .catch(() => showToast({ message: 'Could not delete', isError: true }));
    }
  }

  async function openPresets(): Promise<void> {
    let presets: Preset[];
    try {
      presets = await (await getRepository()).listPresets(calculator.id);
    } catch {
      showToast({ message: 'Could not load your presets', isError: true });
      return;
    }
    const choice = await presentModal<PresetChoice>('Presets', close => (
      <PresetList presets={presets} onChoose={close} />
    ));
    if (choice?.action === 'load') {
      loadPreset(choice.preset);
    } else if (choice?.action === 'rename') {
      await promptAndSave('Rename preset', choice.preset);
      await openPresets();
    } else if (choice?.action === 'delete') {
      await deletePreset(choice.preset);
      await openPresets();
    }
  }

  return { saveInputs, openPresets };
}
