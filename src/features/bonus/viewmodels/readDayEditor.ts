import type { DayLog } from '../../../domain/bonus/dayLog';
import type { Template } from '../../../domain/bonus/template';
import { ALL_DATES } from '../../../domain/dates/dateRange';
import type { StackRoutes } from '../../../shared/navigation/routes';
import type { Repository } from '../../../storage/Repository';

export type DayEditorData = {
  templates: Template[];
  /** The log being edited, or null for a new entry. */
  savedDayLog: DayLog | null;
  /** The template to start on. Null when a new entry has none to use. */
  initialTemplate: Template | null;
  initialStageCount: number;
};

/** A new entry repeats the nearest earlier log, or else the latest one. */
export async function readDayEditor(
  repository: Repository,
  { date, mode }: StackRoutes['DayEditor'],
): Promise<DayEditorData> {
  const templates = await repository.listTemplates();
  const savedDayLog = mode === 'edit' ? await repository.getDayLog(date) : null;
  const sourceDayLog =
    savedDayLog ??
    (await repository.getLatestDayLog({ from: ALL_DATES.from, to: date })) ??
    (await repository.getLatestDayLog());
  const usableTemplates = savedDayLog
    ? templates
    : templates.filter(({ archivedAt }) => archivedAt === null);
  return {
    templates,
    savedDayLog,
    initialTemplate:
      usableTemplates.find(({ id }) => id === sourceDayLog?.templateId) ??
      usableTemplates[0] ??
      null,
    initialStageCount: sourceDayLog?.stageCount ?? 0,
  };
}
