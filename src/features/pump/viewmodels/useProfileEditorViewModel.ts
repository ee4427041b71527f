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

export function useProfileEditorViewModel(
  initialProfile: PumpProfile,
  otherNames: string[],
): ProfileEditorViewModel {
  const store = useStore();
  const unitSystem = useSelector(state => state.settings.unitSystem);
  const { confirm } = useDialogs();
  const showToast = useToast();
  const { write, isWriting, hasFailed } = useRepositoryWrite();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [initialForm] = useState(() =>
    createProfileForm(initialProfile, unitSystem),
  );
  const [editedForm, editForm] = useState(initialForm);
  const leaveScreen = useDiscardGuard(editedForm !== initialForm);

  // Lowered limits are derived, not stored in the form. Otherwise a typo, or the
  // "2" on the way to "2250" HHP, would lower every limit for good.
  const form = applyGearLimitRule(editedForm);
  const profile = readProfile(form);
  const errors = findProfileErrors(profile);
  const nameError =
    otherNames.includes(profile.name) && profile.name !== initialProfile.name
      ? 'Another profile has this name.'
      : errors.name;
  const isValid = nameError === undefined && Object.keys(errors).length === 0;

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
      editForm(current => ({
        ...current,
        entries: { ...current.entries, [name]: entry },
      })),
    [],
  );
  const boundFields = useEntryFields(PROFILE_FIELDS, form.entries, setEntry);

  return {
    form,
    nameError,
    setName: name => editForm(current => ({ ...current, name })),
    setMaker: maker => editForm(current => ({ ...current, maker })),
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
            // A typed limit overrides the rule as it stands, so it starts from `form`.
            editForm(
              setGearEntry(
                name === 'maxPressurePsi' ? form : editedForm,
                gearIndex,
                name,
                entry,
              ),
            ),
          ...getFieldError(path, entries[name]),
        };
      }),
    ),
    setGearCount: gearCount => editForm(setGearCount(form, gearCount)),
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
        leaveScreen();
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
      leaveScreen();
    },
  };
}
