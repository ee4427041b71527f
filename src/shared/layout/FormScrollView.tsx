import type { ReactElement, ReactNode } from 'react';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { createFocusOrder, FocusOrderContext } from '../fields/focusOrder';
import { CONTENT_COLUMN, SPACING } from '../theme/metrics';

type Props = {
  bottomInset: number;
  initialScrollY?: number;
  children: ReactNode;
};

/** Room for the label above a focused field and the message below it. */
const FOCUS_MARGIN = 36;

/** Scrolls a screen's content, and keeps the focused field in view. */
export function FormScrollView({
  bottomInset,
  initialScrollY = 0,
  children,
}: Props): ReactElement {
  const [focusOrder] = useState(createFocusOrder);
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const pendingScrollY = useRef(initialScrollY);

  function revealFocusedField(): void {
    const field = focusOrder.getFocusedInput()?.getBoundingClientRect();
    const viewport = viewportRef.current?.getBoundingClientRect();
    if (!field || !viewport) {
      return;
    }
    const hiddenHeight = field.bottom + FOCUS_MARGIN - viewport.bottom;
    if (hiddenHeight > 0) {
      const y = scrollOffset.current + hiddenHeight;
      scrollViewRef.current?.scrollTo({ y, animated: false });
    }
  }

  // iOS limits a scroll to the old bounds until the keyboard's animation ends.
  const onKeyboardShown = useEffectEvent(revealFocusedField);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      onKeyboardShown(),
    );
    return () => subscription.remove();
  }, []);

  function applyInitialScroll(): void {
    if (pendingScrollY.current > 0) {
      scrollViewRef.current?.scrollTo({
        y: pendingScrollY.current,
        animated: false,
      });
      pendingScrollY.current = 0;
    }
  }

  return (
    // The viewport's layout changes when the keyboard opens.
    <View
      ref={viewportRef}
      onLayout={revealFocusedField}
      style={styles.viewport}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
        scrollEventThrottle={16}
        onContentSizeChange={applyInitialScroll}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.lg + bottomInset },
        ]}
      >
        <FocusOrderContext value={focusOrder}>{children}</FocusOrderContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
