import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import type { IncomingFile, OutgoingFile } from '../AppServices';
import { readIncomingFile, writeOutgoingFile } from './fileSystem';

/** A double tap rejects the second call with `IN_PROGRESS`. */
function isCancellation(error: unknown): boolean {
  return (
    isErrorWithCode(error) &&
    (error.code === errorCodes.OPERATION_CANCELED ||
      error.code === errorCodes.IN_PROGRESS)
  );
}

export async function pickFile(): Promise<IncomingFile | null> {
  try {
    // Android has no MIME type for .stagetpl, so a filter would hide the file.
    const [{ uri, size }] = await pick({
      mode: 'import',
      type: [types.allFiles],
    });
    return {
      // A reported size avoids copying a large file only to refuse it.
      read: async maxByteCount =>
        size !== null && size > maxByteCount
          ? { status: 'tooLarge' }
          : readIncomingFile(uri, maxByteCount),
    };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export async function saveFile(
  file: OutgoingFile,
): Promise<'saved' | 'canceled'> {
  try {
    const [result] = await saveDocuments({
      sourceUris: [await writeOutgoingFile(file)],
      fileName: file.name,
      mimeType: file.mimeType,
      copy: true,
    });
    if (result.error) {
      throw new Error(`Writing ${file.name} failed: ${result.error}`);
    }
    return 'saved';
  } catch (error) {
    if (isCancellation(error)) {
      return 'canceled';
    }
    throw error;
  }
}
