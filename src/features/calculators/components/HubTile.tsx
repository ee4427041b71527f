import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { ThemedText } from '../../../shared/components/ThemedText';
import { TouchTarget } from '../../../shared/components/TouchTarget';
import { describeFigure } from '../../../shared/formatting/Figure';
import { RADIUS, SPACING } from '../../../shared/theme/metrics';
import type { ColorName } from '../../../shared/theme/theme';
import { createStyleHook } from '../../../shared/theme/theme';
import type { HubItem } from '../viewmodels/useHubViewModel';

type Props = { item: HubItem; isWide: boolean; onPress: () => void };

/** A calculator's card: its current answer, or what it is for. */
export function HubTile({ item, isWide, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { title, icon, description, summary } = item;
  const alert = summary?.alert?.title;
  const warning =
    summary?.badge?.tone === 'warning' ? summary.badge.label : undefined;
  const figure = summary && summary.main.text !== null ? summary.main : null;
  const status = alert ?? (figure ? describeFigure(figure) : description);

  return (
    <TouchTarget
      aria-label={[title, status, warning].filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.tile, isWide ? styles.wide : styles.narrow]}
    >
      <IconTile icon={icon} tone="solid" />
      <View style={isWide && styles.wideText}>
        <ThemedText variant="button">{title}</ThemedText>
        <View style={!isWide && styles.status}>
          {figure && isWide && <Caption text={figure.label} />}
          {figure && (
            <ThemedText variant="smallFigure" color="accentText" shrinksToFit>
              {figure.text}
              <Caption text={` ${figure.unit}`} />
            </ThemedText>
          )}
          {figure &&
            !isWide &&
            (warning ? (
              <Caption text={warning} color="warningText" />
            ) : (
              <Caption text={figure.label} />
            ))}
          {!figure && (
            <ThemedText
              variant="caption"
              color={alert ? 'dangerText' : 'secondaryText'}
            >
              {status}
            </ThemedText>
          )}
        </View>
      </View>
      <View style={!isWide && styles.cornerChevron}>
        <Icon name="chevron-right" />
      </View>
    </TouchTarget>
  );
}

type CaptionProps = { text: string; color?: ColorName };

function Caption({
  text,
  color = 'secondaryText',
}: CaptionProps): ReactElement {
  return (
    <ThemedText variant="caption" color={color}>
      {text}
    </ThemedText>
  );
}

const useStyles = createStyleHook(colors => ({
  tile: {
    flexGrow: 1,
    padding: SPACING.md + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  narrow: {
    minHeight: 152,
    justifyContent: 'space-between',
    gap: SPACING.sm + 2,
  },
  wide: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wideText: { flex: 1 },
  status: { minHeight: 37, marginTop: 2 },
  cornerChevron: { position: 'absolute', top: SPACING.xxl, right: SPACING.md },
}));
