import type { Records } from '../src/domain/files/records';
import {
  buildDayLog,
  buildPreset,
  buildPumpProfile,
  buildTemplate,
} from './builders';

const kuwaitTemplate = buildTemplate({
  id: 'template-2',
  name: 'Kuwait حقل برقان',
  currency: 'KWD',
  salaryType: 'daily',
  baseSalaryMinor: 45_125,
  stageAmountsMinor: [12_500],
  archivedAt: '2026-02-01T08:00:00.000Z',
});

/** The records in `fixtures/database-v1.sqlite` and `fixtures/export-v1.json`. */
export const FIXTURE_RECORDS: Records = {
  templates: [buildTemplate(), kuwaitTemplate],
  dayLogs: [
    buildDayLog({ date: '2025-12-31', stageCount: 2 }, kuwaitTemplate),
    buildDayLog(
      { date: '2026-10-12', stageCount: 3, isWorkedDay: false },
      buildTemplate({ stageAmountsMinor: [9000] }),
    ),
    buildDayLog({ date: '2026-10-13', note: 'Wireline down, "2 h"\n🔥' }),
  ],
  pumpProfiles: [buildPumpProfile()],
  presets: [buildPreset()],
};
