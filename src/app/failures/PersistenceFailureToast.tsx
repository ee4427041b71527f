import { useEffect } from 'react';
import { useToast } from '../../shared/overlays/ToastHost';
import { useSelector } from '../../shared/state/hooks';

/** Warns once per launch that inputs and settings will not survive a restart. */
export function PersistenceFailureToast(): null {
  const showToast = useToast();
  const hasFailed = useSelector(state => state.hasPersistenceFailed);

  useEffect(() => {
    if (hasFailed) {
      showToast({
        message:
          'Could not save your inputs and settings. Check that the phone has free storage.',
        isError: true,
      });
    }
  }, [hasFailed, showToast]);

  return null;
}
