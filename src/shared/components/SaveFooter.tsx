import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ActionButton } from './ActionButton';
import { Columns } from './Columns';
import { DoubleTapGuard } from './DoubleTapGuard';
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
  function submitForm(): void {
    // Blurs the focused field, which holds its error back until then.
    Keyboard.dismiss();
    onSave();
  }

  return (
    <>
      {hasInvalidFields && (
        <Notice
          tone="danger"
          message="Fix the fields marked in red, then save."
        />
      )}
      {hasFailed && <SaveFailureNotice />}
      <DoubleTapGuard>
        <Columns>
          {secondaryAction && (
            <ActionButton {...secondaryAction} variant="secondary" />
          )}
          <ActionButton
            label={label}
            icon="check"
            isBusy={isSaving}
            onPress={submitForm}
          />
        </Columns>
      </DoubleTapGuard>
    </>
  );
}
