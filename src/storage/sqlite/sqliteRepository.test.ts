import {
  buildChanges,
  buildDayLog,
  buildPreset,
  buildPumpProfile,
  buildTemplate,
} from '../../../test/builders';
import { FIXTURE_RECORDS } from '../../../test/fixtureRecords';
import {
  injectStatementFailure,
  openTestRepository,
} from '../../../test/sqlite';
import type { DayLog } from '../../domain/bonus/dayLog';
import { getYearRange, listDates } from '../../domain/dates/dateRange';
import type { Repository } from '../Repository';
import { isStorageFullError } from '../storageErrors';
import { createSqliteRepository } from './sqliteRepository';

type Write = (repository: Repository) => Promise<unknown>;

const yearOfDayLogs = listDates(getYearRange(2024)).map(date =>
  buildDayLog({ date }),
);
const unusedTemplate = buildTemplate({ id: 'unused' });
const initialRecords = {
  ...FIXTURE_RECORDS,
  templates: [...FIXTURE_RECORDS.templates, unusedTemplate],
};
const restoreChanges = buildChanges({
  templates: [buildTemplate({ name: 'Restored' })],
  dayLogs: yearOfDayLogs,
  pumpProfiles: [buildPumpProfile({ name: 'Restored' })],
  presets: [buildPreset({ name: 'Restored' })],
  supersededDayLogIds: ['log-2026-10-12'],
});

const WRITES: [string, Write][] = [
  [
    'saveTemplate',
    repository => repository.saveTemplate(buildTemplate({ name: 'Edited' })),
  ],
  [
    'setTemplateArchivedAt',
    repository =>
      repository.setTemplateArchivedAt('template-1', '2026-10-13T08:00:00Z'),
  ],
  ['deleteTemplate', repository => repository.deleteTemplate('unused')],
  [
    'saveDayLog',
    repository =>
      repository.saveDayLog(buildDayLog({ id: 'log-2026-10-12' }), {
        replaceExisting: true,
      }),
  ],
  ['saveDayLogs', repository => repository.saveDayLogs(yearOfDayLogs)],
  ['deleteDayLog', repository => repository.deleteDayLog('log-2026-10-13')],
  [
    'savePreset',
    repository => repository.savePreset(buildPreset({ name: 'Edited' })),
  ],
  ['deletePreset', repository => repository.deletePreset('preset-1')],
  [
    'savePumpProfile',
    repository =>
      repository.savePumpProfile(buildPumpProfile({ name: 'Edited' })),
  ],
  [
    'deletePumpProfile',
    repository => repository.deletePumpProfile('profile-1'),
  ],
  ['applyChanges', repository => repository.applyChanges(restoreChanges)],
];

describe.each(WRITES)('%s', (_name, write) => {
  test('changes nothing, whichever of its statements fails', async () => {
    const reference = await openTestRepository(initialRecords);
    const executeBatch = jest.spyOn(reference.database, 'executeBatch');
    await write(reference.repository);
    expect(executeBatch).toHaveBeenCalledTimes(1);
    const statements = executeBatch.mock.calls.flat(2);

    const { repository, database } = await openTestRepository(initialRecords);
    const before = await repository.exportAll();
    for (const statementIndex of statements.keys()) {
      const failingDatabase = injectStatementFailure(database, statementIndex);
      await expect(
        write(createSqliteRepository(failingDatabase)),
      ).rejects.toThrow('injected_failure');
      expect(await repository.exportAll()).toEqual(before);
    }
  });

  test('reports a full disk, changes nothing, and succeeds once there is space', async () => {
    const { repository, database } = await openTestRepository(initialRecords);
    const before = await repository.exportAll();
    // The page limit covers no journal, and a small write fits in existing
    // pages. These triggers make every write need a new page, as it would.
    await database.query('CREATE TABLE journal (page BLOB)');
    for (const table of ['templates', 'day_logs', 'presets', 'pump_profiles']) {
      for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
        await database.query(
          `CREATE TRIGGER ${table}_${event} AFTER ${event} ON ${table}
          BEGIN INSERT INTO journal VALUES (zeroblob(8192)); END`,
        );
      }
    }
    await database.query('PRAGMA max_page_count = 1');

    const error = await write(repository).catch(reason => reason);
    expect(isStorageFullError(error)).toBe(true);
    expect(await repository.exportAll()).toEqual(before);

    await database.query('PRAGMA max_page_count = 100000');
    await write(repository);
    expect(await repository.exportAll()).not.toEqual(before);
  });
});

test('a restore that outgrows the disk midway changes nothing', async () => {
  const { repository, database } = await openTestRepository(FIXTURE_RECORDS);
  await database.query('PRAGMA max_page_count = 1');
  await expect(repository.applyChanges(restoreChanges)).rejects.toThrow(
    'database or disk is full',
  );
  expect(await repository.exportAll()).toEqual(FIXTURE_RECORDS);
});

test.each<[string, Partial<DayLog>]>([
  ['a date that does not exist', { date: '2026-02-30' }],
  ['a date with a time', { date: '2026-02-03T10:00' }],
  ['100 stages', { stageCount: 100 }],
  ['a fraction of a minor unit', { bonusMinor: 0.5 }],
  ['a NaN amount', { bonusMinor: NaN }],
  ['a negative amount', { dayPayMinor: -1 }],
  ['a 501-character note', { note: 'x'.repeat(501) }],
])('the schema rejects a log with %s', async (_name, fields) => {
  const { repository } = await openTestRepository({
    templates: [buildTemplate()],
  });
  await expect(
    repository.saveDayLog({ ...buildDayLog(), ...fields }),
  ).rejects.toThrow(/constraint failed|cannot store/);
});

test.each<[string, (repository: Repository) => Promise<unknown>]>([
  ['listMonthTotals', repository => repository.listMonthTotals(2026)],
  ['listTotals', repository => repository.listTotals(getYearRange(2026))],
  ['listDayLogs', repository => repository.listDayLogs(getYearRange(2026))],
  ['getLatestDayLog', repository => repository.getLatestDayLog()],
])('%s searches the date index', async (_name, read) => {
  const { repository, database } = await openTestRepository(FIXTURE_RECORDS);
  const query = jest.spyOn(database, 'query');
  await read(repository);
  const [sql, params] = query.mock.lastCall ?? [];
  const [firstStep] = await database.query(`EXPLAIN QUERY PLAN ${sql}`, params);
  expect(firstStep?.detail).toMatch(
    /^SEARCH day_logs .*\(date>\? AND date<\?\)/,
  );
});
