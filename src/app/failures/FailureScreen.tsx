import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../shared/components/EmptyState';
import { FormScrollView } from '../../shared/layout/FormScrollView';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { createStyleHook } from '../../shared/theme/theme';

type Props = { title: string; message: string; children: ReactNode };

/** Replaces the navigator, so it cannot use `ScreenLayout`. */
export function FailureScreen({
  title,
  message,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScreenHeader title="FracTally" />
      <FormScrollView bottomInset={insets.bottom}>
        <EmptyState
          icon="alert-triangle"
          isError
          title={title}
          message={message}
        >
          {children}
        </EmptyState>
      </FormScrollView>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
