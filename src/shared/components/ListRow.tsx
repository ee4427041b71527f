import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

type Props = {
  title: string;
  subtitle?: string;
  /** Truncates the subtitle. By default it wraps in full. */
  subtitleLineCount?: number;
  icon?: IconName;
  /** A figure at the right of the title. */
  value?: string;
  onPress: () => void;
  isBusy?: boolean;
  isDisabled?: boolean;
};

/** A row that opens something. */
export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  value,
  onPress,
  isBusy = false,
  isDisabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchTarget
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <ThemedText variant="strong" style={styles.title}>
            {title}
          </ThemedText>
          {value !== undefined && (
            <ThemedText variant="smallFigure" shrinksToFit>
              {value}
            </ThemedText>
          )}
        </View>
        {subtitle !== undefined && (
          <ThemedText
            variant="caption"
            color="secondaryText"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </ThemedText>
        )}
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accentText} />
      ) : (
        <Icon name="chevron-right" />
      )}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
