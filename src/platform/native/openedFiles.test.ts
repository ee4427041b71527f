import '../../../test/nativeModules/mockNativeModules';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { files } from '../../../test/nativeModules/fileSystem';
import { createOpenedFileSubscriber } from './openedFiles';

const CONTENT_URI = 'content://mail/attachment/7';
const getInitialUrl = jest.mocked(Linking.getInitialURL);
const listener = jest.fn();

function openUrl(url: string): void {
  DeviceEventEmitter.emit('url', { url });
}

function readReportedFiles(): Promise<unknown[]> {
  return Promise.all(listener.mock.calls.map(([file]) => file.read(100)));
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, handler) =>
      DeviceEventEmitter.addListener(type, handler),
    );
  getInitialUrl.mockResolvedValue(null);
  files.set(CONTENT_URI, Buffer.from('{}'));
});

afterEach(() => {
  DeviceEventEmitter.removeAllListeners('url');
  listener.mockClear();
});

it('reports nothing after an ordinary launch', async () => {
  createOpenedFileSubscriber()(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

it('reports the launch file on a cold start', async () => {
  getInitialUrl.mockResolvedValue(CONTENT_URI);

  createOpenedFileSubscriber()(listener);
  await flushPromises();

  expect(await readReportedFiles()).toEqual([
    { status: 'read', content: '{}' },
  ]);
});

it('does not repeat the launch file for a second subscription', async () => {
  getInitialUrl.mockResolvedValue(CONTENT_URI);
  const subscribe = createOpenedFileSubscriber();

  subscribe(listener);
  await flushPromises();
  subscribe(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('keeps the launch file when the first subscription ends before it arrives', async () => {
  getInitialUrl.mockResolvedValue(CONTENT_URI);
  const subscribe = createOpenedFileSubscriber();

  const unsubscribe = subscribe(jest.fn());
  unsubscribe();
  subscribe(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a file on a warm start', async () => {
  createOpenedFileSubscriber()(listener);

  openUrl(CONTENT_URI);

  expect(await readReportedFiles()).toEqual([
    { status: 'read', content: '{}' },
  ]);
});

it('reports an Inbox copy on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  files.set('/Inbox/Crew.stagetpl', Buffer.from('[]'));
  createOpenedFileSubscriber()(listener);

  openUrl('file:///Inbox/Crew.stagetpl');

  expect(await readReportedFiles()).toEqual([
    { status: 'read', content: '[]' },
  ]);
});

it('ignores a file URI on Android', () => {
  createOpenedFileSubscriber()(listener);

  openUrl('file:///data/data/com.fractally.app/files/fractally.sqlite');

  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after unsubscribing', () => {
  const unsubscribe = createOpenedFileSubscriber()(listener);

  unsubscribe();
  openUrl(CONTENT_URI);

  expect(listener).not.toHaveBeenCalled();
});

it('reports later files when the launch URL cannot be read', async () => {
  getInitialUrl.mockRejectedValue(new Error('Could not get the initial URL'));
  createOpenedFileSubscriber()(listener);
  await flushPromises();

  openUrl(CONTENT_URI);

  expect(listener).toHaveBeenCalledTimes(1);
});
