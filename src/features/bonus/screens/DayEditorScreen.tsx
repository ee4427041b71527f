import type { ReactElement } from 'react';
import { useCallback } from 'react';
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
  const { date, mode } = route.params;
  const query = useEditorQuery(
    useCallback(
      repository => readDayEditor(repository, { date, mode }),
      [date, mode],
    ),
  );
  if (!query.data) {
    return <PendingScreen title="Log a day" query={query} />;
  }
  const { initialTemplate } = query.data;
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
    <DayEditor {...query.data} initialTemplate={initialTemplate} date={date} />
  );
}
