import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { version } from '../../../../app.json';
import { HARD_SHIFT_RPM_RANGE, settingsSchema } from '../../../domain/settings';
import { Panel } from '../../../shared/components/Panel';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { ThemedText } from '../../../shared/components/ThemedText';
import { Stepper } from '../../../shared/fields/Stepper';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import { useDispatch, useSelector } from '../../../shared/state/hooks';
import {
  THEME_LABELS,
  UNIT_SYSTEM_LABELS,
} from '../../../shared/state/settingLabels';
import {
  setHardShiftRpm,
  setTheme,
  setUnitSystem,
} from '../../../shared/state/settingsSlice';
import { DataPanel } from '../components/DataPanel';

const THEME_SEGMENTS = settingsSchema.entries.theme.options.map(value => ({
  value,
  label: THEME_LABELS[value],
}));

const UNIT_SEGMENTS = settingsSchema.entries.unitSystem.options.map(value => ({
  value,
  label: UNIT_SYSTEM_LABELS[value],
}));

export function SettingsScreen(): ReactElement {
  const dispatch = useDispatch();
  const { theme, unitSystem, hardShiftRpm } = useSelector(
    state => state.settings,
  );
  return (
    <ScreenLayout
      isTab
      title="Settings"
      subtitle="Everything stays on this phone."
    >
      <Panel>
        <SegmentedControl
          label="Theme"
          showsLabel
          segments={THEME_SEGMENTS}
          value={theme}
          onChange={value => dispatch(setTheme(value))}
        />
        <SegmentedControl
          label="Default units"
          showsLabel
          segments={UNIT_SEGMENTS}
          value={unitSystem}
          onChange={value => dispatch(setUnitSystem(value))}
        />
      </Panel>
      <Panel>
        <Stepper
          label="Hard shift above"
          unit="RPM"
          scale={HARD_SHIFT_RPM_RANGE}
          value={hardShiftRpm}
          onChange={value => dispatch(setHardShiftRpm(value))}
        />
      </Panel>
      <DataPanel />
      <Panel title="Privacy" icon="shield">
        <ThemedText variant="caption" color="secondaryText">
          FracTally has no account, collects nothing and sends nothing. Your
          data leaves this phone only when you share or export it, or move it to
          a new phone. On an iPhone, your own iPhone backup includes it.
          Deleting the app deletes its data, so keep an export.
        </ThemedText>
      </Panel>
      <ThemedText
        variant="caption"
        color="secondaryText"
        style={styles.version}
      >
        {`FracTally ${version}`}
      </ThemedText>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
