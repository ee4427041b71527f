import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toCalendarDate } from '../../../domain/dates/calendarDate';
import { formatDate } from '../../../domain/dates/dateLabels';
import type { Preset } from '../../../domain/presets';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconButton } from '../../../shared/components/IconButton';
import { RowGroup } from '../../../shared/components/RowGroup';
import { ThemedText } from '../../../shared/components/ThemedText';
import { TouchTarget } from '../../../shared/components/TouchTarget';
import { SheetBody } from '../../../shared/overlays/SheetBody';
import { SPACING } from '../../../shared/theme/metrics';

export type PresetChoice = {
  action: 'load' | 'rename' | 'delete';
  preset: Preset;
};

type Props = { presets: Preset[]; onChoose: (choice: PresetChoice) => void };

export function PresetList({ presets, onChoose }: Props): ReactElement {
  if (presets.length === 0) {
    return (
      <EmptyState
        icon="bookmark"
        title="No presets yet"
        message="Tap Save inputs to keep a set of inputs for the next stage or well."
      />
    );
  }
  return (
    <SheetBody>
      <RowGroup>
        {presets.map(preset => (
          <View key={preset.id} style={styles.row}>
            <TouchTarget
              aria-label={`Load ${preset.name}`}
              onPress={() => onChoose({ action: 'load', preset })}
              style={styles.load}
            >
              <ThemedText variant="strong">{preset.name}</ThemedText>
              <ThemedText variant="caption" color="secondaryText">
                {`Saved ${formatDate(toCalendarDate(new Date(preset.savedAt)), 'year')}`}
              </ThemedText>
            </TouchTarget>
            <IconButton
              icon="edit-2"
              accessibilityLabel={`Rename ${preset.name}`}
              onPress={() => onChoose({ action: 'rename', preset })}
            />
            <IconButton
              icon="trash-2"
              accessibilityLabel={`Delete ${preset.name}`}
              onPress={() => onChoose({ action: 'delete', preset })}
            />
          </View>
        ))}
      </RowGroup>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  load: { flex: 1, paddingVertical: SPACING.md + 2 },
});
