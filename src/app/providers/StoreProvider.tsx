import type { ReactElement, ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import type { KeyValueStorage } from '../../platform/AppServices';
import { createAppStore } from '../store';

type Props = { storage: KeyValueStorage; children: ReactNode };

export function StoreProvider({ storage, children }: Props): ReactElement {
  const [{ store, persistor }] = useState(() => createAppStore(storage));

  // Writes are throttled, and the system can end a background app at any time.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active') {
        void persistor.flush();
      }
    });
    return () => {
      subscription.remove();
      void persistor.flush();
    };
  }, [persistor]);

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}
