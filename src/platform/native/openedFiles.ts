import { Linking, Platform } from 'react-native';
import type { AppServices } from '../AppServices';
import { readIncomingFile } from './fileSystem';

/**
 * On Android any app can send a `file://` URI that points into this app's own
 * storage, and reading a `file://` URI deletes the file.
 */
function isDocumentUrl(url: string): boolean {
  return url.startsWith(Platform.OS === 'android' ? 'content://' : 'file://');
}

export function createOpenedFileSubscriber(): AppServices['subscribeToOpenedFiles'] {
  // `getInitialURL` returns the launch URL on every call.
  let isLaunchUrlHandled = false;

  return listener => {
    let isSubscribed = true;

    function reportUrl(url: string | null): void {
      if (url && isDocumentUrl(url)) {
        listener({ read: maxByteCount => readIncomingFile(url, maxByteCount) });
      }
    }

    function handleLaunchUrl(url: string | null): void {
      if (isSubscribed && !isLaunchUrlHandled) {
        isLaunchUrlHandled = true;
        reportUrl(url);
      }
    }

    Linking.getInitialURL().then(handleLaunchUrl, () => handleLaunchUrl(null));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      reportUrl(url),
    );
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  };
}
