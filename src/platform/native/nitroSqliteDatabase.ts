import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { SqlDatabase, SqlRow } from '../../storage/SqlDatabase';

const DATABASE_NAME = 'fractally.sqlite';

declare global {
  // A global survives Fast Refresh, which evaluates this module again.
  var fracTallyConnection: NitroSQLiteConnection | undefined;
}

function openConnection(): NitroSQLiteConnection {
  try {
    return open({ name: DATABASE_NAME });
  } catch (error) {
    if (!String(error).includes('already open')) {
      throw error;
    }
    // The native connection outlives a reload of the JavaScript runtime.
    NitroSQLite.native.close(DATABASE_NAME);
    return open({ name: DATABASE_NAME });
  }
}

function getConnection(): NitroSQLiteConnection {
  globalThis.fracTallyConnection ??= openConnection();
  return globalThis.fracTallyConnection;
}

/** Opens the file on first use, so a failure to open rejects that call. */
export const nitroSqliteDatabase: SqlDatabase = {
  async query(sql, params) {
    const { rows } = await getConnection().executeAsync<SqlRow>(sql, params);
    return rows._array;
  },

  // The library's `transaction` does not roll back after a failed COMMIT, and
  // can replace a disk-full error with "cannot rollback". A batch does neither.
  async executeBatch(statements) {
    await getConnection().executeBatchAsync(
      statements.map(({ sql, params }) =>
        // The library silently skips a command whose `params` is empty.
        params?.length ? { query: sql, params } : { query: sql },
      ),
    );
  },
};
