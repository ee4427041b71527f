import '../../../test/nativeModules/mockNativeModules';
import {
  createPickerError,
  pick,
  saveDocuments,
} from '../../../test/nativeModules/documentPicker';
import {
  copyFile,
  files,
  readFileUri,
} from '../../../test/nativeModules/fileSystem';
import { pickFile, saveFile } from './documentPicker';

const CANCELLATION_CODES = ['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'];
const PICKED_URI = 'content://downloads/document/42';
const EXPORT_FILE = {
  name: 'export.json',
  mimeType: 'application/json',
  content: '{"version":1}',
};

beforeEach(() => jest.clearAllMocks());

describe('pickFile', () => {
  function mockPickedFile(content: string, size: number | null): void {
    files.set(PICKED_URI, Buffer.from(content));
    pick.mockResolvedValueOnce([{ uri: PICKED_URI, size }]);
  }

  it('offers every file type in import mode', async () => {
    mockPickedFile('{}', 2);

    await pickFile();

    expect(pick).toHaveBeenCalledWith({ mode: 'import', type: ['*/*'] });
  });

  it('reads the picked file', async () => {
    mockPickedFile('{}', 2);

    const file = await pickFile();

    expect(await file?.read(2)).toEqual({ status: 'read', content: '{}' });
  });

  it('refuses a file with a larger reported size without copying it', async () => {
    mockPickedFile('12345', 5);

    const file = await pickFile();

    expect(await file?.read(4)).toEqual({ status: 'tooLarge' });
    expect(copyFile).not.toHaveBeenCalled();
  });

  it('refuses a larger file whose size is not reported', async () => {
    mockPickedFile('12345', null);

    const file = await pickFile();

    expect(await file?.read(4)).toEqual({ status: 'tooLarge' });
  });

  it.each(CANCELLATION_CODES)('resolves to null on %s', async code => {
    pick.mockRejectedValueOnce(createPickerError(code));

    expect(await pickFile()).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    pick.mockRejectedValueOnce(createPickerError('NULL_PRESENTER'));

    await expect(pickFile()).rejects.toThrow('NULL_PRESENTER');
  });
});

describe('saveFile', () => {
  it('saves a copy of the content under the file name', async () => {
    saveDocuments.mockResolvedValueOnce([{ error: null }]);

    expect(await saveFile(EXPORT_FILE)).toBe('saved');
    const [{ sourceUris, ...options }] = saveDocuments.mock.calls[0];
    expect(sourceUris.map(readFileUri)).toEqual(['{"version":1}']);
    expect(options).toEqual({
      fileName: 'export.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  it.each(CANCELLATION_CODES)('reports %s as cancellation', async code => {
    saveDocuments.mockRejectedValueOnce(createPickerError(code));

    expect(await saveFile(EXPORT_FILE)).toBe('canceled');
  });

  it('rejects when the picker resolves with a write error', async () => {
    saveDocuments.mockResolvedValueOnce([{ error: 'No data was copied' }]);

    await expect(saveFile(EXPORT_FILE)).rejects.toThrow(
      'Writing export.json failed: No data was copied',
    );
  });

  it('rejects when the picker fails', async () => {
    saveDocuments.mockRejectedValueOnce(createPickerError('NULL_PRESENTER'));

    await expect(saveFile(EXPORT_FILE)).rejects.toThrow('NULL_PRESENTER');
  });
});
