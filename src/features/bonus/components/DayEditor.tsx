import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../domain/dates/dateLabels';
import { ActionButton } from '../../../shared/components/ActionButton';
import { ChoiceChips } from '../../../shared/components/ChoiceChips';
import { Notice } from '../../../shared/components/Notice';
import { Panel } from '../../../shared/components/Panel';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SaveFooter } from '../../../shared/components/SaveFooter';
import { ThemedText } from '../../../shared/components/ThemedText';
import { TextField } from '../../../shared/fields/TextField';
import { HeaderButton } from '../../../shared/layout/HeaderButton';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import { SPACING } from '../../../shared/theme/metrics';
import type { DayEditorSource } from '../viewmodels/useDayDraft';
import { useDayEditorViewModel } from '../viewmodels/useDayEditorViewModel';
import { StageCountStepper } from './StageCountStepper';
import { ValueRow } from './ValueRow';
import { WorkedDaySwitch } from './WorkedDaySwitch';

const RELATIVE_DAYS = [
  { value: 'yesterday', label: 'Yesterday' },
  { value: 'today', label: 'Today' },
] as const;

export function DayEditor(source: DayEditorSource): ReactElement {
  const viewModel = useDayEditorViewModel(source);
  const { draft, updateDraft, template, isNew } = viewModel;
  return (
    <ScreenLayout
      title={isNew ? 'Log a day' : 'Edit day'}
      subtitle={formatDate(draft.date, 'weekday')}
      summary={viewModel.summary}
      actions={
        !isNew && (
          <HeaderButton
            icon="trash-2"
            accessibilityLabel="Delete day"
            onPress={viewModel.deleteDay}
          />
        )
      }
      footer={
        <SaveFooter
          label="Save day"
          onSave={viewModel.saveDay}
          secondaryAction={
            viewModel.isPastDate
              ? {
                  label: 'Save and next day',
                  onPress: viewModel.saveAndOpenNextDay,
                }
              : undefined
          }
          {...viewModel.saveState}
        />
      }
    >
      <Panel>
        <StageCountStepper
          value={draft.stageCount}
          onChange={stageCount => updateDraft({ stageCount })}
        />
        <ThemedText
          variant="caption"
          color="secondaryText"
          style={styles.breakdown}
        >
          {viewModel.bonusBreakdown}
        </ThemedText>
      </Panel>
      <Panel>
        <RowGroup>
          <View style={styles.date}>
            <ValueRow
              icon="calendar"
              label="Date"
              value={formatDate(draft.date)}
              onPress={viewModel.pickDate}
            />
            <ChoiceChips
              label="Date shortcuts"
              choices={RELATIVE_DAYS}
              value={viewModel.relativeDay}
              onChange={viewModel.setRelativeDay}
            />
          </View>
          <ValueRow
            icon="layers"
            label="Template"
            value={template.name}
            onPress={viewModel.pickTemplate}
          />
          <WorkedDaySwitch
            isOn={draft.isWorkedDay}
            onChange={isWorkedDay => updateDraft({ isWorkedDay })}
          />
        </RowGroup>
      </Panel>
      {viewModel.hasOutdatedRates && (
        <Panel>
          <Notice
            message={`“${template.name}” has changed since this day was logged. The day keeps its old rates unless you recalculate it.`}
          />
          <ActionButton
            label="Recalculate"
            icon="refresh-cw"
            variant="secondary"
            onPress={() => updateDraft({ usesCurrentRates: true })}
          />
        </Panel>
      )}
      <Panel>
        <TextField
          label="Note"
          placeholder="Optional"
          multiline
          value={draft.note}
          onChangeText={note => updateDraft({ note })}
          error={viewModel.noteError}
        />
      </Panel>
      {viewModel.datePickerDialog}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  breakdown: { marginTop: -SPACING.xs, textAlign: 'center' },
  date: { paddingBottom: SPACING.md },
});
