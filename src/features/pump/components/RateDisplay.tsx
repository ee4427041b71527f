import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { isLockedUp } from '../../../domain/pump/operatingPoint';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import { calculatePumpRate } from '../../../domain/pump/pumpRate';
import { QUANTITIES } from '../../../domain/units/quantities';
import { FigureContainer } from '../../../shared/components/FigureContainer';
import type { Badge } from '../../../shared/components/StatusBadge';
import { StatusBadge } from '../../../shared/components/StatusBadge';
import { ThemedText } from '../../../shared/components/ThemedText';
import { NO_VALUE } from '../../../shared/formatting/Figure';
import { useResultFormat } from '../../../shared/formatting/useResultFormat';
import { useHeaderLayout } from '../../../shared/layout/useHeaderLayout';
import { useSelector } from '../../../shared/state/hooks';
import { SPACING } from '../../../shared/theme/metrics';
import {
  selectGaugeStatus,
  selectGearNumber,
  selectOperatingPoint,
} from '../viewmodels/pumpSelectors';

type Props = { profile: PumpProfile };

const LOCKED_BADGE: Badge = { label: 'LOCKED', tone: 'success', icon: 'lock' };
const CONVERTER_BADGE: Badge = {
  label: 'CONVERTER',
  tone: 'warning',
  icon: 'unlock',
};
const OVER_LIMIT_BADGE: Badge = {
  label: 'OVER LIMIT',
  tone: 'danger',
  icon: 'alert-octagon',
};
const DECIMAL_COUNTS: Record<string, number> = { bpm: 2, m3PerMin: 2 };
/** Longer rates start at a smaller size, before they shrink to fit. */
const MAX_FULL_SIZE_LENGTH = 4;

export function RateDisplay({ profile }: Props): ReactElement {
  const format = useResultFormat('pump');
  const { isCompact, isKeyboardVisible } = useHeaderLayout();
  const isOverLimit = useSelector(
    state => selectGaugeStatus(state, profile) === 'overLimit',
  );
  const gearNumber = useSelector(state => selectGearNumber(state, profile));
  const point = useSelector(
    state => selectOperatingPoint(state, profile),
    shallowEqual,
  );
  const isSlipping = point !== null && !isLockedUp(point);
  const figure = format.createFigure(
    isSlipping ? 'Pump rate, at most' : 'Pump rate',
    point && calculatePumpRate(point),
    QUANTITIES.rate,
    DECIMAL_COUNTS[format.getUnit(QUANTITIES.rate)] ?? 0,
  );
  const lockupBadge = isSlipping ? CONVERTER_BADGE : LOCKED_BADGE;
  const badge =
    isKeyboardVisible && isOverLimit ? OVER_LIMIT_BADGE : lockupBadge;
  const text = figure.text ?? NO_VALUE;
  const isLong = text.length > MAX_FULL_SIZE_LENGTH;

  return (
    <View>
      <FigureContainer
        figure={figure}
        style={[styles.rate, isCompact ? styles.compactRate : styles.fullRate]}
      >
        <ThemedText
          variant={isCompact ? 'mainFigure' : 'pumpRate'}
          color="headerText"
          shrinksToFit
          maxFontSizeMultiplier={1}
          style={[styles.digits, !isCompact && isLong && styles.longDigits]}
        >
          {text}
        </ThemedText>

        <ThemedText
          variant="button"
          color="headerUnit"
          maxFontSizeMultiplier={1}
          style={isCompact ? styles.compactUnit : styles.fullUnit}
        >
          {figure.unit}
          {isSlipping && (
            <ThemedText variant="label" color="solidWarning">
              {isCompact ? '\nat most' : ' at most'}
            </ThemedText>
          )}
        </ThemedText>
      </FigureContainer>
      <View style={styles.gear}>
        <ThemedText
          variant="title"
          color="headerText"
          maxFontSizeMultiplier={1}
        >
          {`Gear ${gearNumber}`}
        </ThemedText>
        {point && <StatusBadge {...badge} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rate: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs + 2,
  },
  fullRate: { height: 94 },
  compactRate: { height: 68 },
  // The maximum width keeps the digits clear of the gear and its badge.
  digits: { maxWidth: '60%' },
  longDigits: { fontSize: 60 },
  fullUnit: { alignSelf: 'flex-end', marginBottom: SPACING.md },
  compactUnit: { lineHeight: 18 },
  gear: {
    position: 'absolute',
    top: SPACING.sm + 2,
    right: 0,
    alignItems: 'flex-end',
    gap: 2,
    pointerEvents: 'none',
  },
});
