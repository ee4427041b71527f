import type { IncomingFile } from '../../platform/AppServices';
import { useToast } from '../overlays/ToastHost';
import { useServices } from './useServices';

/** The returned function resolves to null on cancel, and after a reported failure. */
export function useFilePicker(): () => Promise<IncomingFile | null> {
  const { pickFile } = useServices();
  const showToast = useToast();
  return () =>
    pickFile().catch(() => {
      showToast({
        message: 'Could not open the file. Try again.',
        isError: true,
      });
      return null;
    });
}
