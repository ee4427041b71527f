import fc from 'fast-check';
import { buildTemplate } from '../../../test/builders';
import { readFixture } from '../../../test/readFixture';
import { templateContentArbitrary } from '../../../test/recordArbitraries';
import { parseTemplateFile, serializeTemplateFile } from './templateFile';

const fixtureText = readFixture('schedule-v1.stagetpl').toString();
const fixtureJson = JSON.parse(fixtureText);
const expectedResult = {
  status: 'valid',
  content: {
    name: 'Añelo 夜班 🔥',
    currency: 'USD',
    baseSalaryMinor: 7_300_000,
    salaryType: 'annual',
    workDaysPerYear: 365,
    stageAmountsMinor: [10_000, 15_050, 20_000],
  },
};

function editFixture(fields: object): string {
  return JSON.stringify({ ...fixtureJson, ...fields });
}

test.each([
  ['as released', fixtureText],
  ['with a BOM', `\uFEFF${fixtureText}`],
  ['with CRLF', fixtureText.replaceAll('\n', '\r\n')],
  ['indented with tabs', JSON.stringify(fixtureJson, null, '\t')],
  [
    'with reversed keys',
    JSON.stringify(Object.fromEntries(Object.entries(fixtureJson).reverse())),
  ],
  ['with escaped accents', fixtureText.replace('ñ', '\\u00f1')],
  ['with unknown keys', editFixture({ id: 'x', comment: 'y' })],
  ['with a lowercase currency', editFixture({ currency: 'usd' })],
])('reads a version 1 file %s', (_name, text) => {
  expect(parseTemplateFile(text)).toEqual(expectedResult);
});

test.each<[object, string]>([
  [
    { version: 2 },
    'It comes from a newer version of FracTally. Update the app to open it.',
  ],
  [{ version: undefined }, 'It has no version number.'],
  [{ version: 0 }, 'Version 0 does not exist.'],
  [{ name: '' }, 'The name must have 1 to 60 characters.'],
  [{ name: undefined }, 'The name must have 1 to 60 characters.'],
  [
    { currency: 'ZZZ' },
    'The currency must be a known three-letter code, such as USD.',
  ],
  [{ baseSalary: 1e9 }, 'Base salary must be a number from 0 to 999,999,999.'],
  [{ salaryType: 'hourly' }, 'The salary type must be "daily" or "annual".'],
  [
    { workDaysPerYear: 0 },
    'Work days a year must be a whole number from 1 to 366.',
  ],
  [{ stages: [] }, 'A schedule must have 1 to 40 stages.'],
  [{ stages: Array(41).fill(1) }, 'A schedule must have 1 to 40 stages.'],
  [{ stages: [1, -1] }, 'Stage 2 must be a number from 0 to 999,999,999.'],
  [{ stages: [1, 1, '1'] }, 'Stage 3 must be a number from 0 to 999,999,999.'],
  [{ currency: 'JPY' }, 'Stage 2 has more decimals than JPY allows.'],
])('names the cause for %j', (fields, cause) => {
  expect(parseTemplateFile(editFixture(fields))).toEqual({
    status: 'invalid',
    cause,
  });
});

test('refuses a truncated file', () => {
  expect(parseTemplateFile(fixtureText.slice(0, 60))).toEqual({
    status: 'invalid',
    cause: 'It is damaged, cut short or not a FracTally file.',
  });
});

test('directs a full export to Restore', () => {
  expect(parseTemplateFile(readFixture('export-v1.json').toString())).toEqual({
    status: 'invalid',
    cause: 'It is a full export. Open it with Restore in Settings.',
  });
});

test('never throws, whatever a field holds', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(fixtureJson)),
      fc.jsonValue(),
      (key, value) => {
        parseTemplateFile(editFixture({ [key]: value }));
        parseTemplateFile(JSON.stringify(value));
      },
    ),
  );
});

test('sharing stage rates only writes a base salary of 0', () => {
  const file = serializeTemplateFile(buildTemplate(), {
    includeBaseSalary: false,
  });
  expect(JSON.parse(file.content)).toEqual({
    version: 1,
    name: 'Fleet 7 days',
    currency: 'USD',
    baseSalary: 0,
    salaryType: 'annual',
    workDaysPerYear: 365,
    stages: [100, 150, 200],
  });
});

test.each([
  ['14/7 Crew #2 50%', '14-7-Crew-2-50.stagetpl'],
  ['🔥', 'schedule.stagetpl'],
  ['..', 'schedule.stagetpl'],
  ['Añelo días', 'Anelo-dias.stagetpl'],
  ['x'.repeat(60), `${'x'.repeat(40)}.stagetpl`],
])('"%s" is shared as %s and keeps its name', (name, expectedFileName) => {
  const file = serializeTemplateFile(buildTemplate({ name }), {
    includeBaseSalary: false,
  });
  expect(file.name).toBe(expectedFileName);
  expect(parseTemplateFile(file.content)).toMatchObject({ content: { name } });
});

test('export then import is lossless', () => {
  fc.assert(
    fc.property(templateContentArbitrary, content => {
      const file = serializeTemplateFile(content, { includeBaseSalary: true });
      expect(parseTemplateFile(file.content)).toEqual({
        status: 'valid',
        content,
      });
    }),
  );
});
