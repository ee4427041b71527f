import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import { Columns } from './Columns';
import { Notice } from './Notice';
import { SaveFailureNotice } from './SaveFailureNotice';

export type SaveState = {
  isSaving: boolean;
  hasFailed: boolean;
  /** True after a save was refused, until the fields are valid. */
  hasInvalidFields?: boolean;
};

type Props = SaveState & {
  label: string;
  onSave: () => void;
  secondaryAction?: { label: string; onPress: () => void };
};

/** An editor's Save button. Messages go above it, so that it stays put. */
export function SaveFooter({
  label,
  onSave,
  secondaryAction,
  isSaving,
  hasFailed,
  hasInvalidFields = false,
}: Props): ReactElement {
  return (
    <>
      {hasInvalidFields && (
        <Notice
          tone="danger"
          message="Fix the fields marked in red, then save."
        />
      )}
      {hasFailed && <SaveFailureNotice />}
      <Columns>
        {secondaryAction && (
          <ActionButton {...secondaryAction} variant="secondary" />
        )}
        <ActionButton
          label={label}
          icon="check"
          isBusy={isSaving}
          onPress={onSave}
        />
      </Columns>
    </>
  );
}
