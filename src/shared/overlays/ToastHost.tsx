import type { ReactElement, ReactNode } from 'react';
import { createContext, useContext, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { TouchTarget } from '../components/TouchTarget';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useEntranceAnimation } from '../hooks/useEntranceAnimation';
import { FIXED_COLORS } from '../theme/colors';
import { LARGE_TOUCH_TARGET_SIZE, RADIUS, SPACING } from '../theme/metrics';

type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

const BRIEF_DURATION_MS = 3000;
/** Long enough to read an error, or to reach an action with gloves on. */
const LONG_DURATION_MS = 8000;
/** Clears a screen's footer or the tab bar. */
const BOTTOM_OFFSET = 84;

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

type ToastBarProps = { toast: Toast; onDismiss: () => void };

function ToastBar({ toast, onDismiss }: ToastBarProps): ReactElement {
  const { message, isError, action } = toast;
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceAnimation(SPACING.md);
  useAnnouncement(message);
  return (
    <View style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        style={[
          styles.bar,
          isError && styles.error,
          !action && styles.passive,
          entranceStyle,
        ]}
      >
        <Icon name={isError ? 'alert-circle' : 'check-circle'} color="onFill" />
        <ThemedText role="alert" color="onFill" style={styles.message}>
          {message}
        </ThemedText>
        {action && (
          <TouchTarget
            aria-label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <ThemedText variant="button" color="headerUnit">
              {action.label}
            </ThemedText>
          </TouchTarget>
        )}
      </Animated.View>
    </View>
  );
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const duration =
      toast.action || toast.isError ? LONG_DURATION_MS : BRIEF_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastBar toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/** Returns the function that shows a toast, replacing the current one. */
export function useToast(): (toast: Toast) => void {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastHost ancestor.');
  }
  return showToast;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 520,
    minHeight: LARGE_TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: FIXED_COLORS.headerBorder,
    borderRadius: RADIUS.button,
    backgroundColor: FIXED_COLORS.headerGradient[2],
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.3)',
  },
  error: { backgroundColor: FIXED_COLORS.solidDanger },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
