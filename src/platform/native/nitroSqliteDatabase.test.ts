import '../../../test/nativeModules/mockNativeModules';
import {
  deleteStoredDatabase,
  nativeSqlite,
} from '../../../test/nativeModules/nitroModules';
import { isStorageFullError } from '../../storage/storageErrors';
import { nitroSqliteDatabase as database } from './nitroSqliteDatabase';

const CREATE_TABLE = 'CREATE TABLE notes (text TEXT NOT NULL UNIQUE) STRICT';
const INSERT_NOTE = 'INSERT INTO notes VALUES (?)';

afterEach(() => {
  jest.restoreAllMocks();
  globalThis.fracTallyConnection?.close();
  globalThis.fracTallyConnection = undefined;
  deleteStoredDatabase();
});

it('returns the rows of a query with bound parameters', async () => {
  expect(
    await database.query('SELECT ? AS count, ? AS note', [3, null]),
  ).toEqual([{ count: 3, note: null }]);
});

it('runs a query after a batch that is still queued', async () => {
  const [, rows] = await Promise.all([
    database.executeBatch([
      { sql: CREATE_TABLE },
      { sql: INSERT_NOTE, params: ['night shift'] },
    ]),
    database.query('SELECT text FROM notes'),
  ]);

  expect(rows).toEqual([{ text: 'night shift' }]);
});

it('runs a batch statement whose params is empty', async () => {
  await database.executeBatch([{ sql: 'PRAGMA user_version = 7', params: [] }]);

  expect(await database.query('PRAGMA user_version')).toEqual([
    { user_version: 7 },
  ]);
});

it('rolls back a failed batch and rejects with the SQLite message', async () => {
  await database.query(CREATE_TABLE);
  const insert = { sql: INSERT_NOTE, params: ['night shift'] };

  await expect(database.executeBatch([insert, insert])).rejects.toThrow(
    'UNIQUE constraint failed',
  );
  expect(await database.query('SELECT text FROM notes')).toEqual([]);
});

it('rejects with a recognizable error when the disk is full', async () => {
  await database.query(CREATE_TABLE);
  await database.query('PRAGMA max_page_count = 1');

  const error = await database
    .executeBatch([{ sql: INSERT_NOTE, params: ['x'.repeat(100_000)] }])
    .catch((rejection: unknown) => rejection);

  expect(isStorageFullError(error)).toBe(true);
});

it('opens one connection for all calls', async () => {
  const open = jest.spyOn(nativeSqlite, 'open');

  await database.query('SELECT 1');
  await database.query('SELECT 2');

  expect(open).toHaveBeenCalledTimes(1);
});

it('replaces a native connection that outlived a JavaScript reload', async () => {
  nativeSqlite.open('fractally.sqlite');

  expect(await database.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

it('rejects when the file cannot be opened, and retries on the next call', async () => {
  jest.spyOn(nativeSqlite, 'open').mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  await expect(database.query('SELECT 1')).rejects.toThrow(
    'unable to open database file',
  );
  expect(await database.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});
