import type { ReactElement } from 'react';
import { useState } from 'react';
import { nameSchema } from '../../../domain/names';
import { ActionButton } from '../../../shared/components/ActionButton';
import { SaveFailureNotice } from '../../../shared/components/SaveFailureNotice';
import { findTextError } from '../../../shared/fields/findTextError';
import { TextField } from '../../../shared/fields/TextField';
import { SheetBody } from '../../../shared/overlays/SheetBody';
import { useRepositoryWrite } from '../../../shared/services/useRepositoryWrite';
import type { Repository } from '../../../storage/Repository';

type Props = {
  initialName: string;
  /** Resolves to the name that was stored. */
  save: (repository: Repository, name: string) => Promise<string>;
  onSaved: (name: string) => void;
};

export function PresetNameForm({
  initialName,
  save,
  onSaved,
}: Props): ReactElement {
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { write, isWriting, hasFailed } = useRepositoryWrite();
  const error = findTextError(nameSchema, name.trim());

  async function submitForm(): Promise<void> {
    setHasSubmitted(true);
    if (error === undefined) {
      const result = await write(repository => save(repository, name.trim()));
      if (result.status === 'done') {
        onSaved(result.value);
      }
    }
  }

  return (
    <SheetBody>
      <TextField
        label="Preset name"
        placeholder="Pad, well or stage"
        autoFocus
        value={name}
        onChangeText={setName}
        error={hasSubmitted || name !== '' ? error : undefined}
        onSubmit={submitForm}
      />
      {hasFailed && <SaveFailureNotice />}
      <ActionButton
        label="Save"
        icon="check"
        isBusy={isWriting}
        onPress={submitForm}
      />
    </SheetBody>
  );
}
