import { buildDayLog, buildTemplate } from '../test/builders';
import { openTestRepository } from '../test/sqlite';
import { loadDemoData } from './demoData';

const TODAY = '2026-10-13';

test('logs three years up to yesterday', async () => {
  const { repository } = await openTestRepository();
  await loadDemoData(repository, TODAY);
  expect(await repository.getLoggedRange()).toEqual({
    from: '2023-10-14',
    to: '2026-10-12',
  });
});

test('uses two currencies', async () => {
  const { repository } = await openTestRepository();
  await loadDemoData(repository, TODAY);
  const totals = await repository.listTotals({ from: '2023-01-01', to: TODAY });
  expect(totals.map(({ currency }) => currency)).toEqual(['CAD', 'USD']);
});

test('keeps a day that is already logged', async () => {
  const dayLog = buildDayLog({ date: '2026-10-12' });
  const { repository } = await openTestRepository({
    templates: [buildTemplate()],
    dayLogs: [dayLog],
  });
  await loadDemoData(repository, TODAY);
  expect(await repository.getDayLog('2026-10-12')).toEqual(dayLog);
});
