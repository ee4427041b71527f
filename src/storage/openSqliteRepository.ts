import { MIGRATIONS } from './migrations';
import type { Repository } from './Repository';
import type { SqlDatabase } from './SqlDatabase';
import { selectRows } from './sqlite/statements';
import { createSqliteRepository } from './sqlite/sqliteRepository';
import { DatabaseOpenError, isStorageFullError } from './storageErrors';

async function migrateDatabase(database: SqlDatabase): Promise<void> {
  // Unlike `PRAGMA user_version`, a SELECT also fails on a corrupt schema.
  const [row] = await selectRows<{ user_version: number }>(
    database,
    'SELECT user_version FROM pragma_user_version',
  );
  let version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new DatabaseOpenError(
      'newerVersion',
      `Schema version ${version} is above the supported ${MIGRATIONS.length}`,
    );
  }
  for (const migration of MIGRATIONS.slice(version)) {
    version += 1;
    await database.executeBatch(
      [...migration, `PRAGMA user_version = ${version}`].map(sql => ({ sql })),
    );
  }
}

/**
 * Enables foreign keys and applies each pending migration in a transaction.
 * Rejects with a `DatabaseOpenError`, and never recreates or erases the file.
 */
export async function openSqliteRepository(
  database: SqlDatabase,
): Promise<Repository> {
  try {
    await database.query('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
  } catch (error) {
    if (error instanceof DatabaseOpenError) {
      throw error;
    }
    const reason = isStorageFullError(error) ? 'storageFull' : 'unreadable';
    throw new DatabaseOpenError(reason, String(error));
  }
  return createSqliteRepository(database);
}
