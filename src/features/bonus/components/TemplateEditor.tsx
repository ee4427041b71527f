import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import { Panel } from '../../../shared/components/Panel';
import { SaveFooter } from '../../../shared/components/SaveFooter';
import { SelectField } from '../../../shared/fields/SelectField';
import { TextField } from '../../../shared/fields/TextField';
import { HeaderButton } from '../../../shared/layout/HeaderButton';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import { SPACING } from '../../../shared/theme/metrics';
import type { TemplateEditorSource } from '../viewmodels/useTemplateEditorViewModel';
import { useTemplateEditorViewModel } from '../viewmodels/useTemplateEditorViewModel';
import { SalaryFields } from './SalaryFields';
import { StageAmountsPanel } from './StageAmountsPanel';

export function TemplateEditor(source: TemplateEditorSource): ReactElement {
  const viewModel = useTemplateEditorViewModel(source);
  const { formState } = viewModel;
  const { form, updateForm } = formState;
  return (
    <ScreenLayout
      title={viewModel.title}
      actions={
        viewModel.isSavedTemplate && (
          <>
            <HeaderButton
              icon="share"
              accessibilityLabel="Share"
              onPress={viewModel.shareTemplate}
            />
            <HeaderButton
              icon="more-horizontal"
              accessibilityLabel="More actions"
              onPress={viewModel.openMenu}
            />
          </>
        )
      }
      footer={
        <SaveFooter
          label="Save template"
          onSave={viewModel.saveTemplate}
          {...viewModel.saveState}
        />
      }
    >
      {viewModel.isArchived && (
        <Notice
          title="Archived"
          message="Its days stay in your history. New days cannot use it."
        />
      )}
      <Panel>
        <View style={styles.row}>
          <View style={styles.name}>
            <TextField
              label="Name"
              placeholder="Fleet or shift"
              value={form.name}
              onChangeText={name => updateForm({ name })}
              error={formState.nameError}
            />
          </View>
          <View style={styles.currency}>
            <SelectField
              label="Currency"
              value={form.currency}
              isLocked={viewModel.isCurrencyLocked}
              onPress={viewModel.pickCurrency}
            />
          </View>
        </View>
        <SalaryFields formState={formState} />
      </Panel>
      <StageAmountsPanel formState={formState} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm + 2 },
  name: { flex: 1 },
  currency: { minWidth: 96 },
});
