export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export type SqlStatement = {
  /** Exactly one statement, with `?` placeholders. */
  sql: string;
  /** Omitted, never empty, when `sql` has no placeholder. */
  params?: SqlValue[];
};

/** A connection to SQLite 3.49 or later. Calls run in the order made. */
export type SqlDatabase = {
  /** Runs one statement outside any transaction and returns its rows. */
  query(sql: string, params?: SqlValue[]): Promise<SqlRow[]>;
  /**
   * Runs `statements`, of which there is at least one, in one transaction.
   * On failure it rolls back and rejects with SQLite's original message.
   */
  executeBatch(statements: SqlStatement[]): Promise<void>;
};
