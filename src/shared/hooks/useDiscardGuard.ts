import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useCloseScreen } from '../navigation/useCloseScreen';
import { useDialogs } from '../overlays/useDialogs';

/**
 * Asks before a back gesture or button discards unsaved changes. Returns a
 * function that leaves without asking, for use after a save or delete. By
 * default it closes the screen; `navigate` replaces that.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { confirm } = useDialogs();
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(hasUnsavedChanges && exit === null, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Discard changes?',
      message: 'Your changes have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  // Runs after the render that lifts the guard, which would block it otherwise.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return useCallback(
    (navigate = closeScreen) =>
      setExit(currentExit => currentExit ?? { navigate }),
    [closeScreen],
  );
}
