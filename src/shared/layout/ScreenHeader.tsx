import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemedText } from '../components/ThemedText';
import { FIXED_COLORS } from '../theme/colors';
import {
  CONTENT_COLUMN,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../theme/metrics';
import { HeaderBackground } from './HeaderBackground';
import { HeaderButton } from './HeaderButton';

type Props = {
  title: string;
  subtitle?: string;
  /** Given on a stacked screen, which has a back button and a smaller title. */
  onBack?: () => void;
  actions?: ReactNode;
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <HeaderBackground />
      <View style={styles.content}>
        <View style={styles.bar}>
          {onBack && (
            <HeaderButton
              icon="chevron-left"
              accessibilityLabel="Back"
              onPress={onBack}
            />
          )}
          <View style={onBack ? styles.stackTitle : styles.tabTitle}>
            <ThemedText
              role="heading"
              variant={onBack ? 'title' : 'tabTitle'}
              color="headerText"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </ThemedText>
            {subtitle !== undefined && (
              <ThemedText
                variant="caption"
                color="headerSecondaryText"
                maxFontSizeMultiplier={1.3}
              >
                {subtitle}
              </ThemedText>
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    backgroundColor: FIXED_COLORS.headerGradient[1],
  },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm + 2,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm + 2,
    paddingBottom: SPACING.md + 2,
  },
  bar: {
    minHeight: TOUCH_TARGET_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
  },
  stackTitle: { flex: 1, marginLeft: SPACING.xs, marginRight: -SPACING.xs },
  tabTitle: { flexGrow: 1, maxWidth: '70%', marginRight: 'auto' },
});
