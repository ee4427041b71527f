import { buildDayLog, buildTemplate } from '../../../test/builders';
import { previewRecalculation } from './recalculation';

const original = buildTemplate({ stageAmountsMinor: [100] });
const raised = buildTemplate({ stageAmountsMinor: [150] });
const dayLogs = [
  buildDayLog({ date: '2026-10-09', stageCount: 4 }, original),
  buildDayLog({ date: '2026-10-10', stageCount: 4 }, original),
  buildDayLog({ date: '2026-10-11' }, buildTemplate({ id: 'other' })),
  buildDayLog({ date: '2026-10-12' }, raised),
];

test('reprices only outdated days of the template from the given date', () => {
  expect(
    previewRecalculation(raised, dayLogs, '2026-10-10').repricedDayLogs,
  ).toEqual([buildDayLog({ date: '2026-10-10', stageCount: 4 }, raised)]);
});

test('totals those days before and after', () => {
  expect(previewRecalculation(raised, dayLogs, '2026-10-09')).toMatchObject({
    before: { dayCount: 2, bonusMinor: 800, dayPayMinor: 40_000 },
    after: { dayCount: 2, bonusMinor: 1200, dayPayMinor: 40_000 },
  });
});
