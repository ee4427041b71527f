import fc from 'fast-check';
import { buildChanges } from '../../test/builders';
import { appDataArbitrary } from '../../test/recordArbitraries';
import { openTestRepository } from '../../test/sqlite';
import { parseExportFile } from '../domain/files/parseExportFile';
import type { AppData, RecordChanges } from '../domain/files/records';
import {
  DEFAULT_RESTORE_CHOICES,
  planRestore,
  previewRestore,
  type RestoreChoices,
} from '../domain/files/restore/restorePlan';
import { serializeExportFile } from '../domain/files/serializeExportFile';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { Repository } from './Repository';

const sourceArbitrary = fc.constantFrom('phone', 'file');
const choicesArbitrary = fc.record({
  dayLogs: sourceArbitrary,
  templates: sourceArbitrary,
  otherRecords: sourceArbitrary,
  settings: sourceArbitrary,
});

async function readAppData(repository: Repository): Promise<AppData> {
  return { ...(await repository.exportAll()), settings: DEFAULT_SETTINGS };
}

async function restoreData(
  repository: Repository,
  data: AppData,
  choices: RestoreChoices,
): Promise<RecordChanges> {
  const result = parseExportFile(
    serializeExportFile(data, new Date(0)).content,
  );
  if (result.status === 'invalid') {
    throw new Error(result.cause);
  }
  const preview = previewRestore(await readAppData(repository), result.content);
  const { changes } = planRestore(preview, choices);
  await repository.applyChanges(changes);
  return changes;
}

test('export then restore into an empty database reproduces every record', async () => {
  await fc.assert(
    fc.asyncProperty(appDataArbitrary, async data => {
      const { repository } = await openTestRepository();
      await restoreData(repository, data, DEFAULT_RESTORE_CHOICES);
      const restored = await repository.exportAll();
      for (const key of [
        'templates',
        'dayLogs',
        'pumpProfiles',
        'presets',
      ] as const) {
        expect(new Set<unknown>(restored[key])).toEqual(
          new Set<unknown>(data[key]),
        );
      }
    }),
  );
});

test('a second restore changes nothing, on any phone and with any choices', async () => {
  await fc.assert(
    fc.asyncProperty(
      appDataArbitrary,
      appDataArbitrary,
      choicesArbitrary,
      async (phone, file, choices) => {
        const { repository } = await openTestRepository(phone);
        await restoreData(repository, file, choices);
        expect(await restoreData(repository, file, choices)).toEqual(
          buildChanges(),
        );
      },
    ),
    { numRuns: 300 },
  );
});

test('the default choices keep every log on the phone', async () => {
  await fc.assert(
    fc.asyncProperty(
      appDataArbitrary,
      appDataArbitrary,
      async (phone, file) => {
        const { repository } = await openTestRepository(phone);
        await restoreData(repository, file, DEFAULT_RESTORE_CHOICES);
        expect(await repository.listDayLogs()).toEqual(
          expect.arrayContaining(phone.dayLogs),
        );
      },
    ),
  );
});

test('no choice lowers the number of logged days', async () => {
  await fc.assert(
    fc.asyncProperty(
      appDataArbitrary,
      appDataArbitrary,
      choicesArbitrary,
      async (phone, file, choices) => {
        const { repository } = await openTestRepository(phone);
        await restoreData(repository, file, choices);
        const dayLogs = await repository.listDayLogs();
        expect(dayLogs.length).toBeGreaterThanOrEqual(phone.dayLogs.length);
      },
    ),
  );
});
