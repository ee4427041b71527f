import { useCallback, useState } from 'react';
import { mapFields } from '../../../domain/fields/fieldGroup';
import type { NumericEntry } from '../../../domain/fields/numericEntry';
import { isEntryEmpty } from '../../../domain/fields/numericEntry';
import { DEFAULT_PUMP_PROFILE } from '../../../domain/pump/builtInProfiles';
import type { PumpMaker, PumpProfile } from '../../../domain/pump/pumpProfile';
import type { SaveState } from '../../../shared/components/SaveFooter';
import type { NumberFieldProps } from '../../../shared/fields/NumberField';
import { useEntryFields } from '../../../shared/fields/useEntryFields';
import { useDiscardGuard } from '../../../shared/hooks/useDiscardGuard';
import { useToast } from '../../../shared/overlays/ToastHost';
import { useDialogs } from '../../../shared/overlays/useDialogs';
import { useRepositoryWrite } from '../../../shared/services/useRepositoryWrite';
import { useSelector, useStore } from '../../../shared/state/hooks';
import { setProfile } from '../pumpSlice';
import type { GearFieldName, ProfileFieldName } from './profileFields';
import { GEAR_FIELDS, PROFILE_FIELDS } from './profileFields';
import type { ProfileForm } from './profileForm';
import {
  applyGearLimitRule,
  createProfileForm,
  findProfileErrors,
  readProfile,
  setGearCount,
  setGearEntry,
} from './profileForm';

export type GearFields = Record<GearFieldName, NumberFieldProps>;

type ProfileEditorViewModel = {
  form: ProfileForm;
  nameError: string | undefined;
  setName(name: string): void;
  setMaker(maker: PumpMaker): void;
  fields: Record<ProfileFieldName, NumberFieldProps>;
  gearFields: GearFields[];
  setGearCount(gearCount: number): void;
  saveState: SaveState;
  saveProfile(): Promise<void>;
  deleteProfile(): Promise<void>;
};

/** `editedPath` names the field that the latest edit went to. */
type EditorState = { form: ProfileForm; editedPath: string | null };

export function useProfileEditorViewModel(
  initialProfile: PumpProfile,
): ProfileEditorViewModel {
  const store = useStore();
  const unitSystem = useSelector(state => state.settings.unitSystem);
  const { confirm } = useDialogs();
  const showToast = useToast();
  const { write, isWriting, hasFailed } = useRepositoryWrite();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [state, setState] = useState<EditorState>(() => ({
    form: createProfileForm(initialProfile, unitSystem),
    editedPath: null,
  }));
  const leave = useDiscardGuard(state.editedPath !== null);

  // Lowered limits show at once, but become part of the form only when another
  // field is edited. Otherwise the "2" on the way to "2250" HHP would lower
  // every limit for good.
  const form = applyGearLimitRule(state.form);
  const editForm = useCallback(
    (path: string, change: (form: ProfileForm) => ProfileForm) =>
      setState(current => ({
        form: change(
          path === current.editedPath
            ? current.form
            : applyGearLimitRule(current.form),
        ),
        editedPath: path,
      })),
    [],
  );

  const profile = readProfile(form);
  const errors = findProfileErrors(profile);
  const isValid = Object.keys(errors).length === 0;

  function getFieldError(
    path: string,
    entry: NumericEntry,
  ): Pick<NumberFieldProps, 'error' | 'defersError'> {
    if (errors[path] !== undefined && isEntryEmpty(entry)) {
      return { error: hasSubmitted ? 'Enter a value.' : undefined };
    }
    return { error: errors[path], defersError: true };
  }

  const setEntry = useCallback(
    (name: ProfileFieldName, entry: NumericEntry) =>
      editForm(name, current => ({
        ...current,
        entries: { ...current.entries, [name]: entry },
      })),
    [editForm],
  );
  const boundFields = useEntryFields(PROFILE_FIELDS, form.entries, setEntry);

  return {
    form,
    nameError: errors.name,
    setName: name => editForm('name', current => ({ ...current, name })),
    setMaker: maker => editForm('maker', current => ({ ...current, maker })),
    fields: mapFields(PROFILE_FIELDS, (_definition, name) => ({
      ...boundFields[name],
      ...getFieldError(name, form.entries[name]),
    })),
    gearFields: form.gears.map((entries, gearIndex) =>
      mapFields(GEAR_FIELDS, (definition, name) => {
        const path = `gears.${gearIndex}.${name}`;
        return {
          definition: {
            ...definition,
            label: `Gear ${gearIndex + 1} ${definition.label.toLowerCase()}`,
          },
          entry: entries[name],
          onChange: (entry: NumericEntry) =>
            editForm(path, current =>
              setGearEntry(current, gearIndex, name, entry),
            ),
          ...getFieldError(path, entries[name]),
        };
      }),
    ),
    setGearCount: gearCount =>
      editForm(`gearCount.${gearCount}`, current =>
        setGearCount(current, gearCount),
      ),
    saveState: {
      isSaving: isWriting,
      hasFailed,
      hasInvalidFields: hasSubmitted && !isValid,
    },
    async saveProfile() {
      setHasSubmitted(true);
      if (!isValid) {
        return;
      }
      const result = await write(repository =>
        repository.savePumpProfile(profile),
      );
      if (result.status === 'done') {
        showToast({ message: `Saved “${profile.name}”` });
        leave();
      }
    },
    async deleteProfile() {
      const isConfirmed = await confirm({
        title: 'Delete this profile?',
        message: `“${initialProfile.name}” will be removed from this phone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      const result = await write(repository =>
        repository.deletePumpProfile(profile.id),
      );
      if (result.status !== 'done') {
        return;
      }
      if (store.getState().pump.profileId === profile.id) {
        store.dispatch(setProfile(DEFAULT_PUMP_PROFILE));
      }
      showToast({ message: `Deleted “${initialProfile.name}”` });
      leave();
    },
  };
}
