import type { DayLog } from '../src/domain/bonus/dayLog';
import { getCurrentRates, priceDay } from '../src/domain/bonus/pricing';
import {
  createTemplate,
  type Template,
  type TemplateContent,
} from '../src/domain/bonus/template';
import { addCalendarDays, toLocalNoon } from '../src/domain/dates/calendarDate';
import {
  DEFAULT_RESTORE_CHOICES,
  planRestore,
  previewRestore,
} from '../src/domain/files/restore/restorePlan';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import type { Repository } from '../src/storage/Repository';

const HISTORY_DAY_COUNT = 3 * 365;
const HITCH_DAY_COUNT = 14;
const ROTATION_DAY_COUNT = 21;

/** Rotations are counted back from the current one, which is 0. */
const CANADA_ROTATIONS = { latest: 16, earliest: 21 };
const EARLIEST_FLEET_7_ROTATION = 30;

/** The lengths are coprime with the rotation, so hitches do not repeat. */
const STAGE_COUNTS = [6, 5, 7, 4, 6, 8, 5, 3, 6, 7, 5, 9, 4, 6, 5, 7, 6, 2, 5];
const NOTE_INTERVAL_DAY_COUNT = 11;
const NOTES = [
  'Wireline down 2 h after the first stage',
  'Waiting on sand until noon',
  'Swapped a fluid end on pump 9',
  'Lightning hold, 90 minutes',
  'Screened out, flowed back and resumed',
];

const FLEET_3: TemplateContent = {
  name: 'Fleet 3 nights',
  currency: 'USD',
  baseSalaryMinor: 18_500,
  salaryType: 'daily',
  workDaysPerYear: 243,
  stageAmountsMinor: [4000, 4000, 5000, 5000, 7500],
};

const MONTNEY: TemplateContent = {
  name: 'Montney winter program',
  currency: 'CAD',
  baseSalaryMinor: 27_500,
  salaryType: 'daily',
  workDaysPerYear: 243,
  stageAmountsMinor: [6000, 6000, 7500, 7500, 9000, 11_000],
};

const FLEET_7: TemplateContent = {
  name: 'Fleet 7 days',
  currency: 'USD',
  baseSalaryMinor: 5_346_000,
  salaryType: 'annual',
  workDaysPerYear: 243,
  stageAmountsMinor: [5000, 5000, 6000, 6000, 7500, 7500, 10_000],
};

type DemoTemplates = Record<'fleet3' | 'montney' | 'fleet7', Template>;

function createDemoTemplates(today: string): DemoTemplates {
  const createdAt = toLocalNoon(addCalendarDays(today, -HISTORY_DAY_COUNT));
  return {
    fleet3: {
      ...createTemplate(FLEET_3, 'demo-fleet-3', createdAt),
      archivedAt: toLocalNoon(today).toISOString(),
    },
    montney: createTemplate(MONTNEY, 'demo-montney', createdAt),
    fleet7: createTemplate(FLEET_7, 'demo-fleet-7', createdAt),
  };
}

function selectTemplate(templates: DemoTemplates, rotation: number): Template {
  const { latest, earliest } = CANADA_ROTATIONS;
  if (rotation >= latest && rotation <= earliest) {
    return templates.montney;
  }
  return rotation <= EARLIEST_FLEET_7_ROTATION
    ? templates.fleet7
    : templates.fleet3;
}

/** `dayIndex` counts back from yesterday, which is 0. */
function createDemoDayLog(
  template: Template,
  today: string,
  dayIndex: number,
): DayLog {
  const date = addCalendarDays(today, -1 - dayIndex);
  const isRigMove = dayIndex % ROTATION_DAY_COUNT === HITCH_DAY_COUNT - 1;
  const stageCount = STAGE_COUNTS[dayIndex % STAGE_COUNTS.length] ?? 0;
  const hasNote = dayIndex % NOTE_INTERVAL_DAY_COUNT === 3;
  const note = hasNote ? (NOTES[dayIndex % NOTES.length] ?? '') : '';
  const entry = {
    id: `demo-${date}`,
    date,
    isWorkedDay: true,
    ...(isRigMove
      ? { stageCount: 0, note: 'Rig move to the next pad' }
      : { stageCount, note }),
  };
  return priceDay(entry, template, getCurrentRates(template));
}

/**
 * Adds three years of 14/7 hitches that end yesterday, in USD and CAD.
 * Merges as a restore does, so existing records stay as they are.
 */
export async function loadDemoData(
  repository: Repository,
  today: string,
): Promise<void> {
  const templates = createDemoTemplates(today);
  const dayLogs = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => index)
    .filter(dayIndex => dayIndex % ROTATION_DAY_COUNT < HITCH_DAY_COUNT)
    .map(dayIndex => {
      const rotation = Math.floor(dayIndex / ROTATION_DAY_COUNT);
      const template = selectTemplate(templates, rotation);
      return createDemoDayLog(template, today, dayIndex);
    });

  const stored = {
    ...(await repository.exportAll()),
    settings: DEFAULT_SETTINGS,
  };
  const preview = previewRestore(stored, {
    templates: Object.values(templates),
    dayLogs,
    pumpProfiles: [],
    presets: [],
    settings: DEFAULT_SETTINGS,
  });
  const { changes } = planRestore(preview, DEFAULT_RESTORE_CHOICES);
  await repository.applyChanges(changes);
}
