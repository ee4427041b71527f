import type { ReactElement } from 'react';
import type { Template } from '../../../domain/bonus/template';
import { ActionButton } from '../../../shared/components/ActionButton';
import { Columns } from '../../../shared/components/Columns';
import { ListRow } from '../../../shared/components/ListRow';
import { Panel } from '../../../shared/components/Panel';
import { QueryStatus } from '../../../shared/components/QueryStatus';
import { RowGroup } from '../../../shared/components/RowGroup';
import { describeTemplate } from '../../../shared/formatting/describeTemplate';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import { FirstScheduleState } from '../components/FirstScheduleState';
import { readTemplates } from '../viewmodels/templateQueries';
import { useTemplateFilePicker } from '../viewmodels/useTemplateFilePicker';

export function TemplatesScreen({
  navigation,
}: ScreenProps<'Templates'>): ReactElement {
  const numberFormat = useNumberFormat();
  const query = useRepositoryQuery(readTemplates);
  const importSchedule = useTemplateFilePicker(file =>
    navigation.navigate('TemplateImport', { file }),
  );
  const templates = query.data ?? [];

  function renderGroup(
    title: string,
    icon: 'layers' | 'archive',
    group: Template[],
  ): ReactElement | null {
    return group.length === 0 ? null : (
      <Panel title={title}>
        <RowGroup>
          {group.map(template => (
            <ListRow
              key={template.id}
              icon={icon}
              title={template.name}
              subtitle={describeTemplate(template, numberFormat)}
              onPress={() =>
                navigation.navigate('TemplateEditor', {
                  templateId: template.id,
                })
              }
            />
          ))}
        </RowGroup>
      </Panel>
    );
  }

  return (
    <ScreenLayout
      title="Templates"
      footer={
        templates.length > 0 && (
          <Columns>
            <ActionButton
              label="Import"
              icon="download"
              variant="secondary"
              onPress={importSchedule}
            />
            <ActionButton
              label="New template"
              icon="plus"
              onPress={() => navigation.navigate('TemplateEditor', {})}
            />
          </Columns>
        )
      }
    >
      {!query.data && <QueryStatus query={query} />}
      {query.data?.length === 0 && <FirstScheduleState />}
      {renderGroup(
        'Active',
        'layers',
        templates.filter(({ archivedAt }) => archivedAt === null),
      )}
      {renderGroup(
        'Archived',
        'archive',
        templates.filter(({ archivedAt }) => archivedAt !== null),
      )}
    </ScreenLayout>
  );
}
