import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDatabase } from '../src/storage/SqlDatabase';
import { createSqlJsDatabase, exportSqlJsDatabase } from './sqlJsDatabase';

const DATABASE_KEY = 'fractally.sqlite';

/** SQLite in memory, copied to IndexedDB after each write. */
export async function openBrowserDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const sqlJsDatabase = new Database(await get<Uint8Array>(DATABASE_KEY));
  const database = createSqlJsDatabase(sqlJsDatabase);
  return {
    query: database.query,
    async executeBatch(statements) {
      await database.executeBatch(statements);
      await set(DATABASE_KEY, exportSqlJsDatabase(sqlJsDatabase));
    },
  };
}
