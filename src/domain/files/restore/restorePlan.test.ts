import {
  buildAppData,
  buildChanges,
  buildDayLog,
  buildPreset,
  buildPumpProfile,
  buildTemplate,
} from '../../../../test/builders';
import { createInMemoryRepository } from '../../../../test/InMemoryRepository';
import type { DayLog } from '../../bonus/dayLog';
import { DEFAULT_SETTINGS } from '../../settings';
import type { AppData, Records } from '../records';
import {
  DEFAULT_RESTORE_CHOICES,
  planRestore,
  previewRestore,
  type RestoreChoices,
} from './restorePlan';

async function restoreData(
  phone: AppData,
  file: AppData,
  choices: Partial<RestoreChoices> = {},
): Promise<Records> {
  const repository = createInMemoryRepository(phone);
  const plan = planRestore(previewRestore(phone, file), {
    ...DEFAULT_RESTORE_CHOICES,
    ...choices,
  });
  await repository.applyChanges(plan.changes);
  return repository.exportAll();
}

/** Builds data from log ids keyed by their day of October 2026. */
function buildDays(idsByDay: Record<number, string>): AppData {
  return buildAppData({
    templates: [buildTemplate()],
    dayLogs: Object.entries(idsByDay).map(([day, id]) =>
      buildDayLog({ id, date: `2026-10-${day}`, note: id }),
    ),
  });
}

function indexIdsByDay(dayLogs: DayLog[]): Record<number, string> {
  return Object.fromEntries(dayLogs.map(({ id, date }) => [date.slice(8), id]));
}

describe.each([
  {
    name: 'a missing day and a day that the file lacks',
    phone: { 11: 'a' },
    file: { 12: 'b' },
    withPhone: { 11: 'a', 12: 'b' },
    withFile: { 11: 'a', 12: 'b' },
  },
  {
    name: 'a day moved after the export',
    phone: { 12: 'a' },
    file: { 11: 'a' },
    withPhone: { 12: 'a' },
    withFile: { 11: 'a' },
  },
  {
    name: 'different logs on one date',
    phone: { 11: 'a' },
    file: { 11: 'b' },
    withPhone: { 11: 'a' },
    withFile: { 11: 'b' },
  },
  {
    name: 'two days that swapped dates',
    phone: { 11: 'b', 12: 'a' },
    file: { 11: 'a', 12: 'b' },
    withPhone: { 11: 'b', 12: 'a' },
    withFile: { 11: 'a', 12: 'b' },
  },
  {
    name: 'a day moved onto another, replacing it',
    phone: { 12: 'a' },
    file: { 11: 'a', 12: 'b' },
    withPhone: { 12: 'a' },
    withFile: { 11: 'a', 12: 'b' },
  },
  {
    name: 'a moved day whose old date has a new log',
    phone: { 11: 'new', 12: 'a' },
    file: { 11: 'a' },
    withPhone: { 11: 'new', 12: 'a' },
    withFile: { 11: 'new', 12: 'a' },
  },
  {
    name: 'a chain of moved days behind a new log',
    phone: { 11: 'new', 12: 'a', 13: 'b' },
    file: { 11: 'a', 12: 'b' },
    withPhone: { 11: 'new', 12: 'a', 13: 'b' },
    withFile: { 11: 'new', 12: 'a', 13: 'b' },
  },
] as {
  name: string;
  phone: Record<number, string>;
  file: Record<number, string>;
  withPhone: object;
  withFile: object;
}[])('$name', ({ phone, file, withPhone, withFile }) => {
  test("choosing the phone's logs", async () => {
    const { dayLogs } = await restoreData(buildDays(phone), buildDays(file));
    expect(indexIdsByDay(dayLogs)).toEqual(withPhone);
  });

  test("choosing the file's logs", async () => {
    const { dayLogs } = await restoreData(buildDays(phone), buildDays(file), {
      dayLogs: 'file',
    });
    expect(indexIdsByDay(dayLogs)).toEqual(withFile);
  });
});

