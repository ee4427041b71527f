import { openSqlJs } from '../test/sqlite';
import { createSqlJsDatabase, exportSqlJsDatabase } from './sqlJsDatabase';

test('foreign keys are on after an export', async () => {
  const sqlJs = await openSqlJs();
  exportSqlJsDatabase(sqlJs);
  expect(await createSqlJsDatabase(sqlJs).query('PRAGMA foreign_keys')).toEqual(
    [{ foreign_keys: 1 }],
  );
});
