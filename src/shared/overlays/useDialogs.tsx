import { useMemo } from 'react';
import type { ConfirmOptions } from './ConfirmSheet';
import { ConfirmSheet } from './ConfirmSheet';
import { usePresentModal } from './ModalHost';
import type { OptionSource } from './OptionSheet';
import { OptionSheet } from './OptionSheet';

/** Each dialog resolves after it has closed. */
export type Dialogs = {
  confirm(options: ConfirmOptions & { title: string }): Promise<boolean>;
  /** Resolves to undefined when dismissed. */
  choose<Value>(
    title: string,
    source: OptionSource<Value>,
  ): Promise<Value | undefined>;
};

export function useDialogs(): Dialogs {
  const presentModal = usePresentModal();
  return useMemo(
    () => ({
      async confirm({ title, ...options }) {
        const isConfirmed = await presentModal<boolean>(title, close => (
          <ConfirmSheet {...options} onClose={close} />
        ));
        return isConfirmed === true;
      },
      choose: <Value,>(title: string, source: OptionSource<Value>) =>
        presentModal<Value>(title, close => (
          <OptionSheet source={source} onSelect={close} />
        )),
    }),
    [presentModal],
  );
}
