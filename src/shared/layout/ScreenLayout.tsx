import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Panel } from '../components/Panel';
import { ThemedText } from '../components/ThemedText';
import { CONTENT_COLUMN, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { FormScrollView } from './FormScrollView';
import { HeaderSummary } from './HeaderSummary';
import { ScreenHeader } from './ScreenHeader';
import type { Summary } from './Summary';
import { SummaryDetails } from './SummaryDetails';
import { useHeaderLayout } from './useHeaderLayout';

type Props = {
  title: string;
  subtitle?: string;
  /** A tab has a large title, no back button and the tab bar below it. */
  isTab?: boolean;
  /** `HeaderButton` elements. */
  actions?: ReactNode;
  summary?: Summary;
  /** Pinned in the header, for content that is not a `Summary`. */
  headerContent?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  initialScrollY?: number;
  children: ReactNode;
};

/** The frame of every screen: pinned header, scrolling content, footer. */
export function ScreenLayout({
  title,
  subtitle,
  isTab = false,
  actions,
  summary,
  headerContent,
  footer,
  initialScrollY,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isCompact, isSpaceLimited, isKeyboardVisible } = useHeaderLayout();
  const bottomInset = isTab || isKeyboardVisible ? 0 : insets.bottom;
  const hasFooter = Boolean(footer) && !(isKeyboardVisible && isSpaceLimited);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    // The header is inside this view, so the keyboard offset is 0.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        onBack={isTab ? undefined : navigation.goBack}
        actions={actions}
      >
        {summary && <HeaderSummary summary={summary} isCompact={isCompact} />}
        {headerContent}
      </ScreenHeader>
      <View style={[styles.body, sideInsets]}>
        <FormScrollView
          initialScrollY={initialScrollY}
          bottomInset={hasFooter ? 0 : bottomInset}
        >
          {isSpaceLimited && summary && summary.details.length > 0 && (
            <Panel>
              <View style={styles.details}>
                {summary.alert ? (
                  <ThemedText variant="caption" color="dangerText">
                    {summary.alert.message}
                  </ThemedText>
                ) : (
                  <SummaryDetails figures={summary.details} />
                )}
              </View>
            </Panel>
          )}
          {children}
        </FormScrollView>
      </View>
      {hasFooter && (
        <View
          style={[styles.footer, sideInsets, { paddingBottom: bottomInset }]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  details: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
  },
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
}));
