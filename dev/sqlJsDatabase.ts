import type { Database } from 'sql.js';
import type { SqlDatabase, SqlRow, SqlValue } from '../src/storage/SqlDatabase';

/**
 * Adapts a sql.js database for the preview, tests and benchmarks.
 * Read its bytes with `exportSqlJsDatabase`, never with `export()`.
 */
export function createSqlJsDatabase(database: Database): SqlDatabase {
  function runStatement(sql: string, params?: SqlValue[]): SqlRow[] {
    const statement = database.prepare(sql);
    try {
      statement.bind(params);
      const rows: SqlRow[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as SqlRow);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  function rollBackTransaction(): void {
    try {
      runStatement('ROLLBACK');
    } catch {
      // SQLite has already rolled back after some errors, such as a full disk.
    }
  }

  return {
    query: async (sql, params) => runStatement(sql, params),

    async executeBatch(statements) {
      runStatement('BEGIN');
      try {
        statements.forEach(({ sql, params }) => runStatement(sql, params));
        runStatement('COMMIT');
      } catch (error) {
        rollBackTransaction();
        throw error;
      }
    },
  };
}

/** `export()` reopens the connection, which turns foreign keys off. */
export function exportSqlJsDatabase(database: Database): Uint8Array {
  const bytes = database.export();
  database.run('PRAGMA foreign_keys = ON');
  return bytes;
}
