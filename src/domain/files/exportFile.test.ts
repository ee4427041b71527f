import fc from 'fast-check';
import {
  buildAppData,
  buildDayLog,
  buildTemplate,
} from '../../../test/builders';
import { FIXTURE_RECORDS } from '../../../test/fixtureRecords';
import { readFixture } from '../../../test/readFixture';
import { parseExportFile } from './parseExportFile';
import { serializeExportFile } from './serializeExportFile';

const fixtureText = readFixture('export-v1.json').toString();

function editRecord(listKey: string, index: number, fields: object): string {
  const json = JSON.parse(fixtureText);
  Object.assign(json[listKey][index], fields);
  return JSON.stringify(json);
}

function editFixture(fields: object): string {
  return JSON.stringify({ ...JSON.parse(fixtureText), ...fields });
}

test.each([
  ['as released', fixtureText],
  ['with a BOM', `\uFEFF${fixtureText}`],
  ['with unknown keys', editRecord('templates', 0, { color: 'red' })],
])('reads a version 1 export %s', (_name, text) => {
  expect(parseExportFile(text)).toEqual({
    status: 'valid',
    content: {
      ...FIXTURE_RECORDS,
      settings: { theme: 'dark', unitSystem: 'metric', hardShiftRpm: 1600 },
      exportedAt: '2026-10-14T12:00:00.000Z',
    },
  });
});

test.each([
  [
    'It is damaged, cut short or not a FracTally file.',
    fixtureText.slice(0, -1),
  ],
  ['It is not a FracTally export.', '[]'],
  [
    'It is a single schedule. Import it from Templates.',
    readFixture('schedule-v1.stagetpl').toString(),
  ],
  [
    'It comes from a newer version of FracTally. Update the app to open it.',
    editFixture({ version: 2 }),
  ],
  ['"dayLogs" is missing or not valid.', editFixture({ dayLogs: undefined })],
  [
    '"exportedAt" is missing or not valid.',
    editFixture({ exportedAt: '2026-10-14T12:00:00+05' }),
  ],
  ['"theme" is missing or not valid.', editFixture({ settings: {} })],
  [
    'Template 2: Stage 1 must be a number from 0 to 999,999,999.',
    editRecord('templates', 1, { stages: [-1] }),
  ],
  [
    'Template 2: An earlier one has the same id.',
    editRecord('templates', 1, { id: 'template-1' }),
  ],
  [
    'Logged day 1: "date" is missing or not valid.',
    editRecord('dayLogs', 0, { date: '2026-02-30' }),
  ],
  [
    'Logged day 2: An earlier one has the same date.',
    editRecord('dayLogs', 1, { date: '2025-12-31' }),
  ],
  [
    'Logged day 1: Its template is not in the file.',
    editRecord('dayLogs', 0, { templateId: 'missing' }),
  ],
  [
    'Logged day 1: Its rates are not in the file.',
    editRecord('dayLogs', 0, { rateSetIndex: 9 }),
  ],
  [
    'Logged day 1: Its template has a different currency.',
    editRecord('dayLogs', 0, { templateId: 'template-1' }),
  ],
  [
    'Logged day 3: Its pay does not match its rates.',
    editRecord('dayLogs', 2, { bonus: 851 }),
  ],
  [
    'Pump profile 1: "maxEngineRpm" is missing or not valid.',
    editRecord('pumpProfiles', 0, { maxEngineRpm: 600 }),
  ],
  [
    'Pump profile 1: "isBuiltIn" is missing or not valid.',
    editRecord('pumpProfiles', 0, { isBuiltIn: true }),
  ],
  [
    'Preset 1: "calculator" is missing or not valid.',
    editRecord('presets', 0, { calculator: 'friction' }),
  ],
])('refuses a file with the cause: %s', (cause, text) => {
  expect(parseExportFile(text)).toEqual({ status: 'invalid', cause });
});

test('never throws, whatever a field of a record holds', () => {
  const json = JSON.parse(fixtureText);
  const fieldPaths = [
    'templates',
    'rateSets',
    'dayLogs',
    'pumpProfiles',
    'presets',
  ].flatMap(listKey =>
    Object.keys(json[listKey][0]).map(key => ({ listKey, key })),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...fieldPaths),
      fc.jsonValue(),
      ({ listKey, key }, value) => {
        parseExportFile(editRecord(listKey, 0, { [key]: value }));
      },
    ),
    { numRuns: 500 },
  );
});

test('names the file after the local date', () => {
  const file = serializeExportFile(
    buildAppData(),
    new Date(2026, 9, 13, 23, 30),
  );
  expect(file.name).toBe('FracTally-2026-10-13.json');
});

test('writes rates that several days share once, as decimals', () => {
  const data = buildAppData({
    templates: [buildTemplate()],
    dayLogs: [buildDayLog({ date: '2026-10-12' }), buildDayLog()],
  });
  const json = JSON.parse(serializeExportFile(data, new Date(0)).content);
  expect(json.rateSets).toEqual([
    { currency: 'USD', dailyRate: 200, stages: [100, 150, 200] },
  ]);
});
