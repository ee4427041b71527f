import type { DayEntry, DayLog } from '../src/domain/bonus/dayLog';
import { getCurrentRates, priceDay } from '../src/domain/bonus/pricing';
import type { Template } from '../src/domain/bonus/template';
import type {
  AppData,
  RecordChanges,
  Records,
} from '../src/domain/files/records';
import type { Preset } from '../src/domain/presets';
import type { PumpProfile } from '../src/domain/pump/pumpProfile';
import { DEFAULT_SETTINGS } from '../src/domain/settings';

const TIMESTAMP = '2026-01-05T12:00:00.000Z';

/** Stages pay USD 100, 150 and 200; a worked day pays USD 200. */
export function buildTemplate(overrides: Partial<Template> = {}): Template {
  return {
    id: 'template-1',
    name: 'Fleet 7 days',
    currency: 'USD',
    baseSalaryMinor: 7_300_000,
    salaryType: 'annual',
    workDaysPerYear: 365,
    stageAmountsMinor: [10_000, 15_000, 20_000],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    archivedAt: null,
    ...overrides,
  };
}

/** Five stages on a worked day, priced by `template`. The id follows the date. */
export function buildDayLog(
  overrides: Partial<DayEntry> = {},
  template: Template = buildTemplate(),
): DayLog {
  const date = overrides.date ?? '2026-10-13';
  const entry: DayEntry = {
    id: `log-${date}`,
    date,
    stageCount: 5,
    isWorkedDay: true,
    note: '',
    ...overrides,
  };
  return priceDay(entry, template, getCurrentRates(template));
}

export function buildPreset(overrides: Partial<Preset> = {}): Preset {
  return {
    id: 'preset-1',
    calculator: 'brine',
    name: '7% KCl',
    inputsJson: '{}',
    savedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPumpProfile(
  overrides: Partial<PumpProfile> = {},
): PumpProfile {
  return {
    id: 'profile-1',
    name: 'Pump 12',
    maker: 'custom',
    isBuiltIn: false,
    plungerDiameterIn: 4.5,
    strokeIn: 8,
    plungerCount: 5,
    gearboxRatio: 6.353,
    maxHhp: 2250,
    ironRatingPsi: 15_000,
    rodLoadLbf: 195_000,
    idleRpm: 700,
    maxEngineRpm: 1950,
    gears: [
      { ratio: 3.75, lockupRpm: 1400, maxPressurePsi: 12_200 },
      { ratio: 2.69, lockupRpm: 1400, maxPressurePsi: 11_300 },
    ],
    ...overrides,
  };
}

export function buildRecords(overrides: Partial<Records> = {}): Records {
  return {
    templates: [],
    dayLogs: [],
    pumpProfiles: [],
    presets: [],
    ...overrides,
  };
}

export function buildChanges(
  overrides: Partial<RecordChanges> = {},
): RecordChanges {
  return { ...buildRecords(), supersededDayLogIds: [], ...overrides };
}

export function buildAppData(overrides: Partial<AppData> = {}): AppData {
  return { ...buildRecords(), settings: DEFAULT_SETTINGS, ...overrides };
}
