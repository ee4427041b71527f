import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A fixture is a file written by a released version. Never regenerate one. */
export function readFixture(name: string): Buffer {
  return readFileSync(path.join(__dirname, 'fixtures', name));
}
