import Papa from 'papaparse';
import { buildDayLog, buildTemplate } from '../../../test/builders';
import { serializeCsvFile } from './csvFile';

const RANGE = { from: '2026-10-01', to: '2026-10-14' };

function serializeDay(note: string, template = buildTemplate()): string {
  return serializeCsvFile([buildDayLog({ note }, template)], [template], RANGE)
    .content;
}

function parseFirstRow(csv: string): Record<string, string> | undefined {
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0];
}

test('writes a BOM, a header and one row a day', () => {
  expect(serializeDay('Rain; wind')).toBe(
    '\uFEFFDate,"Template",Stages,Worked,Bonus,Day pay,Total,Currency,"Note"\r\n' +
      '2026-10-13,"Fleet 7 days",5,Yes,850.00,200.00,1050.00,USD,"Rain; wind"',
  );
});

test('names the file after the range', () => {
  expect(serializeCsvFile([], [], RANGE).name).toBe(
    'FracTally-2026-10-01-to-2026-10-14.csv',
  );
});

test.each([
  ['JPY', '85000'],
  ['KWD', '85.000'],
])('writes a %s bonus as %s', (currency, expectedBonus) => {
  const csv = serializeDay('', buildTemplate({ currency }));
  expect(parseFirstRow(csv)?.Bonus).toBe(expectedBonus);
});

test('keeps commas, quotes and line breaks in one cell', () => {
  const note = 'Down, "2 h"\nthen\r\nresumed';
  expect(parseFirstRow(serializeDay(note))?.Note).toBe(note);
});

test.each(['=1+1', '+1', '-5 °C', '@crew', '=1+1\nsecond line'])(
  'keeps the note %j as text',
  note => {
    expect(parseFirstRow(serializeDay(note))?.Note).toBe(`'${note}`);
  },
);

test('keeps a template name that looks like a formula as text', () => {
  const csv = serializeDay('', buildTemplate({ name: '=A1' }));
  expect(parseFirstRow(csv)?.Template).toBe("'=A1");
});
