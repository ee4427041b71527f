import fc from 'fast-check';
import {
  SALARY_TYPES,
  type TemplateContent,
} from '../src/domain/bonus/template';
import { addCalendarDays } from '../src/domain/dates/calendarDate';
import type { AppData } from '../src/domain/files/records';
import { MAX_AMOUNT, toMinorUnits } from '../src/domain/money/amounts';
import { CALCULATOR_IDS } from '../src/domain/presets';
import {
  buildAppData,
  buildDayLog,
  buildPreset,
  buildPumpProfile,
  buildTemplate,
} from './builders';

const characterArbitrary = fc.oneof(
  fc.constantFrom(...'\'"\\,;=?%\n é🔥'),
  fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
);

const nameArbitrary = fc
  .string({ unit: characterArbitrary, minLength: 1, maxLength: 60 })
  .filter(name => name.trim() !== '');

export const templateContentArbitrary: fc.Arbitrary<TemplateContent> = fc
  .constantFrom('USD', 'JPY', 'KWD')
  .chain(currency => {
    const amount = fc
      .maxSafeNat()
      .map(value => value % (toMinorUnits(MAX_AMOUNT, currency) + 1));
    return fc.record({
      name: nameArbitrary,
      currency: fc.constant(currency),
      baseSalaryMinor: amount,
      salaryType: fc.constantFrom(...SALARY_TYPES),
      workDaysPerYear: fc.integer({ min: 1, max: 366 }),
      stageAmountsMinor: fc.array(amount, {
        minLength: 1,
        maxLength: 40,
        size: 'max',
      }),
    });
  });

/** Few ids and dates, so that two generated data sets overlap in every way. */
const indexesArbitrary = fc.shuffledSubarray([0, 1, 2, 3, 4, 5]);

const dayFieldsArbitrary = fc.record({
  stageCount: fc.integer({ min: 0, max: 99 }),
  isWorkedDay: fc.boolean(),
  note: fc.string({ unit: characterArbitrary }),
});

export const appDataArbitrary: fc.Arbitrary<AppData> = fc
  .record({
    contents: fc.array(templateContentArbitrary, {
      minLength: 1,
      maxLength: 3,
    }),
    idIndexes: indexesArbitrary,
    dateIndexes: indexesArbitrary,
    days: fc.infiniteStream(dayFieldsArbitrary),
    presets: fc.array(
      fc.record({
        name: nameArbitrary,
        calculator: fc.constantFrom(...CALCULATOR_IDS),
        inputsJson: fc.json({ maxDepth: 1 }),
      }),
      { maxLength: 2 },
    ),
    gearboxRatios: fc.array(fc.double({ min: 1, max: 10, noNaN: true }), {
      maxLength: 2,
    }),
  })
  .map(({ contents, idIndexes, dateIndexes, days, presets, gearboxRatios }) => {
    const templates = contents.map((content, index) =>
      buildTemplate({ ...content, id: `template-${index}` }),
    );
    const dayLogs = dateIndexes.map((dateIndex, index) =>
      buildDayLog(
        {
          ...days.next().value,
          id: `log-${idIndexes[index] ?? `extra-${index}`}`,
          date: addCalendarDays('2026-12-29', dateIndex),
        },
        templates[dateIndex % templates.length],
      ),
    );
    return buildAppData({
      templates,
      dayLogs,
      presets: presets.map((fields, index) =>
        buildPreset({ ...fields, id: `preset-${index}` }),
      ),
      pumpProfiles: gearboxRatios.map((gearboxRatio, index) =>
        buildPumpProfile({ id: `profile-${index}`, gearboxRatio }),
      ),
    });
  });
