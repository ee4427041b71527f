import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStableHandler } from '../hooks/useStableHandler';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import type { LinkButtonProps } from './LinkButton';
import { LinkButton } from './LinkButton';
import { ThemedText } from './ThemedText';

type Props = {
  title?: string;
  icon?: IconName;
  /** A text button at the right of the title. */
  action?: LinkButtonProps;
  isDanger?: boolean;
  children?: ReactNode;
};

/** The bordered card that holds all content below the header. */
export function Panel({
  title,
  icon,
  action,
  isDanger = false,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const onAction = useStableHandler(action?.onPress);
  return (
    <View style={[styles.panel, isDanger && styles.danger]}>
      {title !== undefined && (
        <View style={[styles.heading, action && styles.headingWithAction]}>
          {icon && <Icon name={icon} size={15} color="accentText" />}
          <ThemedText
            role="heading"
            variant="sectionHeading"
            color="accentText"
            style={styles.title}
          >
            {title}
          </ThemedText>
          {action && <LinkButton {...action} onPress={onAction} />}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  panel: {
    gap: SPACING.md,
    padding: SPACING.md + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  danger: {
    borderColor: colors.dangerFill,
    backgroundColor: colors.dangerTint,
  },
  heading: {
    minHeight: SPACING.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
  },
  // The action's touch target extends into the padding and the gap.
  headingWithAction: { marginVertical: -SPACING.md },
  title: { flex: 1 },
}));
