import { nanoid } from '@reduxjs/toolkit';
import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';
import type { FileReadResult, OutgoingFile } from '../AppServices';

const FILE_SCHEME = 'file://';

// Android's share provider exposes the cache directory and not the files directory.
const TRANSFER_DIRECTORY = `${CachesDirectoryPath}/transfers`;

let staleTransferDeletion: Promise<void> | undefined;

/** Ignores failure: `path` may not exist, and a leftover file is harmless. */
async function deleteTemporaryPath(path: string): Promise<void> {
  await unlink(path).catch(() => undefined);
}

/**
 * A receiving app can read a shared file long after the share sheet closes, so
 * files are kept until the first transfer of a later launch.
 */
async function createTransferDirectory(): Promise<string> {
  staleTransferDeletion ??= deleteTemporaryPath(TRANSFER_DIRECTORY);
  await staleTransferDeletion;
  const directory = `${TRANSFER_DIRECTORY}/${nanoid()}`;
  await mkdir(directory);
  return directory;
}

/** Writes `file` to a new cache directory and returns its `file://` URI. */
export async function writeOutgoingFile(file: OutgoingFile): Promise<string> {
  const path = `${await createTransferDirectory()}/${file.name}`;
  await writeFile(path, file.content, 'utf8');
  return `${FILE_SCHEME}${encodeURI(path)}`;
}

async function getLocalCopyPath(uri: string): Promise<string> {
  if (uri.startsWith(FILE_SCHEME)) {
    return decodeURIComponent(uri.slice(FILE_SCHEME.length));
  }
  // `stat` needs a real path, which a content URI does not have.
  const path = `${await createTransferDirectory()}/incoming`;
  await copyFile(uri, path);
  return path;
}

async function readAndDeleteFile(
  path: string,
  maxByteCount: number,
): Promise<FileReadResult> {
  try {
    const { size } = await stat(path);
    return size > maxByteCount
      ? { status: 'tooLarge' }
      : { status: 'read', content: await readFile(path, 'utf8') };
  } finally {
    await deleteTemporaryPath(path);
  }
}

/**
 * `uri` is an Android `content://` URI, or the `file://` URI of the copy that
 * iOS makes for the app. That copy is deleted; the user's original is not.
 */
export async function readIncomingFile(
  uri: string,
  maxByteCount: number,
): Promise<FileReadResult> {
  try {
    return await readAndDeleteFile(await getLocalCopyPath(uri), maxByteCount);
  } catch {
    return { status: 'unreadable' };
  }
}
