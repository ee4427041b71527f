import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { AppServices } from '../platform/AppServices';
import { ModalHost } from '../shared/overlays/ModalHost';
import { ToastHost } from '../shared/overlays/ToastHost';
import { FIXED_COLORS } from '../shared/theme/colors';
import { CrashBoundary } from './failures/CrashBoundary';
import { DatabaseGate } from './failures/DatabaseGate';
import { PersistenceFailureToast } from './failures/PersistenceFailureToast';
import { RootNavigator } from './navigation/RootNavigator';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { ServicesProvider } from './providers/ServicesProvider';
import { StoreProvider } from './providers/StoreProvider';

type Props = { services: AppServices };

export function App({ services }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <StoreProvider storage={services.keyValueStorage}>
            <AppearanceProvider>
              <CrashBoundary>
                <ModalHost>
                  <ToastHost>
                    <PersistenceFailureToast />
                    <DatabaseGate>
                      <RootNavigator />
                    </DatabaseGate>
                  </ToastHost>
                </ModalHost>
              </CrashBoundary>
            </AppearanceProvider>
          </StoreProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Continues the launch screen while the stored state loads.
  root: { flex: 1, backgroundColor: FIXED_COLORS.headerGradient[0] },
});
