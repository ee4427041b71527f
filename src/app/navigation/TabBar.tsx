import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { IconName } from '../../shared/components/Icon';
import { Icon } from '../../shared/components/Icon';
import { ThemedText } from '../../shared/components/ThemedText';
import { TouchTarget } from '../../shared/components/TouchTarget';
import { useKeyboardVisibility } from '../../shared/hooks/useKeyboardVisibility';
import type { TabRoutes } from '../../shared/navigation/routes';
import { CONTENT_COLUMN, SPACING } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Calculators: 'grid',
  Bonus: 'dollar-sign',
  Pump: 'activity',
  Settings: 'settings',
};

/** VoiceOver has no trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  if (useKeyboardVisibility()) {
    return null;
  }
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accentText' : 'secondaryText';
          return (
            <TouchTarget
              key={key}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View
                style={[styles.marker, isSelected && styles.selectedMarker]}
              />
              <Icon
                name={TAB_ICONS[name as keyof TabRoutes]}
                size={23}
                color={color}
              />
              <ThemedText
                variant="small"
                color={color}
                maxFontSizeMultiplier={1.2}
              >
                {name}
              </ThemedText>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 62, alignItems: 'center', gap: SPACING.xs },
  marker: {
    position: 'absolute',
    top: -1,
    width: SPACING.xxxl,
    height: 3,
    borderRadius: 2,
  },
  selectedMarker: { backgroundColor: colors.accentText },
}));
