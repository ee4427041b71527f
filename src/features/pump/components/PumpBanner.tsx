import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NumberFormat } from '../../../domain/numbers/numberFormat';
import type { HardShift } from '../../../domain/pump/hardShift';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useKeyboardVisibility } from '../../../shared/hooks/useKeyboardVisibility';
import { useSelector } from '../../../shared/state/hooks';
import {
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { selectGaugeStatus } from '../viewmodels/pumpSelectors';

type Props = {
  profile: PumpProfile;
  hardShift: HardShift | null;
  onDismiss: () => void;
};

const TONES = {
  hardShift: {
    icon: 'alert-triangle',
    fill: 'solidWarning',
    text: 'onBrightFill',
  },
  overLimit: { icon: 'alert-octagon', fill: 'solidDanger', text: 'onFill' },
  info: { icon: 'info', fill: 'headerInset', text: 'headerSecondaryText' },
} as const;

function describeHardShift(
  { fromGearNumber, toGearNumber, engineRpm, causes }: HardShift,
  numberFormat: NumberFormat,
): string {
  const skip = causes.includes('skippedGear') ? 'skipped ' : '';
  const speed = causes.includes('highRpm')
    ? ` at ${numberFormat.formatTrimmed(engineRpm)} RPM`
    : '';
  return `Hard shift: ${skip}${fromGearNumber} to ${toGearNumber}${speed}`;
}

/**
 * One slot of constant height, so that an alert moves no control. It gives
 * its room to the keyboard; `RateDisplay` then shows the pressure alert.
 */
export function PumpBanner({
  profile,
  hardShift,
  onDismiss,
}: Props): ReactElement {
  const { colors } = useTheme();
  const numberFormat = useNumberFormat();
  const isKeyboardVisible = useKeyboardVisibility();
  const isOverLimit = useSelector(
    state => selectGaugeStatus(state, profile) === 'overLimit',
  );
  const shiftAlert = hardShift && describeHardShift(hardShift, numberFormat);
  const pressureAlert = isOverLimit ? 'Pressure is over the limit' : null;
  const alerts = [pressureAlert, shiftAlert].filter(Boolean);
  const hasBothAlerts = alerts.length > 1;
  const shiftTone = hardShift ? TONES.hardShift : TONES.info;
  const { icon, fill, text } = isOverLimit ? TONES.overLimit : shiftTone;
  useAnnouncement(shiftAlert);
  useAnnouncement(pressureAlert);

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[fill] },
        isKeyboardVisible && styles.hidden,
      ]}
    >
      {!hasBothAlerts && <Icon name={icon} size={18} color={text} />}
      <View
        accessible
        role={alerts.length > 0 ? 'alert' : undefined}
        style={styles.message}
      >
        {(alerts.length > 0
          ? alerts
          : ['Simulated. Values are approximate.']
        ).map(message => (
          <ThemedText
            key={message}
            variant={hasBothAlerts ? 'small' : 'label'}
            color={text}
            maxFontSizeMultiplier={1.1}
          >
            {message}
          </ThemedText>
        ))}
      </View>
      {hardShift && (
        <IconButton
          icon="x"
          accessibilityLabel="Dismiss hard shift"
          color={text}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.md,
    paddingLeft: SPACING.sm + 2,
    borderRadius: RADIUS.input,
  },
  hidden: { display: 'none' },
  message: { flex: 1, marginRight: -SPACING.md },
});
