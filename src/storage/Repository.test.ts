import {
  buildChanges,
  buildDayLog,
  buildPreset,
  buildPumpProfile,
  buildTemplate,
} from '../../test/builders';
import { FIXTURE_RECORDS } from '../../test/fixtureRecords';
import { REPOSITORY_FACTORIES } from '../../test/repositoryFactories';
import type { Repository } from './Repository';

const template = buildTemplate();
const monday = buildDayLog({ date: '2026-10-12', stageCount: 2 });
const tuesday = buildDayLog({ date: '2026-10-13' });

describe.each(REPOSITORY_FACTORIES)('%s', (_name, createRepository) => {
  let repository: Repository;

  beforeEach(async () => {
    repository = await createRepository({ templates: [template] });
  });

  describe('templates', () => {
    test('are listed by name, ignoring case', async () => {
      await repository.saveTemplate(buildTemplate({ id: 'a', name: 'Zipper' }));
      await repository.saveTemplate(buildTemplate({ id: 'b', name: 'bakken' }));
      const templates = await repository.listTemplates();
      expect(templates.map(({ name }) => name)).toEqual([
        'bakken',
        'Fleet 7 days',
        'Zipper',
      ]);
    });

    test('lose the stages that an edit removes', async () => {
      const edited = buildTemplate({ stageAmountsMinor: [500] });
      await repository.saveTemplate(edited);
      expect(await repository.listTemplates()).toEqual([edited]);
    });

    test('keep SQL in a name as text', async () => {
      const edited = buildTemplate({ name: "'); DROP TABLE templates; --" });
      await repository.saveTemplate(edited);
      expect(await repository.listTemplates()).toEqual([edited]);
    });

    test('leave their logs unchanged when edited', async () => {
      await repository.saveDayLog(monday);
      await repository.saveTemplate(buildTemplate({ stageAmountsMinor: [1] }));
      expect(await repository.listDayLogs()).toEqual([monday]);
    });

    test('report how many logs use them', async () => {
      await repository.saveTemplate(buildTemplate({ id: 'z', name: 'Zipper' }));
      await repository.saveDayLogs([monday, tuesday]);
      const usage = await repository.listTemplateUsage();
      expect(usage.map(({ dayLogCount }) => dayLogCount)).toEqual([2, 0]);
    });

    test('can change currency while unused', async () => {
      await repository.saveTemplate(buildTemplate({ currency: 'CAD' }));
      expect(await repository.listTemplates()).toMatchObject([
        { currency: 'CAD' },
      ]);
    });

    test('cannot change currency while used', async () => {
      await repository.saveDayLog(monday);
      await expect(
        repository.saveTemplate(buildTemplate({ currency: 'CAD' })),
      ).rejects.toThrow('FOREIGN KEY');
    });

    test('are deleted while unused', async () => {
      expect(await repository.deleteTemplate(template.id)).toBe('deleted');
      expect(await repository.listTemplates()).toEqual([]);
    });

    test('are not deleted while used', async () => {
      await repository.saveDayLog(monday);
      expect(await repository.deleteTemplate(template.id)).toBe('inUse');
      expect(await repository.listTemplates()).toEqual([template]);
    });

    test('can be archived and unarchived', async () => {
      const archivedAt = '2026-10-13T08:00:00.000Z';
      await repository.setTemplateArchivedAt(template.id, archivedAt);
      expect(await repository.listTemplates()).toMatchObject([{ archivedAt }]);
      await repository.setTemplateArchivedAt(template.id, null);
      expect(await repository.listTemplates()).toEqual([template]);
    });
  });

  describe('day logs', () => {
    beforeEach(() => repository.saveDayLogs([tuesday, monday]));

    test('are found by date', async () => {
      expect(await repository.getDayLog('2026-10-12')).toEqual(monday);
      expect(await repository.getDayLog('2026-10-14')).toBeNull();
    });

    test('are listed in date order within an inclusive range', async () => {
      await repository.saveDayLog(buildDayLog({ date: '2026-10-14' }));
      expect(
        await repository.listDayLogs({ from: '2026-10-12', to: '2026-10-13' }),
      ).toEqual([monday, tuesday]);
    });

    test('give the latest by date, not by time of saving', async () => {
      expect(await repository.getLatestDayLog()).toEqual(tuesday);
    });

    test('give the latest within a range', async () => {
      expect(
        await repository.getLatestDayLog({
          from: '2026-01-01',
          to: '2026-10-12',
        }),
      ).toEqual(monday);
    });

    test('are edited without a clash on their own date', async () => {
      const edited = { ...monday, note: 'Rain' };
      expect(await repository.saveDayLog(edited)).toEqual({ status: 'saved' });
      expect(await repository.listDayLogs()).toEqual([edited, tuesday]);
    });

    test('report a date clash and write nothing', async () => {
      expect(await repository.saveDayLog({ ...monday, id: 'new' })).toEqual({
        status: 'dateClash',
        existingDayLog: monday,
      });
      expect(await repository.listDayLogs()).toEqual([monday, tuesday]);
    });

    test('replace the other log and leave the old date empty when moved', async () => {
      const moved = { ...monday, date: '2026-10-13' };
      await repository.saveDayLog(moved, { replaceExisting: true });
      expect(await repository.listDayLogs()).toEqual([moved]);
    });

    test('keep both logs when a replacement fails', async () => {
      const invalid = { ...monday, date: '2026-10-13', templateId: 'missing' };
      await expect(
        repository.saveDayLog(invalid, { replaceExisting: true }),
      ).rejects.toThrow('FOREIGN KEY');
      expect(await repository.listDayLogs()).toEqual([monday, tuesday]);
    });

    test('are saved all or none', async () => {
      await expect(
        repository.saveDayLogs([
          { ...monday, note: 'Rain' },
          { ...tuesday, currency: 'CAD' },
        ]),
      ).rejects.toThrow('FOREIGN KEY');
      expect(await repository.listDayLogs()).toEqual([monday, tuesday]);
    });

    test('accept an empty list', async () => {
      await expect(repository.saveDayLogs([])).resolves.toBeUndefined();
    });

    test('are deleted by id', async () => {
      await repository.deleteDayLog(monday.id);
      expect(await repository.listDayLogs()).toEqual([tuesday]);
    });

    test('can swap dates in a restore', async () => {
      const dayLogs = [
        { ...tuesday, date: monday.date },
        { ...monday, date: tuesday.date },
      ];
      await repository.applyChanges(buildChanges({ dayLogs }));
      expect(await repository.listDayLogs()).toEqual(dayLogs);
    });
  });

  describe('presets', () => {
    beforeEach(() => repository.savePreset(buildPreset()));

    test('are listed per calculator', async () => {
      await repository.savePreset(
        buildPreset({ id: 'b', calculator: 'auger' }),
      );
      expect(await repository.listPresets('brine')).toEqual([buildPreset()]);
    });

    test('are renamed by saving the same id', async () => {
      await repository.savePreset(buildPreset({ name: 'Kill fluid' }));
      expect(await repository.listPresets('brine')).toMatchObject([
        { name: 'Kill fluid' },
      ]);
    });

    test('are deleted by id', async () => {
      await repository.deletePreset('preset-1');
      expect(await repository.listPresets('brine')).toEqual([]);
    });
  });

  describe('pump profiles', () => {
    beforeEach(() => repository.savePumpProfile(buildPumpProfile()));

    test('lose the gears that an edit removes', async () => {
      const edited = buildPumpProfile({
        rodLoadLbf: null,
        gears: [{ ratio: 10 / 3, lockupRpm: 1500, maxPressurePsi: 9000 }],
      });
      await repository.savePumpProfile(edited);
      expect(await repository.listPumpProfiles()).toEqual([edited]);
    });

    test('are deleted by id', async () => {
      await repository.deletePumpProfile('profile-1');
      expect(await repository.listPumpProfiles()).toEqual([]);
    });
  });

  test('exports every record', async () => {
    await repository.applyChanges(buildChanges(FIXTURE_RECORDS));
    expect(await repository.exportAll()).toEqual(FIXTURE_RECORDS);
  });
});
