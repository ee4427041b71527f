import '../../../test/nativeModules/mockNativeModules';
import { readFileUri, writeFile } from '../../../test/nativeModules/fileSystem';
import { presentShareSheet } from '../../../test/nativeModules/share';
import { shareFile, shareText } from './shareSheet';

const TEMPLATE_FILE = {
  name: 'Crew-2.stagetpl',
  mimeType: 'application/octet-stream',
  content: '{"version":1}',
};

beforeEach(() => jest.clearAllMocks());

describe('shareText', () => {
  it('passes the text to the share sheet', async () => {
    await shareText('Clean rate: 91.7 BPM');

    expect(presentShareSheet).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'Clean rate: 91.7 BPM' }),
    );
  });

  it('resolves on cancel', async () => {
    presentShareSheet.mockResolvedValueOnce({ success: false });

    await expect(shareText('91.7 BPM')).resolves.toBeUndefined();
  });

  it('rejects when the share sheet fails', async () => {
    presentShareSheet.mockRejectedValueOnce(new Error('No activity'));

    await expect(shareText('91.7 BPM')).rejects.toThrow('No activity');
  });
});

describe('shareFile', () => {
  it('shares one named file with its MIME type and no message', async () => {
    expect(await shareFile(TEMPLATE_FILE)).toBe('presented');
    expect(presentShareSheet).toHaveBeenCalledWith({
      url: expect.stringMatching(/\/Crew-2\.stagetpl$/),
      type: 'application/octet-stream',
      failOnCancel: false,
    });
  });

  it('leaves the file readable after the share sheet closes', async () => {
    await shareFile(TEMPLATE_FILE);

    const [{ url }] = presentShareSheet.mock.calls[0]!;
    expect(readFileUri(url!)).toBe('{"version":1}');
  });

  it('reports cancellation', async () => {
    presentShareSheet.mockResolvedValueOnce({ success: false });

    expect(await shareFile(TEMPLATE_FILE)).toBe('canceled');
  });

  it('rejects without a share sheet when the file cannot be written', async () => {
    writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(shareFile(TEMPLATE_FILE)).rejects.toThrow('ENOSPC');
    expect(presentShareSheet).not.toHaveBeenCalled();
  });
});
