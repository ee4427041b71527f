import { screen } from '@testing-library/react-native';
import { serializeExportFile } from '../../src/domain/files/serializeExportFile';
import { getFigure, openTab, pressButtons, selectRadio } from '../actions';
import {
  buildAppData,
  buildDayLog,
  buildPreset,
  buildPumpProfile,
  buildTemplate,
} from '../builders';
import { createIncomingFile } from '../fakeServices';
import { renderApp } from '../renderApp';

const RECORDS = {
  templates: [buildTemplate()],
  dayLogs: [buildDayLog({ stageCount: 5 })],
  pumpProfiles: [buildPumpProfile()],
  presets: [buildPreset()],
};

const EXPORT_TEXT = serializeExportFile(
  buildAppData({
    ...RECORDS,
    settings: { theme: 'system', unitSystem: 'metric', hardShiftRpm: 1500 },
  }),
  new Date(2026, 9, 13),
).content;

async function chooseFile(
  file = createIncomingFile(EXPORT_TEXT),
  records = {},
) {
  const app = await renderApp(records);
  app.services.pickFile.mockResolvedValue(file);
  await openTab('Settings');
  await pressButtons(/^Restore from an export/, 'Choose a file');
  return app;
}

it('previews what it adds before writing', async () => {
  const { repository } = await chooseFile();

  expect(getFigure('Days: 1')).toBeOnTheScreen();
  expect(await repository.listDayLogs()).toEqual([]);
});

it('brings every record to a new phone', async () => {
  const { repository } = await chooseFile();
  await pressButtons('Restore');

  expect(await repository.exportAll()).toEqual(RECORDS);
});

it('says what it did', async () => {
  await chooseFile();
  await pressButtons('Restore');

  expect(
    screen.getByText('Restored 1 day, 1 template, 1 pump profile, 1 preset.'),
  ).toBeOnTheScreen();
});

it('is busy while it reads the file', async () => {
  await chooseFile({ read: () => new Promise(() => {}) });

  expect(screen.getByRole('button', { name: 'Reading the file' })).toBeBusy();
});

describe('a day that differs', () => {
  const PHONE_RECORDS = {
    templates: [buildTemplate()],
    dayLogs: [buildDayLog({ stageCount: 7 })],
  };

  it('is listed with both versions', async () => {
    await chooseFile(undefined, PHONE_RECORDS);

    expect(
      screen.getByText('Oct 13, 2026 · 7 stages · $1,450.00 USD'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Oct 13, 2026 · 5 stages · $1,050.00 USD'),
    ).toBeOnTheScreen();
  });

  it('keeps the version on this phone by default', async () => {
    const { repository } = await chooseFile(undefined, PHONE_RECORDS);
    await pressButtons('Restore');

    expect(await repository.listDayLogs()).toMatchObject([{ stageCount: 7 }]);
  });

  it('takes the version in the file when chosen', async () => {
    const { repository } = await chooseFile(undefined, PHONE_RECORDS);
    await selectRadio('Days: Use the file’s');
    await pressButtons('Restore');

    expect(await repository.listDayLogs()).toMatchObject([{ stageCount: 5 }]);
  });
});

describe('the settings in the file', () => {
  it('apply when chosen', async () => {
    await chooseFile();
    await selectRadio('Settings: Use the file’s');
    await pressButtons('Restore', 'Done');

    expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
  });

  it('do not apply when the write fails', async () => {
    const { repository } = await chooseFile();
    jest
      .spyOn(repository, 'applyChanges')
      .mockRejectedValue(new Error('database or disk is full'));
    await selectRadio('Settings: Use the file’s');
    await pressButtons('Restore');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    await pressButtons('Back');

    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  });
});

it.each([
  [
    'truncated',
    createIncomingFile(EXPORT_TEXT.slice(0, 300)),
    /incomplete|cut/,
  ],
  [
    'from a newer version',
    createIncomingFile(EXPORT_TEXT.replace('"version":1', '"version":2')),
    /newer version/,
  ],
  [
    'oversized',
    { read: async () => ({ status: 'tooLarge' }) as const },
    /over 32 MB/,
  ],
])('refuses a file that is %s, with its cause', async (_name, file, cause) => {
  await chooseFile(file);

  expect(screen.getByText('This file cannot be restored')).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
});

it('names the dates that it adds', async () => {
  await chooseFile();

  expect(screen.getByText(/^Adds Oct 13, 2026\./)).toBeOnTheScreen();
});

it('names the first stage in which a template differs', async () => {
  await chooseFile(undefined, {
    templates: [buildTemplate({ stageAmountsMinor: [10_000, 17_500, 20_000] })],
  });

  expect(
    screen.getByText('Fleet 7 days · stage 2 pays $175'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Fleet 7 days · stage 2 pays $150'),
  ).toBeOnTheScreen();
});
