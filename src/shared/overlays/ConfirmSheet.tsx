import type { ReactElement, ReactNode } from 'react';
import { ActionButton } from '../components/ActionButton';
import { Columns } from '../components/Columns';
import { ThemedText } from '../components/ThemedText';
import { SheetBody } from './SheetBody';

export type ConfirmOptions = {
  message: string;
  /** Shown below `message`. */
  details?: ReactNode;
  confirmLabel: string;
  /** Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
};

type Props = ConfirmOptions & { onClose: (isConfirmed: boolean) => void };

export function ConfirmSheet({
  message,
  details,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
}: Props): ReactElement {
  return (
    <SheetBody>
      <ThemedText color="secondaryText">{message}</ThemedText>
      {details}
      <Columns>
        {cancelLabel !== null && (
          <ActionButton
            label={cancelLabel}
            variant="secondary"
            onPress={() => onClose(false)}
          />
        )}
        <ActionButton
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onClose(true)}
        />
      </Columns>
    </SheetBody>
  );
}
