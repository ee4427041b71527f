import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

type Props = { query: { hasFailed: boolean; reload: () => void } };

/** Stands in for a repository query that has no data: loading, or failed. */
export function QueryStatus({ query }: Props): ReactElement {
  const { colors } = useTheme();
  if (!query.hasFailed) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={colors.accentText}
        size="large"
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-triangle"
      isError
      title="Could not load"
      message="Your saved data could not be read. Nothing has been erased."
    >
      <ActionButton label="Retry" icon="refresh-cw" onPress={query.reload} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xxxl },
});
