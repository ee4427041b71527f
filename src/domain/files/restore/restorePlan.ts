import type { Template } from '../../bonus/template';
import type { Preset } from '../../presets';
import type { PumpProfile } from '../../pump/pumpProfile';
import { DEFAULT_SETTINGS, type Settings } from '../../settings';
import type { AppData, RecordChanges } from '../records';
import { separateCurrencies } from './currencySeparation';
import { compareDayLogs, type DayLogComparison } from './dayLogMatching';
import { compareById, type Comparison, type Conflict } from './recordMatching';

type RestoreSource = 'phone' | 'file';

/** Which side wins a conflict. `otherRecords` is pump profiles and presets. */
export type RestoreChoices = Record<
  'dayLogs' | 'templates' | 'otherRecords' | 'settings',
  RestoreSource
>;

export const DEFAULT_RESTORE_CHOICES: RestoreChoices = {
  dayLogs: 'phone',
  templates: 'phone',
  otherRecords: 'phone',
  settings: 'phone',
};

export type RestorePreview = {
  dayLogs: DayLogComparison;
  templates: Comparison<Template>;
  pumpProfiles: Comparison<PumpProfile>;
  presets: Comparison<Preset>;
  settingsConflict: Conflict<Settings> | null;
};

export type RestorePlan = {
  changes: RecordChanges;
  /** To apply after `changes` commit. Null keeps the phone's settings. */
  settings: Settings | null;
};

function selectTemplateContent(template: Template): unknown {
  const { createdAt, updatedAt, archivedAt, ...content } = template;
  return { ...content, isArchived: archivedAt !== null };
}

function selectPresetContent({ savedAt, ...content }: Preset): unknown {
  return content;
}

function compareSettings(
  phone: Settings,
  file: Settings,
): Conflict<Settings> | null {
  const keys = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];
  return keys.every(key => phone[key] === file[key]) ? null : { phone, file };
}

/** Lists what `file` adds and where it differs. Timestamps alone do not differ. */
export function previewRestore(phone: AppData, file: AppData): RestorePreview {
  const { templates, dayLogs } = separateCurrencies(phone, file);
  return {
    dayLogs: compareDayLogs(phone.dayLogs, dayLogs),
    templates: compareById(phone.templates, templates, selectTemplateContent),
    pumpProfiles: compareById(phone.pumpProfiles, file.pumpProfiles),
    presets: compareById(phone.presets, file.presets, selectPresetContent),
    settingsConflict: compareSettings(phone.settings, file.settings),
  };
}

function selectWrites<Item>(
  { additions, conflicts }: Comparison<Item>,
  source: RestoreSource,
): Item[] {
  return source === 'file'
    ? [...additions, ...conflicts.map(conflict => conflict.file)]
    : additions;
}

export function planRestore(
  preview: RestorePreview,
  choices: RestoreChoices,
): RestorePlan {
  const { dayLogs, settingsConflict } = preview;
  return {
    changes: {
      templates: selectWrites(preview.templates, choices.templates),
      dayLogs: selectWrites(dayLogs, choices.dayLogs),
      pumpProfiles: selectWrites(preview.pumpProfiles, choices.otherRecords),
      presets: selectWrites(preview.presets, choices.otherRecords),
      supersededDayLogIds:
        choices.dayLogs === 'file'
          ? dayLogs.conflicts.map(conflict => conflict.phone.id)
          : [],
    },
    settings:
      settingsConflict && choices.settings === 'file'
        ? settingsConflict.file
        : null,
  };
}
