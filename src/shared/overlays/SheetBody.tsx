import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';

type Props = { children: ReactNode };

/** A sheet's content, which scrolls when the sheet runs out of height. */
export function SheetBody({ children }: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
