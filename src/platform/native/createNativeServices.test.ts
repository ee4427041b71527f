import '../../../test/nativeModules/mockNativeModules';
import { Platform } from 'react-native';
import { buildTemplate } from '../../../test/builders';
import { nativeSqlite } from '../../../test/nativeModules/nitroModules';
import { createNativeServices } from './createNativeServices';

afterEach(() => jest.restoreAllMocks());

it('stores a record that a later repository reads', async () => {
  const template = buildTemplate();
  const firstRepository = await createNativeServices().openRepository();
  await firstRepository.saveTemplate(template);

  const secondRepository = await createNativeServices().openRepository();

  expect(await secondRepository.listTemplates()).toEqual([template]);
});

it('classifies a driver failure when opening the repository', async () => {
  jest
    .spyOn(nativeSqlite, 'executeAsync')
    .mockRejectedValueOnce(new Error('file is not a database'));

  await expect(createNativeServices().openRepository()).rejects.toMatchObject({
    name: 'DatabaseOpenError',
    reason: 'unreadable',
  });
});

it('stores a value that later services read', async () => {
  await createNativeServices().keyValueStorage.setItem('theme', 'dark');

  expect(await createNativeServices().keyValueStorage.getItem('theme')).toBe(
    'dark',
  );
});

it.each([
  ['android', 'dialog'],
  ['ios', 'inline'],
] as const)('presents the date picker on %s as %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices().datePicker.presentation).toBe(expected);
});

it("uses the locale of the phone's number format", () => {
  const numberFormat = new Intl.NumberFormat('es-AR');
  jest.spyOn(Intl, 'NumberFormat').mockReturnValue(numberFormat);

  expect(createNativeServices().locale).toBe('es-AR');
});
