import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureContainer } from '../components/FigureContainer';
import { FigureValue } from '../components/FigureValue';
import { StatusBadge } from '../components/StatusBadge';
import { ThemedText } from '../components/ThemedText';
import { formatFigure } from '../formatting/Figure';
import { FIXED_COLORS } from '../theme/colors';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { HeaderSurface } from './HeaderSurface';
import type { Summary } from './Summary';
import { SummaryAlert } from './SummaryAlert';
import { SummaryDetails } from './SummaryDetails';

type Props = { summary: Summary; isCompact: boolean };

/** Longer figures start at a smaller size, before they shrink to fit. */
const MAX_FULL_SIZE_LENGTH = 14;

function SummaryLabel({ children }: { children: string }): ReactElement {
  return (
    <ThemedText
      variant="caption"
      color="headerSecondaryText"
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
      style={styles.label}
    >
      {children}
    </ThemedText>
  );
}

function FullSummary({ summary }: { summary: Summary }): ReactElement {
  const { main, details, badge, hint } = summary;
  const isLong = formatFigure(main).length > MAX_FULL_SIZE_LENGTH;
  return (
    <>
      <View style={styles.mainRow}>
        <FigureContainer figure={main} style={styles.main}>
          <SummaryLabel>{main.label}</SummaryLabel>
          <View style={styles.valueRow}>
            <FigureValue
              figure={main}
              variant={isLong ? 'largeFigure' : 'mainFigure'}
              isOnHeader
            />
            {main.text === null && hint && <SummaryLabel>{hint}</SummaryLabel>}
          </View>
        </FigureContainer>
        {badge && <StatusBadge {...badge} />}
      </View>
      {details.length > 0 && (
        <View style={styles.details}>
          <SummaryDetails figures={details} isOnHeader />
        </View>
      )}
    </>
  );
}

function CompactSummary({ summary }: { summary: Summary }): ReactElement {
  const { main, badge, hint } = summary;
  const isLong = formatFigure(main).length > MAX_FULL_SIZE_LENGTH;
  return (
    <FigureContainer figure={main} style={styles.compactRow}>
      <View style={styles.compactLabel}>
        <SummaryLabel>
          {main.text === null && hint ? hint : main.label}
        </SummaryLabel>
      </View>
      {badge && <StatusBadge {...badge} />}
      <FigureValue
        figure={main}
        variant={isLong ? 'figure' : 'largeFigure'}
        isOnHeader
      />
    </FigureContainer>
  );
}

/** Has one height in the empty, valid and alert states, so nothing moves. */
export function HeaderSummary({ summary, isCompact }: Props): ReactElement {
  const { alert } = summary;
  return (
    <HeaderSurface>
      <View aria-hidden={alert !== undefined} style={alert && styles.covered}>
        {isCompact ? (
          <CompactSummary summary={summary} />
        ) : (
          <FullSummary summary={summary} />
        )}
      </View>
      {alert && <SummaryAlert {...alert} isCompact={isCompact} />}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  covered: { opacity: 0 },
  label: { flexShrink: 1 },
  mainRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  main: { flex: 1 },
  valueRow: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  details: {
    paddingVertical: SPACING.xs + 2,
    borderTopWidth: 1,
    borderTopColor: FIXED_COLORS.headerBorder,
  },
  compactRow: {
    minHeight: TOUCH_TARGET_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  compactLabel: { flex: 1, minWidth: 64 },
});
