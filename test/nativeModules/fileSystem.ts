// An in-memory replacement for react-native-fs.
import { TextDecoder } from 'node:util';

export const CachesDirectoryPath = '/app data/cache';

/** File contents by path or by `content://` URI. */
export const files = new Map<string, Buffer>();
const directories = new Set<string>();

function getFile(path: string): Buffer {
  const bytes = files.get(path);
  if (!bytes) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return bytes;
}

function setFile(path: string, bytes: Buffer): void {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  files.set(path, bytes);
}

export async function mkdir(path: string): Promise<void> {
  directories.add(path);
}

export const writeFile = jest.fn(async (path: string, content: string) =>
  setFile(path, Buffer.from(content)),
);

export const copyFile = jest.fn(async (source: string, destination: string) =>
  setFile(destination, getFile(source)),
);

/** Like the library, keeps a BOM and throws on invalid UTF-8. */
export const readFile = jest.fn(async (path: string) =>
  new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(
    getFile(path),
  ),
);

export async function stat(path: string): Promise<{ size: number }> {
  if (path.startsWith('content://')) {
    throw new Error('File does not exist');
  }
  return { size: getFile(path).length };
}

export async function unlink(path: string): Promise<void> {
  const deletedPaths = [...files.keys(), ...directories].filter(
    entry => entry === path || entry.startsWith(`${path}/`),
  );
  if (deletedPaths.length === 0) {
    throw new Error('File does not exist');
  }
  for (const deletedPath of deletedPaths) {
    files.delete(deletedPath);
    directories.delete(deletedPath);
  }
}

/** Reads a `file://` URI as a receiving app does. */
export function readFileUri(uri: string): string {
  return getFile(decodeURIComponent(new URL(uri).pathname)).toString();
}
