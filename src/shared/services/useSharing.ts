import { useMemo } from 'react';
import type { OutgoingFile } from '../../platform/AppServices';
import { useToast } from '../overlays/ToastHost';
import { useServices } from './useServices';

/** Opens the share sheet, and reports a failure in a toast. */
export type Sharing = {
  shareText(text: string): Promise<void>;
  /** `createFile` may read the database. Its failure is reported too. */
  shareFile(
    createFile: () => OutgoingFile | Promise<OutgoingFile>,
  ): Promise<void>;
};

export function useSharing(): Sharing {
  const services = useServices();
  const showToast = useToast();
  return useMemo(() => {
    async function runShare(operation: () => Promise<unknown>): Promise<void> {
      try {
        await operation();
      } catch {
        showToast({ message: 'Could not share. Try again.', isError: true });
      }
    }
    return {
      shareText: text => runShare(() => services.shareText(text)),
      shareFile: createFile =>
        runShare(async () => services.shareFile(await createFile())),
    };
  }, [services, showToast]);
}
