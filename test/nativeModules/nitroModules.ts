// A replacement for react-native-nitro-modules whose SQLite object runs on
// sql.js. The JavaScript of react-native-nitro-sqlite, with its queue, is real.
import type { Database, SqlValue } from 'sql.js';
import { loadSqlJs } from '../loadSqlJs';

type Command = { query: string; params?: SqlValue[] };

let storedDatabase: Promise<Database> | undefined;
let isOpen = false;

function getDatabase(): Promise<Database> {
  storedDatabase ??= loadSqlJs().then(sqlJs => new sqlJs.Database());
  return storedDatabase;
}

/** Like the native driver, runs only the first statement of `query`. */
function executeCommand(database: Database, { query, params }: Command) {
  const statement = database.prepare(query);
  try {
    statement.bind(params);
    const results = [];
    while (statement.step()) {
      results.push(statement.getAsObject());
    }
    return { results };
  } finally {
    statement.free();
  }
}

export const nativeSqlite = {
  open(name: string): void {
    if (isOpen) {
      throw new Error(`Database ${name} is already open.`);
    }
    isOpen = true;
  },

  close(): void {
    isOpen = false;
  },

  async executeAsync(_name: string, query: string, params?: SqlValue[]) {
    return executeCommand(await getDatabase(), { query, params });
  },

  async executeBatchAsync(_name: string, commands: Command[]): Promise<void> {
    const runnableCommands = commands.filter(
      ({ params }) => params?.length !== 0,
    );
    if (runnableCommands.length === 0) {
      throw new Error('No SQL batch commands provided');
    }
    const database = await getDatabase();
    database.run('BEGIN EXCLUSIVE TRANSACTION');
    try {
      runnableCommands.forEach(command => executeCommand(database, command));
      database.run('COMMIT');
    } catch (error) {
      try {
        database.run('ROLLBACK');
      } catch {
        // SQLite has already rolled back, as it does when the disk is full.
      }
      throw error;
    }
  },
};

export function deleteStoredDatabase(): void {
  storedDatabase = undefined;
  isOpen = false;
}

export const NitroModules = {
  createHybridObject: (name: string) =>
    name === 'NitroSQLite' ? nativeSqlite : { init: jest.fn() },
};
