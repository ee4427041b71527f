import type { ReactElement } from 'react';
import { useCallback, useState } from 'react';
import type { Template } from '../../../domain/bonus/template';
import { PendingScreen } from '../../../shared/layout/PendingScreen';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useEditorQuery } from '../../../shared/services/useEditorQuery';
import { DayEditor } from '../components/DayEditor';
import { FirstScheduleState } from '../components/FirstScheduleState';
import { readDayEditor } from '../viewmodels/readDayEditor';

export function DayEditorScreen({
  route,
}: ScreenProps<'DayEditor'>): ReactElement {
  const { date, mode, isWorkedDay = true } = route.params;
  const query = useEditorQuery(
    useCallback(
      repository => readDayEditor(repository, { date, mode }),
      [date, mode],
    ),
  );
  // Once the editor is open, a reload that finds no usable template keeps it open.
  const [initialTemplate, setInitialTemplate] = useState<Template | null>(null);
  if (initialTemplate === null && query.data?.initialTemplate) {
    setInitialTemplate(query.data.initialTemplate);
  }

  if (!query.data) {
    return <PendingScreen title="Log a day" query={query} />;
  }

  if (initialTemplate === null) {
    return (
      <ScreenLayout title="Log a day">
        <FirstScheduleState
          title="No schedule in use"
          message="Create or import a schedule, or unarchive one under Templates."
        />
      </ScreenLayout>
    );
  }
  return (
    <DayEditor
      {...query.data}
      initialTemplate={initialTemplate}
      date={date}
      isWorkedDay={isWorkedDay}
    />
  );
}