describe('the preview', () => {
  test('lists both versions of a differing log', () => {
    const preview = previewRestore(
      buildDays({ 12: 'a' }),
      buildDays({ 11: 'a' }),
    );
    expect(preview.dayLogs.conflicts).toMatchObject([
      { phone: { date: '2026-10-12' }, file: { date: '2026-10-11' } },
    ]);
  });

  test('lists a log that cannot move back apart from the choices', () => {
    const preview = previewRestore(
      buildDays({ 11: 'new', 12: 'a' }),
      buildDays({ 11: 'a' }),
    );
    expect(preview.dayLogs).toMatchObject({
      conflicts: [],
      blockedConflicts: [{ file: { id: 'a' } }],
    });
  });

  test('lists no difference for the same day under another id', () => {
    const templates = [buildTemplate()];
    const preview = previewRestore(
      buildAppData({ templates, dayLogs: [buildDayLog({ id: 'a' })] }),
      buildAppData({ templates, dayLogs: [buildDayLog({ id: 'b' })] }),
    );
    expect(preview.dayLogs).toEqual({
      additions: [],
      conflicts: [],
      blockedConflicts: [],
    });
  });

  test('lists no difference for a timestamp alone', () => {
    const preview = previewRestore(
      buildAppData({ templates: [buildTemplate()] }),
      buildAppData({
        templates: [buildTemplate({ updatedAt: '2027-01-01T00:00:00.000Z' })],
      }),
    );
    expect(preview.templates.conflicts).toEqual([]);
  });
});

describe('with a difference in every group', () => {
  const file = buildAppData({
    templates: [buildTemplate({ stageAmountsMinor: [10_000, 15_000] })],
    dayLogs: [buildDayLog({ stageCount: 1 })],
    pumpProfiles: [buildPumpProfile({ strokeIn: 10 })],
    presets: [buildPreset({ name: 'From the file' })],
    settings: { ...DEFAULT_SETTINGS, theme: 'dark' },
  });
  const preview = previewRestore(
    buildAppData({
      templates: [buildTemplate()],
      dayLogs: [buildDayLog()],
      pumpProfiles: [buildPumpProfile()],
      presets: [buildPreset()],
    }),
    file,
  );

  test('the default changes nothing', () => {
    expect(planRestore(preview, DEFAULT_RESTORE_CHOICES)).toEqual({
      changes: buildChanges(),
      settings: null,
    });
  });

  test.each([
    ['templates', { templates: file.templates }, null],
    [
      'dayLogs',
      { dayLogs: file.dayLogs, supersededDayLogIds: ['log-2026-10-13'] },
      null,
    ],
    [
      'otherRecords',
      { pumpProfiles: file.pumpProfiles, presets: file.presets },
      null,
    ],
    ['settings', {}, file.settings],
  ])(
    "choosing the file's %s changes only that group",
    (group, changes, settings) => {
      expect(
        planRestore(preview, { ...DEFAULT_RESTORE_CHOICES, [group]: 'file' }),
      ).toEqual({ changes: buildChanges(changes), settings });
    },
  );
});

test('an added template keeps a name that already exists', async () => {
  const { templates } = await restoreData(
    buildAppData({ templates: [buildTemplate()] }),
    buildAppData({ templates: [buildTemplate({ id: 'other' })] }),
  );
  expect(templates.map(({ name }) => name)).toEqual([
    'Fleet 7 days',
    'Fleet 7 days',
  ]);
});

describe('a template that is CAD on the phone and USD in the file', () => {
  const cadTemplate = buildTemplate({ currency: 'CAD' });

  test.each(['phone', 'file'] as const)(
    'becomes two templates when logs use it, choosing the %s',
    async templates => {
      const records = await restoreData(
        buildAppData({
          templates: [cadTemplate],
          dayLogs: [buildDayLog({ date: '2026-10-12' }, cadTemplate)],
        }),
        buildAppData({
          templates: [buildTemplate()],
          dayLogs: [buildDayLog()],
        }),
        { templates },
      );
      expect(records.dayLogs).toMatchObject([
        { templateId: 'template-1', currency: 'CAD' },
        { templateId: 'template-1:USD', currency: 'USD' },
      ]);
    },
  );

  test('is an ordinary difference when no log uses it', async () => {
    const records = await restoreData(
      buildAppData({ templates: [cadTemplate] }),
      buildAppData({ templates: [buildTemplate()] }),
      { templates: 'file' },
    );
    expect(records.templates).toEqual([buildTemplate()]);
  });
});
