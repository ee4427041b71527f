import type { Database } from 'sql.js';
import { createSqlJsDatabase } from '../dev/sqlJsDatabase';
import type { Records } from '../src/domain/files/records';
import { openSqliteRepository } from '../src/storage/openSqliteRepository';
import type { Repository } from '../src/storage/Repository';
import type { SqlDatabase } from '../src/storage/SqlDatabase';
import { buildChanges } from './builders';
import { loadSqlJs } from './loadSqlJs';

export async function openSqlJs(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await loadSqlJs();
  return new sqlJs.Database(bytes);
}

/** A repository on real SQLite, with the connection beneath it. */
export async function openTestRepository(
  initialRecords: Partial<Records> = {},
): Promise<{ repository: Repository; database: SqlDatabase }> {
  const database = createSqlJsDatabase(await openSqlJs());
  const repository = await openSqliteRepository(database);
  await repository.applyChanges(buildChanges(initialRecords));
  return { repository, database };
}

/** Makes the statement at `statementIndex` of every batch fail inside SQLite. */
export function injectStatementFailure(
  database: SqlDatabase,
  statementIndex: number,
): SqlDatabase {
  return {
    query: database.query,
    executeBatch: statements =>
      database.executeBatch(
        statements.map((statement, index) =>
          index === statementIndex
            ? { sql: 'SELECT injected_failure()' }
            : statement,
        ),
      ),
  };
}
