import type { ReactElement, ReactNode } from 'react';
import { createContext, useContext, useEffect, useState } from 'react';
import { Animated, Keyboard, StyleSheet, View } from 'react-native';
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
  /** Adds an Undo button. The next edit or change of screen withdraws it. */
  onUndo?: () => void;
};

const BRIEF_DURATION_MS = 3000;
/** Long enough to read an error, or to reach Undo with gloves on. */
const LONG_DURATION_MS = 8000;
/** Clears a screen's footer or the tab bar. */
const BOTTOM_OFFSET = 84;

type ToastControls = { showToast(toast: Toast): void; withdrawUndo(): void };

const ToastContext = createContext<ToastControls | null>(null);

type ToastBarProps = { toast: Toast; onDismiss: () => void };

function ToastBar({ toast, onDismiss }: ToastBarProps): ReactElement {
  const { message, isError, onUndo } = toast;
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceAnimation(SPACING.md);
  useAnnouncement(message);
  return (
    <View style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        style={[
          styles.bar,
          isError && styles.error,
          !onUndo && styles.passive,
          entranceStyle,
        ]}
      >
        <Icon name={isError ? 'alert-circle' : 'check-circle'} color="onFill" />
        <ThemedText role="alert" color="onFill" style={styles.message}>
          {message}
        </ThemedText>
        {onUndo && (
          <TouchTarget
            aria-label="Undo"
            onPress={() => {
              onDismiss();
              onUndo();
            }}
          >
            <ThemedText variant="button" color="headerUnit">
              Undo
            </ThemedText>
          </TouchTarget>
        )}
      </Animated.View>
    </View>
  );
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [controls] = useState<ToastControls>(() => ({
    showToast(nextToast) {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      setToast(nextToast);
    },
    withdrawUndo: () => setToast(current => (current?.onUndo ? null : current)),
  }));

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const duration =
      toast.onUndo || toast.isError ? LONG_DURATION_MS : BRIEF_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <ToastBar toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function useToastControls(): ToastControls {
  const controls = useContext(ToastContext);
  if (controls === null) {
    throw new Error('useToastControls requires a ToastHost ancestor.');
  }
  return controls;
}

/** Returns the function that shows a toast, replacing the current one. */
export function useToast(): ToastControls['showToast'] {
  return useToastControls().showToast;
}

/** Returns the function to call on an edit that a late Undo would overwrite. */
export function useWithdrawUndo(): ToastControls['withdrawUndo'] {
  return useToastControls().withdrawUndo;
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
