import type { Records } from '../../../domain/files/records';
import { formatCount } from '../../../shared/formatting/formatCount';

/** `730 days, 3 templates, 1 preset`. Kinds with no records are left out. */
export function describeRecords(records: Records): string {
  const counts = [
    [records.dayLogs.length, 'day'],
    [records.templates.length, 'template'],
    [records.pumpProfiles.length, 'pump profile'],
    [records.presets.length, 'preset'],
  ] as const;
  return counts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun))
    .join(', ');
}
