import type { ReactElement } from 'react';
import { useState } from 'react';
import { createTextSchema, MAX_NAME_LENGTH } from '../../../domain/names';
import { ActionButton } from '../../../shared/components/ActionButton';
import { ChoiceChips } from '../../../shared/components/ChoiceChips';
import { Columns } from '../../../shared/components/Columns';
import { findTextError } from '../../../shared/fields/findTextError';
import { TextField } from '../../../shared/fields/TextField';
import { SheetBody } from '../../../shared/overlays/SheetBody';

export type ChemicalEdit =
  { action: 'rename'; name: string } | { action: 'remove' };

type Props = { initialName: string; onClose: (edit: ChemicalEdit) => void };

const COMMON_NAMES = [
  'Friction reducer',
  'Biocide',
  'Scale inhibitor',
  'Surfactant',
  'Clay control',
  'Gel',
  'Crosslinker',
  'Breaker',
].map(name => ({
  value: name,
  label: name,
}));

/** Unlike other names it can be empty: the chemical is then numbered. */
const chemicalNameSchema = createTextSchema(MAX_NAME_LENGTH);

export function ChemicalNameForm({
  initialName,
  onClose,
}: Props): ReactElement {
  const [name, setName] = useState(initialName);
  const error = findTextError(chemicalNameSchema, name.trim());

  function submitForm(): void {
    if (error === undefined) {
      onClose({ action: 'rename', name: name.trim() });
    }
  }

  return (
    <SheetBody>
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        error={error}
        onSubmit={submitForm}
      />
      <ChoiceChips
        label="Common names"
        choices={COMMON_NAMES}
        value={name}
        onChange={setName}
      />
      <Columns>
        <ActionButton
          label="Remove"
          icon="trash-2"
          variant="secondary"
          onPress={() => onClose({ action: 'remove' })}
        />
        <ActionButton label="Done" icon="check" onPress={submitForm} />
      </Columns>
    </SheetBody>
  );
}
