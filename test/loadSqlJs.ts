import { TextDecoder } from 'node:util';
import type { SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js';

/** The test setup removes TextDecoder, which sql.js needs while it loads. */
export async function loadSqlJs(): Promise<SqlJsStatic> {
  Object.assign(globalThis, { TextDecoder });
  const sqlJs = await initSqlJs();
  Reflect.deleteProperty(globalThis, 'TextDecoder');
  return sqlJs;
}
