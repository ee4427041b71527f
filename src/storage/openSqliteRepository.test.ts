import { createSqlJsDatabase } from '../../dev/sqlJsDatabase';
import { buildRecords } from '../../test/builders';
import { FIXTURE_RECORDS } from '../../test/fixtureRecords';
import { readFixture } from '../../test/readFixture';
import { injectStatementFailure, openSqlJs } from '../../test/sqlite';
import { MIGRATIONS } from './migrations';
import { openSqliteRepository } from './openSqliteRepository';
import type { SqlDatabase } from './SqlDatabase';

async function openDatabase(bytes?: Uint8Array): Promise<SqlDatabase> {
  return createSqlJsDatabase(await openSqlJs(bytes));
}

test('opens a populated version 1 database', async () => {
  const database = await openDatabase(readFixture('database-v1.sqlite'));
  const repository = await openSqliteRepository(database);
  expect(await repository.exportAll()).toEqual(FIXTURE_RECORDS);
});

test('migrates a new database to the schema of the version 1 fixture', async () => {
  const schemaQuery = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  const upgraded = await openDatabase(readFixture('database-v1.sqlite'));
  const created = await openDatabase();
  await openSqliteRepository(upgraded);
  await openSqliteRepository(created);
  expect(await created.query(schemaQuery)).toEqual(
    await upgraded.query(schemaQuery),
  );
});

test('refuses a newer schema and leaves the file unchanged', async () => {
  const sqlJs = await openSqlJs(readFixture('database-v1.sqlite'));
  sqlJs.run(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const bytes = sqlJs.export();
  await expect(
    openSqliteRepository(createSqlJsDatabase(sqlJs)),
  ).rejects.toMatchObject({
    name: 'DatabaseOpenError',
    reason: 'newerVersion',
  });
  expect(sqlJs.export()).toEqual(bytes);
});

test.each<[string, (bytes: Uint8Array) => Uint8Array]>([
  ['a damaged header', bytes => bytes.fill(0x41, 0, 100)],
  ['a damaged schema page', bytes => bytes.fill(0x41, 100, 4096)],
  ['its end missing', bytes => bytes.slice(0, 8192)],
])('refuses a file with %s and writes nothing', async (_name, corrupt) => {
  const bytes = corrupt(Uint8Array.from(readFixture('database-v1.sqlite')));
  const database = await openDatabase(bytes);
  const executeBatch = jest.spyOn(database, 'executeBatch');
  await expect(openSqliteRepository(database)).rejects.toMatchObject({
    reason: 'unreadable',
  });
  expect(executeBatch).not.toHaveBeenCalled();
});

test('reports a full disk during a migration', async () => {
  const database = await openDatabase();
  await database.query('PRAGMA max_page_count = 3');
  await expect(openSqliteRepository(database)).rejects.toMatchObject({
    reason: 'storageFull',
  });
});

describe.each(
  MIGRATIONS.map((migration, index) => [index + 1, migration] as const),
)('migration %i', (version, migration) => {
  // The last statement of the batch sets the version.
  const statementIndexes = [...migration.keys(), migration.length];

  test.each(statementIndexes)(
    'rolls back when statement %i fails, and succeeds on retry',
    async statementIndex => {
      const database = await openDatabase();
      for (const sql of MIGRATIONS.slice(0, version - 1).flat()) {
        await database.query(sql);
      }
      await database.query(`PRAGMA user_version = ${version - 1}`);
      const schema = await database.query('SELECT * FROM sqlite_schema');

      await expect(
        openSqliteRepository(injectStatementFailure(database, statementIndex)),
      ).rejects.toMatchObject({ reason: 'unreadable' });
      expect(await database.query('SELECT * FROM sqlite_schema')).toEqual(
        schema,
      );

      const repository = await openSqliteRepository(database);
      expect(await repository.exportAll()).toEqual(buildRecords());
    },
  );
});
