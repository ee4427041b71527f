import { shallowEqual } from 'react-redux';
import type { DayLog } from '../../../domain/bonus/dayLog';
import type { Template } from '../../../domain/bonus/template';
import { toCalendarDate } from '../../../domain/dates/calendarDate';
import { formatDate } from '../../../domain/dates/dateLabels';
import type { Conflict } from '../../../domain/files/restore/recordMatching';
import type {
  RestoreChoices,
  RestorePreview,
} from '../../../domain/files/restore/restorePlan';
import type { NumberFormat } from '../../../domain/numbers/numberFormat';
import type { Preset } from '../../../domain/presets';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import type { Settings } from '../../../domain/settings';
import { describeDayLog } from '../../../shared/formatting/describeDayLog';
import { describePumpProfile } from '../../../shared/formatting/describePumpProfile';
import { describeTemplate } from '../../../shared/formatting/describeTemplate';
import { createMoneyFormat } from '../../../shared/formatting/moneyFormat';
import {
  THEME_LABELS,
  UNIT_SYSTEM_LABELS,
} from '../../../shared/state/settingLabels';

type Description = { text: string; note?: string };

/** Conflicts are described on demand, since a group can hold thousands. */
export type ConflictList = (() => Conflict<Description>)[];

export type ConflictGroup = {
  choice: keyof RestoreChoices;
  title: string;
  conflicts: ConflictList;
};

const HIDDEN_DIFFERENCE = 'Differs in details that are not shown here';

/** `describe` also gets the other version, to name what differs from it. */
function listConflicts<Item>(
  conflicts: Conflict<Item>[],
  describe: (item: Item, otherItem: Item) => Description,
): ConflictList {
  return conflicts.map(conflict => () => {
    const phone = describe(conflict.phone, conflict.file);
    const file = describe(conflict.file, conflict.phone);
    return {
      phone,
      file: shallowEqual(phone, file)
        ? { ...file, note: HIDDEN_DIFFERENCE }
        : file,
    };
  });
}

export function listDayLogConflicts(
  conflicts: Conflict<DayLog>[],
  numberFormat: NumberFormat,
): ConflictList {
  return listConflicts(conflicts, dayLog => ({
    text: `${formatDate(dayLog.date, 'year')} · ${describeDayLog(dayLog, numberFormat)}`,
    note: dayLog.note,
  }));
}

function describeStoredTemplate(
  template: Template,
  otherTemplate: Template,
  numberFormat: NumberFormat,
): Description {
  const { name, archivedAt, currency, stageAmountsMinor } = template;
  const stageIndex = stageAmountsMinor.findIndex(
    (amountMinor, index) =>
      amountMinor !== otherTemplate.stageAmountsMinor[index],
  );
  const amountMinor = stageAmountsMinor[stageIndex];
  const { formatShort } = createMoneyFormat(currency, numberFormat);
  return {
    text: [
      name,
      archivedAt !== null && 'archived',
      amountMinor !== undefined &&
        `stage ${stageIndex + 1} pays ${formatShort(amountMinor)}`,
    ]
      .filter(Boolean)
      .join(' · '),
    note: describeTemplate(template, numberFormat),
  };
}

/** Only the groups in which this phone and the file differ. */
export function listConflictGroups(
  preview: RestorePreview,
  numberFormat: NumberFormat,
): ConflictGroup[] {
  const describeProfile = (profile: PumpProfile): Description => ({
    text: profile.name,
    note: describePumpProfile(profile, numberFormat),
  });
  const describePreset = ({ name, savedAt }: Preset): Description => ({
    text: name,
    note: `Preset saved ${formatDate(toCalendarDate(new Date(savedAt)), 'year')}`,
  });
  const describeSettings = (settings: Settings): Description => ({
    text: `${THEME_LABELS[settings.theme]} theme · ${UNIT_SYSTEM_LABELS[settings.unitSystem]} units`,
    note: `Hard shift above ${numberFormat.formatFixed(settings.hardShiftRpm, 0)} RPM`,
  });
  const { settingsConflict } = preview;

  const groups: ConflictGroup[] = [
    {
      choice: 'dayLogs',
      title: 'Days',
      conflicts: listDayLogConflicts(preview.dayLogs.conflicts, numberFormat),
    },
    {
      choice: 'templates',
      title: 'Templates',
      conflicts: listConflicts(
        preview.templates.conflicts,
        (template, otherTemplate) =>
          describeStoredTemplate(template, otherTemplate, numberFormat),
      ),
    },
    {
      choice: 'otherRecords',
      title: 'Profiles and presets',
      conflicts: [
        ...listConflicts(preview.pumpProfiles.conflicts, describeProfile),
        ...listConflicts(preview.presets.conflicts, describePreset),
      ],
    },
    {
      choice: 'settings',
      title: 'Settings',
      conflicts: listConflicts(
        settingsConflict ? [settingsConflict] : [],
        describeSettings,
      ),
    },
  ];
  return groups.filter(({ conflicts }) => conflicts.length > 0);
}
