import '../../../test/nativeModules/mockNativeModules';
import {
  files,
  readFile,
  readFileUri,
} from '../../../test/nativeModules/fileSystem';
import { readIncomingFile, writeOutgoingFile } from './fileSystem';

const EXPORT_FILE = {
  name: 'export.json',
  mimeType: 'application/json',
  content: '{"name":"Añelo"}',
};
const CONTENT_URI = 'content://downloads/document/primary%3ACrew';
const INBOX_PATH = '/Documents/Inbox/Crew #2 50%25.stagetpl';
const INBOX_URI = 'file:///Documents/Inbox/Crew%20%232%2050%2525.stagetpl';

beforeEach(() => {
  files.clear();
  jest.clearAllMocks();
});

describe('writeOutgoingFile', () => {
  it('returns an encoded URI in the cache directory that ends with the file name', async () => {
    expect(await writeOutgoingFile(EXPORT_FILE)).toMatch(
      /^file:\/\/\/app%20data\/cache\/transfers\/[\w-]+\/export\.json$/,
    );
  });

  it('keeps an earlier file of the same name from the same launch', async () => {
    const firstUri = await writeOutgoingFile(EXPORT_FILE);
    await writeOutgoingFile({ ...EXPORT_FILE, content: '{}' });

    expect(readFileUri(firstUri)).toBe('{"name":"Añelo"}');
  });

  it('deletes the files of an earlier launch', async () => {
    const staleUri = await writeOutgoingFile(EXPORT_FILE);

    await jest.isolateModulesAsync(() =>
      jest.requireActual('./fileSystem').writeOutgoingFile(EXPORT_FILE),
    );

    expect(() => readFileUri(staleUri)).toThrow('ENOENT');
  });
});

describe('readIncomingFile', () => {
  it('reads a content URI without decoding it', async () => {
    files.set(CONTENT_URI, Buffer.from('Añelo'));

    expect(await readIncomingFile(CONTENT_URI, 100)).toEqual({
      status: 'read',
      content: 'Añelo',
    });
  });

  it('deletes its copy of a content URI and keeps the original', async () => {
    files.set(CONTENT_URI, Buffer.from('{}'));

    await readIncomingFile(CONTENT_URI, 100);

    expect([...files.keys()]).toEqual([CONTENT_URI]);
  });

  it('decodes a file URI once', async () => {
    files.set(INBOX_PATH, Buffer.from('{}'));

    expect(await readIncomingFile(INBOX_URI, 100)).toEqual({
      status: 'read',
      content: '{}',
    });
  });

  it.each([
    ['read', 100],
    ['refused', 1],
  ])('deletes the Inbox copy when it is %s', async (_outcome, maxByteCount) => {
    files.set(INBOX_PATH, Buffer.from('{}'));

    await readIncomingFile(INBOX_URI, maxByteCount);

    expect(files.size).toBe(0);
  });

  it('reads a file of exactly maxByteCount', async () => {
    files.set(CONTENT_URI, Buffer.from('1234'));

    expect(await readIncomingFile(CONTENT_URI, 4)).toEqual({
      status: 'read',
      content: '1234',
    });
  });

  it('refuses a larger file without loading it', async () => {
    files.set(CONTENT_URI, Buffer.from('12345'));

    expect(await readIncomingFile(CONTENT_URI, 4)).toEqual({
      status: 'tooLarge',
    });
    expect(readFile).not.toHaveBeenCalled();
  });

  it('reports invalid UTF-8 as unreadable', async () => {
    files.set(CONTENT_URI, Buffer.from([0xff, 0xd8, 0xff]));

    expect(await readIncomingFile(CONTENT_URI, 100)).toEqual({
      status: 'unreadable',
    });
  });

  it.each([CONTENT_URI, INBOX_URI, 'file:///malformed%'])(
    'reports the missing file %s as unreadable',
    async uri => {
      expect(await readIncomingFile(uri, 100)).toEqual({
        status: 'unreadable',
      });
    },
  );
});
