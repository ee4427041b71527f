import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TemplateContent } from '../../../domain/bonus/template';
import { getCurrency } from '../../../domain/money/currencies';
import { ActionButton } from '../../../shared/components/ActionButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FigureRows } from '../../../shared/components/FigureRows';
import { Notice } from '../../../shared/components/Notice';
import { Panel } from '../../../shared/components/Panel';
import { SaveFooter } from '../../../shared/components/SaveFooter';
import { ThemedText } from '../../../shared/components/ThemedText';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useTemplateFilePicker } from '../viewmodels/useTemplateFilePicker';
import { useTemplateImportViewModel } from '../viewmodels/useTemplateImportViewModel';

const TITLE = 'Import a schedule';

function ImportPreview({
  content,
}: {
  content: TemplateContent;
}): ReactElement {
  const viewModel = useTemplateImportViewModel(content);
  const { name } = viewModel;
  return (
    <ScreenLayout
      title={TITLE}
      footer={
        <SaveFooter
          label="Add to my templates"
          onSave={viewModel.importTemplate}
          {...viewModel.saveState}
        />
      }
    >
      <Panel>
        <View>
          <ThemedText variant="title">{name}</ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {`${content.currency} · ${getCurrency(content.currency).name}`}
          </ThemedText>
        </View>
        {name !== content.name && (
          <Notice
            message={`You already have a template named “${content.name}”. It stays as it is.`}
          />
        )}
        {content.baseSalaryMinor === 0 ? (
          <Notice message="This schedule has no base salary. Add your own under Templates after importing." />
        ) : (
          <FigureRows figures={viewModel.salaryFigures} />
        )}
      </Panel>
      <Panel title="Stage amounts" icon="layers">
        <FigureRows figures={viewModel.stageFigures} />
      </Panel>
    </ScreenLayout>
  );
}

export function TemplateImportScreen({
  navigation,
  route,
}: ScreenProps<'TemplateImport'>): ReactElement {
  const { file } = route.params;
  const pickAnotherFile = useTemplateFilePicker(nextFile =>
    navigation.setParams({ file: nextFile }),
  );
  if (file.status === 'valid') {
    return <ImportPreview content={file.content} />;
  }
  return (
    <ScreenLayout title={TITLE}>
      <EmptyState
        icon="alert-triangle"
        isError
        title="This file is not a valid schedule"
        message={file.cause}
      >
        <ActionButton
          label="Choose another file"
          icon="folder"
          onPress={pickAnotherFile}
        />
      </EmptyState>
    </ScreenLayout>
  );
}
