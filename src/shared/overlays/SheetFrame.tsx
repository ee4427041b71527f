import type { ReactElement, ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { ThemedText } from '../components/ThemedText';
import { useEntranceAnimation } from '../hooks/useEntranceAnimation';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

type Props = { title: string; onDismiss: () => void; children: ReactNode };

/** The bottom sheet around every dialog, within reach of a thumb. */
export function SheetFrame({
  title,
  onDismiss,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceAnimation(SPACING.xxxl);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, { paddingTop: insets.top + SPACING.xxxl }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={() => onDismiss()}
        style={[
          styles.sheet,
          { paddingBottom: insets.bottom + SPACING.lg },
          entranceStyle,
        ]}
      >
        <View style={styles.heading}>
          <ThemedText role="heading" variant="title" style={styles.title}>
            {title}
          </ThemedText>
          <IconButton icon="x" accessibilityLabel="Close" onPress={onDismiss} />
        </View>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.header,
    borderTopRightRadius: RADIUS.header,
    backgroundColor: colors.surface,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
  },
  title: { flex: 1 },
}));
