import type { ReactElement } from 'react';
import { formatDate } from '../../../domain/dates/dateLabels';
import { ActionButton } from '../../../shared/components/ActionButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { SaveFooter } from '../../../shared/components/SaveFooter';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { RestoreReview } from '../components/RestoreReview';
import { useRestoreViewModel } from '../viewmodels/useRestoreViewModel';

export function RestoreScreen({
  navigation,
}: ScreenProps<'Restore'>): ReactElement {
  const { step, chooseFile, choices, setChoices, saveState, restore } =
    useRestoreViewModel();
  const isReading = step.name === 'reading';
  useAnnouncement(step.name === 'done' ? step.report : null);
  return (
    <ScreenLayout
      title="Restore"
      subtitle={
        step.name === 'preview'
          ? `Export of ${formatDate(step.exportDate, 'year')}`
          : undefined
      }
      footer={
        step.name === 'preview' && (
          <SaveFooter
            label="Restore"
            onSave={() => restore(step.preview)}
            {...saveState}
          />
        )
      }
    >
      {(step.name === 'start' || isReading) && (
        <EmptyState
          icon="download"
          title="Bring your data to this phone"
          message="Choose a file made with Export all data. You see what it adds before anything changes."
        >
          <ActionButton
            label={isReading ? 'Reading the file' : 'Choose a file'}
            icon="folder"
            isBusy={isReading}
            onPress={chooseFile}
          />
        </EmptyState>
      )}
      {step.name === 'refused' && (
        <EmptyState
          icon="alert-triangle"
          isError
          title={step.title}
          message={step.cause}
        >
          <ActionButton
            label="Choose another file"
            icon="folder"
            onPress={chooseFile}
          />
        </EmptyState>
      )}
      {step.name === 'preview' && (
        <RestoreReview
          preview={step.preview}
          choices={choices}
          onChangeChoices={setChoices}
        />
      )}
      {step.name === 'done' && (
        <EmptyState icon="check" title="Restore finished" message={step.report}>
          <ActionButton label="Done" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </ScreenLayout>
  );
}
