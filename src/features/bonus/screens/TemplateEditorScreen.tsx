import type { ReactElement } from 'react';
import { PendingScreen } from '../../../shared/layout/PendingScreen';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useEditorQuery } from '../../../shared/services/useEditorQuery';
import { TemplateEditor } from '../components/TemplateEditor';
import { readTemplateUsage } from '../viewmodels/templateQueries';

export function TemplateEditorScreen({
  route,
}: ScreenProps<'TemplateEditor'>): ReactElement {
  const query = useEditorQuery(readTemplateUsage);
  return query.data ? (
    <TemplateEditor {...route.params} usages={query.data} />
  ) : (
    <PendingScreen title="Template" query={query} />
  );
}
