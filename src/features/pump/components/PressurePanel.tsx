import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { PressureLimitCause } from '../../../domain/pump/pressureLimit';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import { Columns } from '../../../shared/components/Columns';
import { Panel } from '../../../shared/components/Panel';
import { ThemedText } from '../../../shared/components/ThemedText';
import { NumberField } from '../../../shared/fields/NumberField';
import { NO_VALUE } from '../../../shared/formatting/Figure';
import { useSelector } from '../../../shared/state/hooks';
import {
  selectGaugeStatus,
  selectGearNumber,
  selectPressureLimit,
  selectTreatingPressure,
} from '../viewmodels/pumpSelectors';
import { usePressureFormat } from '../viewmodels/usePressureFormat';
import { usePumpField } from '../viewmodels/usePumpField';
import { PressureGauge } from './PressureGauge';

type Props = { profile: PumpProfile };

function describeCause(cause: PressureLimitCause, gearNumber: number): string {
  const causes: Record<PressureLimitCause, string> = {
    jobMaximum: 'the job maximum',
    ironRating: 'the iron rating',
    rodLoad: 'rod load',
    gear: `gear ${gearNumber}`,
    power: 'horsepower',
  };
  return `Set by ${causes[cause]}`;
}

export const PressurePanel = memo(function PressurePanel({ profile }: Props) {
  const treatingPressureField = usePumpField('treatingPressure');
  const { symbol, formatPressure } = usePressureFormat();
  const pressurePsi = useSelector(selectTreatingPressure);
  const gearNumber = useSelector(state => selectGearNumber(state, profile));
  const limit = useSelector(
    state => selectPressureLimit(state, profile),
    shallowEqual,
  );
  const status = useSelector(state => selectGaugeStatus(state, profile));

  return (
    <Panel>
      <PressureGauge
        pressurePsi={pressurePsi}
        limitPsi={limit && limit.limitPsi}
        fullScalePsi={profile.ironRatingPsi}
        status={status}
      />
      <Columns>
        <View accessible style={styles.limit}>
          <ThemedText variant="label" color="secondaryText">
            Limit
          </ThemedText>
          <ThemedText variant="input" shrinksToFit>
            {limit ? `${formatPressure(limit.limitPsi)} ${symbol}` : NO_VALUE}
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {limit
              ? describeCause(limit.cause, gearNumber)
              : 'Check the inputs'}
          </ThemedText>
        </View>
        <NumberField {...treatingPressureField} />
      </Columns>
    </Panel>
  );
});

const styles = StyleSheet.create({ limit: { gap: 5 } });
