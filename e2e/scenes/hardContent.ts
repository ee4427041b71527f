import type { DayLog } from '../../src/domain/bonus/dayLog';
import { serializeExportFile } from '../../src/domain/files/serializeExportFile';
import {
  buildAppData,
  buildDayLog,
  buildPumpProfile,
  buildTemplate,
} from '../../test/builders';
import { NOW } from '../fixtures';

export const LONG_NAME =
  'Vaca Muerta North zipper pad, night shift, winter rates 2026';

const LARGE_TEMPLATE = buildTemplate({
  id: 'ars',
  name: LONG_NAME,
  currency: 'ARS',
  baseSalaryMinor: 99_999_999_900,
  stageAmountsMinor: Array(40).fill(99_999_999_900),
});

const USD_TEMPLATE = buildTemplate();
const JPY_TEMPLATE = buildTemplate({
  id: 'jpy',
  name: 'Akita',
  currency: 'JPY',
});
const ARCHIVED_TEMPLATE = buildTemplate({
  id: 'archived',
  name: 'Fleet 2, old rates',
  archivedAt: NOW.toISOString(),
});

const TWELVE_GEAR_PROFILE = buildPumpProfile({
  name: LONG_NAME,
  gears: Array.from({ length: 12 }, (_, index) => ({
    ratio: 6.25 * 0.83 ** index,
    lockupRpm: 1400,
    maxPressurePsi: 12_200 - index * 700,
  })),
});

function createExport(dayLogs: DayLog[]) {
  const data = buildAppData({
    templates: [LARGE_TEMPLATE, USD_TEMPLATE, JPY_TEMPLATE, ARCHIVED_TEMPLATE],
    dayLogs,
    pumpProfiles: [TWELVE_GEAR_PROFILE],
  });
  return serializeExportFile(data, NOW);
}

/** A 60-character name, 40 stages, the largest amount and three currencies. */
export const HARD_CONTENT_EXPORT = createExport([
  buildDayLog({ date: '2026-08-03' }, JPY_TEMPLATE),
  buildDayLog({ date: '2026-10-02' }),
  buildDayLog({ date: '2026-10-03', stageCount: 0, isWorkedDay: false }),
  buildDayLog({ date: '2026-10-11', stageCount: 1 }, LARGE_TEMPLATE),
  buildDayLog(
    { date: '2026-10-12', stageCount: 12, note: 'Wireline down. '.repeat(20) },
    LARGE_TEMPLATE,
  ),
]);

/** Adds one day to `HARD_CONTENT_EXPORT` and differs from it in another. */
export const CONFLICTING_EXPORT = createExport([
  buildDayLog({ date: '2026-10-01' }),
  buildDayLog({ date: '2026-10-02', stageCount: 7, note: 'Corrected' }),
]);
