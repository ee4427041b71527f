import type { DayLog } from '../../bonus/dayLog';
import { haveEqualRates } from '../../bonus/pricing';
import { indexById, type Comparison, type Conflict } from './recordMatching';

export type DayLogComparison = Comparison<DayLog> & {
  /**
   * Differences in which the phone's log stays whatever the user chooses: the
   * file's would land on the date of another log that the restore must keep.
   */
  blockedConflicts: Conflict<DayLog>[];
};

function indexByDate(dayLogs: DayLog[]): Map<string, DayLog> {
  return new Map(dayLogs.map(dayLog => [dayLog.date, dayLog]));
}

/** Ignores the id, and the fields that follow from the compared ones. */
function haveEqualContent(left: DayLog, right: DayLog): boolean {
  return (
    left.date === right.date &&
    left.templateId === right.templateId &&
    left.stageCount === right.stageCount &&
    left.isWorkedDay === right.isWorkedDay &&
    left.note === right.note &&
    haveEqualRates(left.rates, right.rates)
  );
}

/**
 * Matches each file log by id or, failing that, by date, so that a day moved
 * since the export is not counted on both of its dates.
 */
export function compareDayLogs(
  phoneDayLogs: DayLog[],
  fileDayLogs: DayLog[],
): DayLogComparison {
  const phoneById = indexById(phoneDayLogs);
  const phoneByDate = indexByDate(phoneDayLogs);
  const fileById = indexById(fileDayLogs);
  const fileByDate = indexByDate(fileDayLogs);

  // A log that the file lacks keeps its date, which blocks the file log that
  // would move there. A blocked log keeps its date too, and may block another.
  const blockedIds = new Set<string>();
  for (const phoneOnly of phoneDayLogs.filter(({ id }) => !fileById.has(id))) {
    let incoming = fileByDate.get(phoneOnly.date);
    if (incoming && !phoneById.has(incoming.id)) {
      continue; // These two match by date.
    }
    while (incoming) {
      blockedIds.add(incoming.id);
      const stationary: DayLog | undefined = phoneById.get(incoming.id);
      incoming = stationary && fileByDate.get(stationary.date);
    }
  }

  const comparison: DayLogComparison = {
    additions: [],
    conflicts: [],
    blockedConflicts: [],
  };
  for (const file of fileDayLogs) {
    const phone = phoneById.get(file.id) ?? phoneByDate.get(file.date);
    if (!phone) {
      comparison.additions.push(file);
      continue;
    }
    // Even with equal content these are two days: the file has both.
    const isOtherFileLog = phone.id !== file.id && fileById.has(phone.id);
    if (blockedIds.has(file.id)) {
      comparison.blockedConflicts.push({ phone, file });
    } else if (isOtherFileLog || !haveEqualContent(phone, file)) {
      comparison.conflicts.push({ phone, file });
    }
  }
  return comparison;
}
