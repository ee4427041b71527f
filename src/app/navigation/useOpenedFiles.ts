import type { NavigationContainerRef } from '@react-navigation/native';
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { readTemplateFile } from '../../features/bonus/viewmodels/readTemplateFile';
import type { StackRoutes } from '../../shared/navigation/routes';
import { useServices } from '../../shared/services/useServices';

/** Leads a file that another app opens with this one to the import preview. */
export function useOpenedFiles(
  navigation: NavigationContainerRef<StackRoutes> | null,
): void {
  const { subscribeToOpenedFiles } = useServices();

  useEffect(() => {
    if (navigation === null) {
      return undefined;
    }
    return subscribeToOpenedFiles(async incomingFile => {
      const file = await readTemplateFile(incomingFile);
      navigation.dispatch(StackActions.push('TemplateImport', { file }));
    });
  }, [navigation, subscribeToOpenedFiles]);
}
