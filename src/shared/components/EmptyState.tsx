import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

type Props = {
  title: string;
  message: string;
  icon?: IconName;
  /** Draws the icon in red and announces the title. */
  isError?: boolean;
  /** Drawn in place of `icon`. */
  artwork?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({
  title,
  message,
  icon,
  isError = false,
  artwork,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement(isError ? title : null);
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        {artwork}
        {icon && (
          <View style={[styles.disc, isError && styles.errorDisc]}>
            <Icon
              name={icon}
              size={40}
              color={isError ? 'dangerText' : 'accentText'}
            />
          </View>
        )}
      </View>
      <ThemedText role="heading" variant="title" style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText color="secondaryText" style={styles.message}>
        {message}
      </ThemedText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  artwork: { alignItems: 'center', marginBottom: SPACING.md },
  disc: {
    width: 96,
    height: 96,
    borderRadius: 48,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  errorDisc: { backgroundColor: colors.dangerTint },
  title: { fontSize: 21, lineHeight: 27, textAlign: 'center' },
  message: { textAlign: 'center' },
  actions: { gap: SPACING.sm + 2, marginTop: SPACING.lg },
}));
