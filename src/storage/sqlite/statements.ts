import type {
  SqlDatabase,
  SqlRow,
  SqlStatement,
  SqlValue,
} from '../SqlDatabase';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 250;

export const ORDER_BY_NAME = 'ORDER BY name COLLATE NOCASE, id';

/** The STRICT schema guarantees the column types that `Row` declares. */
export function selectRows<Row extends SqlRow>(
  database: SqlDatabase,
  sql: string,
  params?: SqlValue[],
): Promise<Row[]> {
  return database.query(sql, params) as Promise<Row[]>;
}

function splitIntoChunks<Item>(items: Item[]): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += MAX_ROWS_PER_STATEMENT) {
    chunks.push(items.slice(start, start + MAX_ROWS_PER_STATEMENT));
  }
  return chunks;
}

function buildPlaceholders(values: unknown[]): string {
  return `(${values.map(() => '?').join(', ')})`;
}

function getColumns(rows: SqlRow[]): string[] {
  return Object.keys(rows[0] ?? {});
}

/**
 * Multi-row inserts, because the phone driver prepares every statement anew.
 * All `rows` have the same keys in the same order; the keys name the columns.
 */
export function buildInserts(table: string, rows: SqlRow[]): SqlStatement[] {
  const columns = getColumns(rows);
  const placeholders = buildPlaceholders(columns);
  return splitIntoChunks(rows).map(chunk => ({
    sql: `INSERT INTO ${table} (${columns.join(', ')})
      VALUES ${chunk.map(() => placeholders).join(', ')}`,
    params: chunk.flatMap(row => Object.values(row)),
  }));
}

/** Inserts or updates by `id`. `INSERT OR REPLACE` would cascade deletes. */
export function buildUpserts(table: string, rows: SqlRow[]): SqlStatement[] {
  const assignments = getColumns(rows)
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`)
    .join(', ');
  return buildInserts(table, rows).map(({ sql, params }) => ({
    sql: `${sql} ON CONFLICT (id) DO UPDATE SET ${assignments}`,
    params,
  }));
}

export function buildDeletes(
  table: string,
  column: string,
  values: string[],
): SqlStatement[] {
  return splitIntoChunks(values).map(chunk => ({
    sql: `DELETE FROM ${table} WHERE ${column} IN ${buildPlaceholders(chunk)}`,
    params: chunk,
  }));
}
