import { StackActions, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStackNavigation } from './useStackNavigation';

/**
 * Unlike `goBack`, the returned function removes this screen and no other, even
 * when it is called twice or an opened file has been pushed on top.
 */
export function useCloseScreen(): () => void {
  const navigation = useStackNavigation();
  const { key } = useRoute();
  return useCallback(
    () =>
      navigation.dispatch({
        ...StackActions.pop(),
        source: key,
        target: navigation.getState().key,
      }),
    [key, navigation],
  );
}
